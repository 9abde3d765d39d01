import { createSlice, nanoid } from '@reduxjs/toolkit';
import { membershipsLost, userForgotten } from '../events';

// An intent is an order that this phone asked for and has not seen end.
const initialState = { intents: {}, sending: {}, results: {} };

export const ordersSlice = createSlice({
  name: 'orders',
  initialState,
  reducers: {
    intentMade(state, { payload: intent }) {
      state.intents[intent.requestId] = intent;
      state.sending[intent.requestId] = true;
    },
    sendingEnded(state, { payload: { requestId, isLeftPending } }) {
      delete state.sending[requestId];
      if (state.intents[requestId]) {
        state.intents[requestId].isLeftPending = isLeftPending;
      }
    },
    orderStored(state, { payload: { intent, order } }) {
      state.intents[intent.requestId].isStored = true;
      state.results[intent.requestId] = { order };
    },
    intentEnded(state, { payload: { intent, ...result } }) {
      delete state.intents[intent.requestId];
      state.results[intent.requestId] = result;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(membershipsLost, (state, { payload: lost }) => {
        Object.values(state.intents)
          .filter(intent => lost.some(({ id }) => id === intent.membershipId))
          .forEach(intent => delete state.intents[intent.requestId]);
      })
      .addCase(userForgotten, () => initialState),
});

export const { sendingEnded, orderStored, intentEnded } = ordersSlice.actions;

/** Does nothing once the intent has ended, or its user has left. */
const withIntent = (requestId, act) => (dispatch, getState) => {
  const intent = getState().orders.intents[requestId];
  if (intent) {
    act(intent, dispatch);
  }
};

/**
 * Only the listener ends a stored order: its snapshot comes together with the
 * changed line, so the screen never shows the old state in between.
 */
export const learnOfOrder = (requestId, order, { fromListener = false } = {}) =>
  withIntent(requestId, (intent, dispatch) => {
    if (order.status === 'abandoned') {
      dispatch(intentEnded({ intent, error: { code: 'notSent' } }));
      return;
    }
    if (!intent.isStored) {
      dispatch(orderStored({ intent, order }));
    }
    if (fromListener && order.status !== 'pending') {
      dispatch(intentEnded({ intent, order }));
    }
  });

export const placeOrder =
  (membership, kind, input) =>
  async (dispatch, _, { api, flush }) => {
    const requestId = nanoid();
    const made = {
      requestId,
      kind,
      input,
      membershipId: membership.id,
      companyId: membership.companyId,
    };
    dispatch(ordersSlice.actions.intentMade(made));
    await flush();

    let isLeftPending = true;
    try {
      const order = await api.placeOrder(made);
      isLeftPending = order.status === 'pending';
      dispatch(learnOfOrder(requestId, order));
    } catch ({ code, values }) {
      if (code !== 'noReply') {
        dispatch(
          withIntent(requestId, intent =>
            dispatch(intentEnded({ intent, error: { code, values } })),
          ),
        );
      }
    }
    dispatch(sendingEnded({ requestId, isLeftPending }));
  };

/** "sending", then "stored"; "checking" when the reply was lost and nobody knows yet. */
export function phaseOf({ intents, sending }, requestId) {
  if (sending[requestId]) {
    return 'sending';
  }
  return intents[requestId].isStored ? 'stored' : 'checking';
}
