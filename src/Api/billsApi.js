import { BILLS_SHOWN, chargeChunkId } from '@alinha/functions/domain';
import { limit, orderBy, where } from 'firebase/firestore';
import { inCompany, watchCollection, watchDocument } from './watch';

export const billsApi = ({ db, client }) => ({
  reads: {
    bills: membership =>
      watchCollection(
        db,
        inCompany(membership, 'bills'),
        orderBy('referenceMonth', 'desc'),
        limit(BILLS_SHOWN),
      ),
    unpaidBills: membership =>
      watchCollection(
        db,
        inCompany(membership, 'bills'),
        where('paidAt', '==', null),
        orderBy('dueDate'),
      ),
    bill: (membership, billId) =>
      watchDocument(db, inCompany(membership, 'bills', billId)),
    chargeChunk: (membership, billId, revision, index) =>
      watchDocument(
        db,
        inCompany(
          membership,
          'bills',
          billId,
          'charges',
          chargeChunkId(revision, index),
        ),
        chunk => ({
          chunkCount: chunk.chunkCount,
          rows: JSON.parse(chunk.rows),
        }),
      ),
    billComparison: (membership, billId) =>
      watchDocument(db, inCompany(membership, 'billComparisons', billId)),
  },

  downloadBill: (membership, query, options) =>
    client.downloadPdf(
      'billPdf',
      { membershipId: membership.id, ...query },
      options,
    ),
});
