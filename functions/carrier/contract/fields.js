import { z } from 'zod';
import { isoTime } from '../../domain/index.js';

/** Safe in a document path, a URL and a file name. */
export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
/** An id, or two joined by a colon, as an order's is. */
export const recordId = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,63}(:[\w-]{1,90})?$/);
/** Made by the app; the second half of an order's id. */
export const requestId = z.string().regex(/^[\w-]{8,40}$/);
export const version = z.int().positive();
export const day = z.iso.date();
// Held in UTC, so that times sort as text.
export const time = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(isoTime);
export const cents = z.int();
export const phone = z.string().regex(/^\+\d{10,15}$/);
export const cnpj = z.string().regex(/^[0-9A-Z]{12}\d{2}$/);
export const iccid = z.string().regex(/^\d{19,20}$/);
export const name = z.string().min(1).max(200);
export const note = z.string().max(4000);
export const webUrl = z.url({ protocol: /^https$/ });

const REFUSAL_REASONS = [
  'lineNotActive',
  'lineNotSuspended',
  'lineCancelled',
  'notInPlan',
  'overdueBill',
  'creditLimit',
  'iccidUnavailable',
  'swapAlreadyRequested',
  'priceChanged',
  'offerUnavailable',
  'serviceUnknown',
  'carrierRefused',
];
export const refusalReason = z
  .enum(REFUSAL_REASONS)
  .catch('carrierRefused')
  .describe('Any other value is read as carrierRefused.');
