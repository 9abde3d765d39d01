import { z } from 'zod';
import { day, id, name, note, refusalReason } from './fields.js';

export const benefitOffer = z.object({
  title: name,
  description: note,
  category: name,
  audience: z.enum(['manager', 'employee', 'all']),
  expiresAt: day.describe('The last day on which it can be redeemed.'),
});

export const redemptionRequest = z.object({ offerId: id, subject: id });

export const redemptionAnswer = z.discriminatedUnion('status', [
  z.object({ status: z.literal('done'), code: name, validUntil: day }),
  z.object({ status: z.literal('refused'), reason: refusalReason }),
]);
