import { companyPath } from '../company/paths.js';
import { addMonths, companyCycleStart, cycleOf } from '../domain/index.js';
import { readDocument, unlessDeleted } from '../firestore/documents.js';
import { transact } from '../firestore/transact.js';
import { linePath } from '../lines/lineDocuments.js';
import { mergeTotals, totalsOfUsage } from './totals.js';

// Totals are kept per shard of lines, so one line's new usage rereads a hundredth of the company.
export const USAGE_SHARDS = 100;

const ALL_SHARDS = [...Array(USAGE_SHARDS).keys()];
const MAX_IN_FILTER = 30;

const overviewPath = (companyId, cycleStart) =>
  companyPath(companyId, 'usageOverviews', cycleStart);

async function withLabels(docs, companyId, top) {
  const lines = await docs.load(
    top.map(({ lineId }) => linePath(companyId, lineId)),
  );
  return top.map(({ lineId, dataMb }, index) => {
    const { msisdn = null, holderLabel = null } =
      unlessDeleted(lines[index]) ?? {};
    return { lineId, dataMb, msisdn, holderLabel };
  });
}

async function usageByShard(db, companyId, cycle, shards) {
  const overlapping = db
    .collection(companyPath(companyId, 'usage'))
    .where(
      'cycleStart',
      '>',
      addMonths(cycle.start.slice(0, 7), -1) + cycle.start.slice(7),
    )
    .where('cycleStart', '<=', cycle.end);
  const byShard = new Map(shards.map(shard => [shard, []]));
  for await (const usage of (shards === ALL_SHARDS
    ? overlapping
    : overlapping.where('shard', 'in', shards)
  ).stream()) {
    byShard.get(usage.get('shard')).push(usage.data());
  }
  return byShard;
}

const refreshCycle = (db, companyId, cycle, changed) =>
  transact(db, async docs => {
    // Locking the parts puts refreshes in order; usage that changes meanwhile leaves a new note.
    const partsPath = companyPath(companyId, 'usageParts', cycle.start);
    const stored = await docs.get(partsPath);
    const parts = stored ? JSON.parse(stored.byShard) : {};
    const shards =
      stored && changed.length <= MAX_IN_FILTER ? changed : ALL_SHARDS;
    for (const [shard, usages] of await usageByShard(
      db,
      companyId,
      cycle,
      shards,
    )) {
      parts[shard] = mergeTotals(
        usages.map(usage => totalsOfUsage(usage, cycle)),
      );
    }
    docs.set(partsPath, { byShard: JSON.stringify(parts) });

    const totals = mergeTotals(Object.values(parts));
    const top = await withLabels(docs, companyId, totals.top);
    docs.set(overviewPath(companyId, cycle.start), {
      ...totals,
      top,
      cycleStart: cycle.start,
    });
  });

/** Each key is "<a line's cycle start> <shard>". */
export async function refreshOverviews(db, companyId, keys) {
  const company = await readDocument(db, companyPath(companyId));
  const shardsByCycle = new Map();
  for (const key of company ? keys : []) {
    const [lineCycleStart, shard] = key.split(' ');
    for (const day of [lineCycleStart, cycleOf(lineCycleStart).end]) {
      const start = companyCycleStart(day, company.billingCycleDay);
      shardsByCycle.set(
        start,
        (shardsByCycle.get(start) ?? new Set()).add(Number(shard)),
      );
    }
  }

  for (const [start, changed] of shardsByCycle) {
    await refreshCycle(db, companyId, cycleOf(start), [...changed]);
  }
}

/** Carries a new label into the overviews that can still be shown. */
export const relabelOverviews = (db, companyId, lineIds) =>
  transact(db, async docs => {
    const changed = new Set(lineIds);
    const latest = db
      .collection(companyPath(companyId, 'usageOverviews'))
      .orderBy('cycleStart', 'desc')
      .limit(2);
    for (const { id, top } of await docs.query(latest)) {
      if (top.some(line => changed.has(line.lineId))) {
        await docs.merge(overviewPath(companyId, id), {
          top: await withLabels(docs, companyId, top),
        });
      }
    }
  });
