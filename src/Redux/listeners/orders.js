import { learnOfOrder, phaseOf } from '../slices/ordersSlice';
import { selectIsInside } from '../slices/sessionSlice';
import { whileWanted } from './whileWanted';

const LOOK_UP_AGAIN_MS = 3000;

/** Follows each of the user's orders to its end, whatever screen they are on. */
export function listenForOrders(startListening, { api }) {
  whileWanted(startListening, {
    inputs: [selectIsInside, state => state.orders.intents],
    keys: (isInside, intents) => (isInside ? Object.keys(intents) : []),
    start: (requestId, { dispatch, getState }) =>
      api.watchOrder(
        getState().session.user.id,
        requestId,
      )({
        onData: order =>
          order &&
          dispatch(learnOfOrder(requestId, order, { fromListener: true })),
      }),
  });

  whileWanted(startListening, {
    inputs: [
      state => selectIsInside(state) && state.phone.isOnline,
      state => state.orders,
    ],
    keys: (canAsk, orders) =>
      Object.keys(orders.intents).filter(
        requestId => canAsk && phaseOf(orders, requestId) === 'checking',
      ),
    start(requestId, { dispatch, getState }) {
      const intent = getState().orders.intents[requestId];
      let isWanted = true;
      const lookUp = () =>
        isWanted &&
        api.lookUpOrder(intent).then(
          order => dispatch(learnOfOrder(requestId, order)),
          () => setTimeout(lookUp, LOOK_UP_AGAIN_MS),
        );
      lookUp();
      return () => {
        isWanted = false;
      };
    },
  });
}
