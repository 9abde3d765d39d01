import { z } from 'zod';
import { cents, id, name, time } from './fields.js';

export const packageOffer = z.object({
  name,
  kind: z.enum(['data', 'voice']),
  amount: z.int().positive().describe('Megabytes or minutes.'),
  priceCents: cents.nonnegative(),
  validityDays: z.int().positive(),
});

export const purchase = packageOffer
  .extend({
    lineId: id,
    offerId: id,
    buyerId: id.nullable().describe("The buyer's subject."),
    status: z.enum(['active', 'reversed']),
    createdAt: time,
    expiresAt: time,
  })
  .describe("One that an order made has the order's id.");

export const packageOrders = {
  purchase: z
    .object({ lineId: id, offerId: id, priceCents: cents })
    .describe('Refuse it with priceChanged unless this is the present price.'),
};
