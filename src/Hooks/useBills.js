import { Refusal } from '@alinha/functions/domain';
import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { useAction } from './useAction';
import { useMembership } from './useMembership';
import { useCopies, useRead } from './useRead';
import { useServices } from './useServices';
import { useWords } from './useWords';

export const useBills = () => useRead('bills');

export const useBill = billId => useRead('bill', billId);

export function useBillComparison(bill) {
  const { data } = useRead('billComparison', bill.id);
  return data?.chargesRevision === bill.chargesRevision ? data : null;
}

/** The bill's rows, a chunk at a time. */
export function useCharges({ id, chargesRevision }) {
  const [wanted, setWanted] = useState({});
  const count = wanted[chargesRevision] ?? 1;
  const chunks = useCopies(
    Array.from({ length: count }, (_, index) => [
      'chargeChunk',
      id,
      chargesRevision,
      index,
    ]),
  );

  const gap = chunks.data.findIndex(chunk => !chunk);
  const rows = useMemo(
    () =>
      chunks.data
        .slice(0, gap < 0 ? undefined : gap)
        .flatMap(chunk => chunk.rows),
    [chunks.data, gap],
  );
  return {
    rows,
    awaited: gap < 0 ? null : { ...chunks, data: undefined },
    loadMore: () =>
      gap < 0 &&
      count < chunks.data[0].chunkCount &&
      setWanted({ [chargesRevision]: count + 1 }),
  };
}

/** The latest ticket about each charge, by the charge's id. */
export function useQuestionedCharges(billId) {
  const { data } = useRead('ticketsOfBill', billId);
  return useMemo(
    () =>
      new Map(
        [...(data ?? [])]
          .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1))
          .map(ticket => [ticket.charge.chargeId, ticket]),
      ),
    [data],
  );
}

export function useBillDownload(bill, form) {
  const { api, device } = useServices();
  const { getState } = useStore();
  const { language } = useWords();
  const membership = useMembership();
  const [progress, setProgress] = useState(0);

  const action = useAction(async () => {
    const path = `${membership.companyId}/${bill.id}/alinha-${bill.referenceMonth}-${form}.pdf`;
    setProgress(0);
    await api
      .downloadBill(
        membership,
        { billId: bill.id, form, language },
        { path, onProgress: setProgress },
      )
      .catch(error => {
        throw error.code === 'noReply' ? new Refusal('downloadFailed') : error;
      });

    const { user } = getState().session;
    const isStillTheirs =
      user?.id === membership.userId &&
      user.memberships.some(({ id }) => id === membership.id);
    await (isStillTheirs
      ? device.files.sharePdf(path)
      : device.files.remove(membership.companyId));
  });
  return { ...action, progress };
}
