import { orderIdOf } from '@alinha/functions/domain';
import { watchDocument } from './watch';

export const ordersApi = ({ db, client }) => ({
  placeOrder: ({ membershipId, requestId, kind, input }) =>
    client.call('placeOrder', membershipId, { requestId, kind, input }),

  /** Finds the order, or makes sure that it will never exist. */
  lookUpOrder: ({ membershipId, requestId }) =>
    client.call('lookUpOrder', membershipId, { requestId }),

  watchOrder: (userId, requestId) =>
    watchDocument(
      db,
      ['orders', orderIdOf(userId, requestId)],
      ({ id, status, reason, params }) => ({ id, status, reason, params }),
    ),
});
