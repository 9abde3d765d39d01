import moment from 'moment';
import { amountInTypedLine } from './barcode.js';
import { isPastLastDay } from './days.js';

export const BILLS_SHOWN = 12;
export const CHARGE_CATEGORIES = [
  'plan',
  'package',
  'roaming',
  'usage',
  'other',
];

export function billStatus({ dueDate, paidAt }, now) {
  if (paidAt) {
    return 'paid';
  }
  return isPastLastDay(dueDate, now) ? 'overdue' : 'open';
}

export const sumCents = items =>
  items.reduce((sum, item) => sum + item.amountCents, 0);

export const balanceOf = bill =>
  bill.paidAt ? 0 : Math.max(0, bill.amountCents - sumCents(bill.payments));

/** The barcode's own amount, so that what stands beside it is what the bank takes. Null when nothing is owed. */
export const amountToPay = bill =>
  balanceOf(bill) > 0
    ? amountInTypedLine(bill.barcode) ?? balanceOf(bill)
    : null;

export const addMonths = (month, count) =>
  moment.utc(month, 'YYYY-MM').add(count, 'months').format('YYYY-MM');

/** A bill's rows in reading order: each group's heading, then its charges. The account comes first. */
export const chargeRowsOf = groups =>
  [...groups]
    .sort((a, b) => Number(a.line?.msisdn ?? 0) - Number(b.line?.msisdn ?? 0))
    .flatMap(({ line, charges }) => [
      { isHeading: true, line, amountCents: sumCents(charges) },
      ...charges.map(charge => ({ ...charge, lineId: line?.id ?? null })),
    ]);

export const chargeChunkId = (revision, index) => `${revision}-${index}`;
