import { indexLines, unpackDirectory } from '@alinha/functions/domain';
import { useMemo } from 'react';
import { useAction } from './useAction';
import { useMembership } from './useMembership';
import { useOrder } from './useOrder';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useServices } from './useServices';

const KINDS_BY_SLOT = {
  roaming: ['roaming'],
  status: ['suspend', 'reactivate'],
  sim: ['simSwap'],
};

export function useDirectory() {
  const directory = useRead('directory');
  const shards = directory.data;
  const lines = useMemo(
    () =>
      shards &&
      indexLines(shards.flatMap(shard => unpackDirectory(shard.rows))),
    [shards],
  );
  return { ...directory, data: lines };
}

export const useLine = lineId => useRead(lineId && 'line', lineId);

export const useLineHistory = lineId => usePagedRead('lineHistory', lineId);

export const useLatestSimSwap = lineId =>
  useRead('latestSimSwaps', lineId).data?.[0];

/** `pending` is what holds the slot: anyone's stored order, or this phone's on its way. */
export function useLineOrder(line, slot) {
  const order = useOrder(
    ({ kind, input }) =>
      KINDS_BY_SLOT[slot].includes(kind) && input.lineId === line.id,
  );
  return {
    ...order,
    pending:
      line.pending[slot] ??
      (order.intent && { kind: order.intent.kind, ...order.intent.input }),
    place: (kind, input) => order.place(kind, { ...input, lineId: line.id }),
  };
}

export function useRenameLine(lineId) {
  const { api } = useServices();
  const membership = useMembership();
  return useAction(
    label => api.renameLine(membership, { lineId, label }),
    'lines.renamed',
  );
}

export function useSetRoamingEnd(lineId) {
  const { api } = useServices();
  const membership = useMembership();
  return useAction(lastDay =>
    api.setRoamingEnd(membership, { lineId, lastDay }),
  );
}
