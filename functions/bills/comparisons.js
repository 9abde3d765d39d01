import { companyPath } from '../company/paths.js';
import { addMonths, compareBills } from '../domain/index.js';
import { transact } from '../firestore/transact.js';
import { readChargeRows } from './charges.js';

/** Stores, for each bill of a month, why it differs from the month before. */
export const refreshComparisons = (db, companyId, month) =>
  transact(db, async docs => {
    const ofMonth = (collection, referenceMonth) =>
      docs.query(
        db
          .collection(companyPath(companyId, collection))
          .where('referenceMonth', '==', referenceMonth),
      );
    const pathOf = billId => companyPath(companyId, 'billComparisons', billId);

    const [outdated, bills, earlier] = await Promise.all([
      ofMonth('billComparisons', month),
      ofMonth('bills', month),
      ofMonth('bills', addMonths(month, -1)),
    ]);
    outdated.forEach(({ id }) => docs.delete(pathOf(id)));

    // Where a month has a supplementary bill, the largest is the main one.
    const [previous] = earlier.sort((a, b) => b.amountCents - a.amountCents);
    for (const bill of previous ? bills : []) {
      const rows = await Promise.all(
        [previous, bill].map(each => readChargeRows(db, companyId, each)),
      );
      if (rows.includes(null)) {
        continue;
      }
      docs.set(pathOf(bill.id), {
        ...compareBills(...rows.map(each => [...each])),
        referenceMonth: month,
        previousMonth: previous.referenceMonth,
        chargesRevision: bill.chargesRevision,
      });
    }
  });
