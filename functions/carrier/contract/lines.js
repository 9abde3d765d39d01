import { z } from 'zod';
import { day, iccid, id, name, note, phone, time } from './fields.js';

export const line = z.object({
  msisdn: phone,
  holderLabel: z.string().max(80),
  planName: name,
  status: z.enum(['active', 'suspended', 'cancelled']),
  roamingEnabled: z.boolean(),
  iccid,
  dataAllowanceMb: z
    .int()
    .nonnegative()
    .describe('The plan plus its packages.'),
  voiceAllowanceMin: z
    .int()
    .nonnegative()
    .describe('The plan plus its packages.'),
  cycleStart: day,
});

export const simSwap = z
  .object({
    lineId: id,
    newIccid: iccid,
    reason: note,
    status: z.enum(['requested', 'done', 'rejected']),
    createdAt: time,
  })
  .describe("One that an order requested has the order's id.");

export const lineOrders = {
  roaming: z.object({ lineId: id, enabled: z.boolean() }),
  suspend: z.object({ lineId: id }),
  reactivate: z.object({ lineId: id }),
  simSwap: z
    .object({ lineId: id, newIccid: iccid, reason: note })
    .describe(
      'Done once the swap is requested; the feed tells how the swap ends.',
    ),
};
