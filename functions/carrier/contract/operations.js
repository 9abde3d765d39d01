import { z } from 'zod';
import { redemptionAnswer, redemptionRequest } from './benefits.js';
import { billCharges } from './bills.js';
import { signedInPerson } from './company.js';
import { id, refusalReason } from './fields.js';
import { lineOrders } from './lines.js';
import { packageOrders } from './packages.js';
import { uncheckedRecord } from './records.js';
import { supportOrders } from './support.js';

const records = z.array(uncheckedRecord).max(500);

const order = z.discriminatedUnion(
  'kind',
  Object.entries({ ...lineOrders, ...packageOrders, ...supportOrders }).map(
    ([kind, params]) =>
      z.object({
        kind: z.literal(kind),
        companyId: id,
        requesterId: id
          .nullable()
          .describe(
            "The person's subject; null when Alinha acts on a schedule.",
          ),
        params,
      }),
  ),
);

const voided = z.object({ status: z.literal('voided'), records });

const orderAnswer = z.discriminatedUnion('status', [
  z.object({ status: z.literal('done'), records }),
  z.object({ status: z.literal('refused'), reason: refusalReason, records }),
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('notReceived') }),
  voided,
]);

export const OPERATIONS = {
  checkPassword: {
    method: 'post',
    path: '/password-checks',
    summary:
      'Check a password. A wrong one and an unknown account are both "rejected".',
    body: z.object({
      kind: z.enum(['cnpj', 'phone']),
      value: z.string(),
      password: z.string(),
    }),
    reply: z.discriminatedUnion('status', [
      z.object({ status: z.literal('accepted'), person: signedInPerson }),
      z.object({ status: z.enum(['rejected', 'locked']) }),
    ]),
  },
  readFeed: {
    method: 'get',
    path: '/feeds/{feedId}',
    summary: 'The changes after a cursor; with none, every record.',
    query: ['cursor'],
    reply: z.object({
      records,
      cursor: z.string().min(1).max(500),
      hasMore: z.boolean(),
    }),
  },
  readCharges: {
    method: 'get',
    path: '/companies/{companyId}/bills/{billId}/charges',
    summary: "A bill's present charges, which add up to its amount.",
    reply: billCharges,
  },
  sendOrder: {
    method: 'put',
    path: '/orders/{orderId}',
    summary:
      'Carry out an order, once for each id. A repeat only tells how it stands.',
    body: order,
    reply: orderAnswer,
  },
  readOrder: {
    method: 'get',
    path: '/orders/{orderId}',
    summary: 'How an order stands.',
    reply: orderAnswer,
  },
  voidOrder: {
    method: 'put',
    path: '/orders/{orderId}/void',
    summary:
      'Reverse a purchase and its charge, and refuse its id for ever, even if it is yet to arrive.',
    reply: voided,
  },
  redeem: {
    method: 'put',
    path: '/redemptions/{redemptionId}',
    summary: 'Issue a benefit code. The same id always gives the same code.',
    body: redemptionRequest,
    reply: redemptionAnswer,
  },
};

export const feedNotice = z.object({ feedId: id });
