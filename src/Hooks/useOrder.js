import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { phaseOf, placeOrder } from '../Redux/slices/ordersSlice';
import { useMembership } from './useMembership';
import { useWords } from './useWords';

/**
 * Places orders, and follows the one that `matches` — also one made before a
 * relaunch. `order` appears once the server has it; `error` if it never will.
 */
export function useOrder(matches) {
  const store = useStore();
  const membership = useMembership();
  const { explain } = useWords();
  const find = ({ orders }) =>
    Object.values(orders.intents).find(
      each => each.membershipId === membership.id && matches(each),
    );

  const intent = useSelector(find);
  const phase = useSelector(
    state => find(state) && phaseOf(state.orders, find(state).requestId),
  );
  const [followedId, setFollowedId] = useState(null);
  if (intent && intent.requestId !== followedId) {
    setFollowedId(intent.requestId);
  }
  const result = useSelector(state => state.orders.results[followedId]);

  return {
    intent,
    phase,
    order: result?.order,
    error: explain(result?.error?.code, result?.error?.values),
    place(kind, input) {
      // From the store, since a second tap can come before the next render.
      const state = store.getState();
      if (state.phone.isOnline && !find(state)) {
        store.dispatch(placeOrder(membership, kind, input));
      }
    },
  };
}
