import { randomUUID } from 'node:crypto';
import { isoTime } from '../domain/index.js';
import { linePath } from './lineDocuments.js';

const entryPath = (companyId, lineId, id) =>
  `${linePath(companyId, lineId)}/history/${id}`;

/** What changed on a line, who asked, when, and how it ended. It outlives the order. */
export const writeHistory = (
  docs,
  { id, companyId, kind, params, userName, createdAt, status, reason = null },
) =>
  docs.merge(entryPath(companyId, params.lineId, id), {
    kind,
    params,
    userName,
    createdAt,
    status,
    reason,
  });

/** For a change that needs no order, because only Alinha keeps it. */
export const noteOwnChange = (docs, caller, kind, params, now) =>
  writeHistory(docs, {
    ...caller,
    id: randomUUID(),
    kind,
    params,
    createdAt: isoTime(now),
    status: 'done',
  });

export async function noteSwapStatus(docs, companyId, swap) {
  const path = entryPath(companyId, swap.lineId, swap.id);
  if (await docs.get(path)) {
    await docs.merge(path, { swapStatus: swap.status });
  }
}
