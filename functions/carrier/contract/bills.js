import { z } from 'zod';
import { barcodeFromTypedLine, CHARGE_CATEGORIES } from '../../domain/index.js';
import { cents, day, id, name, phone, time, version } from './fields.js';

export const bill = z
  .object({
    referenceMonth: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
    periodStart: day,
    periodEnd: day,
    amountCents: cents,
    dueDate: day,
    paidAt: time.nullable(),
    barcode: z
      .string()
      .regex(/^\d{47,48}$/)
      .nullable()
      .describe(
        'The typed line that pays the balance. Required until the bill is paid.',
      ),
    payments: z
      .array(z.object({ amountCents: cents, paidAt: time, method: name }))
      .max(100),
    chargesRevision: version.describe(
      'Rises whenever the charges or the amount are corrected.',
    ),
  })
  .refine(
    ({ paidAt, barcode }) => paidAt || barcodeFromTypedLine(barcode ?? ''),
    { path: ['barcode'] },
  );

export const chargeGroups = z.array(
  z.object({
    line: z
      .object({ id, msisdn: phone, holderLabel: z.string().max(80) })
      .nullable()
      .describe("Null for the account's own charges."),
    charges: z.array(
      z.object({
        id,
        category: z.enum(CHARGE_CATEGORIES),
        description: name,
        amountCents: cents.describe('Negative for a credit.'),
      }),
    ),
  }),
);

/** Checked later, so that one bad bill is set aside without blocking its feed. */
export const uncheckedChargeGroups = z.unknown();

export const billCharges = z
  .object({ revision: version, groups: uncheckedChargeGroups })
  .nullable()
  .describe('Null when the bill no longer exists.');
