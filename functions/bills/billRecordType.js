import { chargeGroups } from '../carrier/contract/bills.js';
import { addMonths, chargeRowsOf, Refusal, sumCents } from '../domain/index.js';
import { billPath, writeChargeRows } from './charges.js';

export const billRecordType = ({ db, carrier }) => ({
  path: ({ feedId, id }) => billPath(feedId, id),

  /** Stores the charges first, so that a bill is never seen without them. */
  async prepare({ feedId: companyId, id: billId, version, data }) {
    const stored = (await db.doc(billPath(companyId, billId)).get()).data();
    const hasSameCharges =
      stored?.chargesRevision === data.chargesRevision &&
      stored.amountCents === data.amountCents;
    if (stored?.version >= version || hasSameCharges) {
      return {};
    }

    const reply = await carrier.readCharges({ companyId, billId });
    if (!reply || reply.revision > data.chargesRevision) {
      // The record of that deletion or correction is further on in the feed.
      return { skip: true };
    }
    if (reply.revision < data.chargesRevision) {
      throw new Refusal('carrierUnavailable');
    }
    const groups = chargeGroups.safeParse(reply.groups);
    if (!groups.success) {
      return { fault: `charges.${groups.error.issues[0].path.join('.')}` };
    }
    if (
      sumCents(groups.data.flatMap(group => group.charges)) !== data.amountCents
    ) {
      return { fault: 'charges do not add up to amountCents' };
    }
    await writeChargeRows(db, {
      companyId,
      billId,
      revision: reply.revision,
      rows: chargeRowsOf(groups.data),
    });
    return {};
  },

  stale({ id }, before, after) {
    const compared = bill =>
      bill &&
      [bill.referenceMonth, bill.chargesRevision, bill.amountCents].join();
    if (compared(before) === compared(after)) {
      return [];
    }
    const months = [before, after].flatMap(bill =>
      bill ? [bill.referenceMonth, addMonths(bill.referenceMonth, 1)] : [],
    );
    return [
      ...months.map(month => ['billMonths', month]),
      ...(before ? [['replacedCharges', id]] : []),
    ];
  },
});
