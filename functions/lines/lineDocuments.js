import { companyPath } from '../company/paths.js';
import { isRoaming, packDirectory, Refusal } from '../domain/index.js';

export const linePath = (companyId, lineId) =>
  companyPath(companyId, 'lines', lineId);

const NO_ROAMING_END = { roamingUntil: null, roamingOffAt: null };

const directoryRow = line => line && packDirectory([line]);
const changesRow = (before, after) =>
  directoryRow(before) !== directoryRow(after);

export const lineRecordType = {
  path: ({ feedId, id }) => linePath(feedId, id),
  toDocument: ({ data }, before) => ({
    pending: {},
    lastPurchaseId: null,
    ...NO_ROAMING_END,
    ...before,
    ...data,
    ...(!isRoaming(data) && NO_ROAMING_END),
    holderLabel: before?.renamed ? before.holderLabel : data.holderLabel,
  }),
  stale: ({ id }, before, after) =>
    changesRow(before, after) ? [['lineRows', id]] : [],
};

export async function requireLine(docs, companyId, lineId) {
  const line = await docs.get(linePath(companyId, lineId));
  if (!line) {
    throw new Refusal('notFound');
  }
  return { ...line, id: lineId };
}

/** Changes the fields that are Alinha's own; the carrier's arrive only as records. */
export async function updateLine(docs, companyId, lineId, change) {
  const before = await docs.get(linePath(companyId, lineId));
  if (!before) {
    return;
  }
  const after = { ...before, ...change(before) };
  docs.set(linePath(companyId, lineId), after);
  if (changesRow(before, after)) {
    docs.markStale(companyId, 'lineRows', lineId);
  }
}
