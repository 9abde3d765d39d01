import { z } from 'zod';
import { requestId } from '../carrier/contract/fields.js';
import { ROLES } from '../domain/index.js';

const replyOf = ({
  id,
  kind = null,
  status,
  reason = null,
  params = null,
}) => ({ id, kind, status, reason, params });

export const orderEndpoints = ({ orders, orderKinds }) => ({
  placeOrder: {
    input: z.discriminatedUnion(
      'kind',
      Object.entries(orderKinds).map(([kind, { input }]) =>
        z.object({ kind: z.literal(kind), requestId, input }),
      ),
    ),
    policyFor: ({ kind }) => orderKinds[kind],
    run: async ({ caller, input, authorize }) =>
      replyOf(await orders.place({ ...input, caller, authorize })),
  },

  lookUpOrder: {
    roles: ROLES,
    input: z.object({ requestId }),
    run: async ({ caller, input }) =>
      replyOf(await orders.findOrAbandon({ ...input, caller })),
  },
});
