import { companyPath } from '../company/paths.js';
import { addDays, companyCycleStart, cycleOf } from '../domain/index.js';
import {
  chunksOf,
  readDocument,
  unlessDeleted,
} from '../firestore/documents.js';
import { transact } from '../firestore/transact.js';
import { linePath } from '../lines/lineDocuments.js';
import { mergeTotals, totalsOfUsage } from './totals.js';

// Totals are kept per shard of lines, so one line's new usage rereads a hundredth of the company.
export const USAGE_SHARDS = 100;

// The most values that an `in` filter takes.
const SHARDS_PER_TRANSACTION = 30;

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

const refreshShards = (db, companyId, cycle, shards) =>
  transact(db, async docs => {
    const partsPath = companyPath(companyId, 'usageParts', cycle.start);
    const parts = JSON.parse((await docs.get(partsPath))?.byShard ?? '{}');
    const usages = await docs.query(
      db
        .collection(companyPath(companyId, 'usage'))
        .where('shard', 'in', shards)
        .where('cycleStart', '>', addDays(cycle.start, -31))
        .where('cycleStart', '<=', cycle.end),
    );
    for (const shard of shards) {
      parts[shard] = mergeTotals(
        usages
          .filter(usage => usage.shard === shard)
          .map(usage => totalsOfUsage(usage, cycle)),
      );
    }
    docs.set(partsPath, { byShard: JSON.stringify(parts) });

    if (Object.keys(parts).length === USAGE_SHARDS) {
      const totals = mergeTotals(Object.values(parts));
      const top = await withLabels(docs, companyId, totals.top);
      docs.set(overviewPath(companyId, cycle.start), {
        ...totals,
        top,
        cycleStart: cycle.start,
      });
    }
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
    const isNew = !(await readDocument(db, overviewPath(companyId, start)));
    const shards = isNew ? [...Array(USAGE_SHARDS).keys()] : [...changed];
    for (const batch of chunksOf(shards, SHARDS_PER_TRANSACTION)) {
      await refreshShards(db, companyId, cycleOf(start), batch);
    }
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
