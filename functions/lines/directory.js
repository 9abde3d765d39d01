import { companyPath } from '../company/paths.js';
import { readSummary, updateSummary } from '../company/summary.js';
import { countLines, packDirectory, unpackDirectory } from '../domain/index.js';
import { chunksOf, unlessDeleted } from '../firestore/documents.js';
import { shardOf } from '../firestore/shardOf.js';
import { transact } from '../firestore/transact.js';
import { linePath } from './lineDocuments.js';

const ROWS_PER_SHARD = 250;
const LINES_PER_TRANSACTION = 2500;

const shardPath = (companyId, shard) =>
  companyPath(companyId, 'directory', shard);
const upTo = count => Array.from({ length: count }, (_, index) => index);

async function readShards(docs, companyId, shards) {
  const stored = await docs.load(
    shards.map(shard => shardPath(companyId, shard)),
  );
  return stored.flatMap(shard => (shard ? unpackDirectory(shard.rows) : []));
}

function writeShards(docs, companyId, { shards, shardCount, lines }) {
  const byShard = new Map(shards.map(shard => [shard, []]));
  lines.forEach(line => byShard.get(shardOf(line.id, shardCount)).push(line));
  for (const [shard, rows] of byShard) {
    if (rows.length > 0) {
      docs.set(shardPath(companyId, shard), { rows: packDirectory(rows) });
    } else {
      docs.delete(shardPath(companyId, shard));
    }
  }
}

async function patchRows(db, docs, companyId, lineIds) {
  const { lines: counts, directoryShards } = await readSummary(docs, companyId);
  const shards = [...new Set(lineIds.map(id => shardOf(id, directoryShards)))];
  const before = await readShards(docs, companyId, shards);
  // Locking the summary puts refreshes in order, so the lines need no lock that would hold up their orders.
  const current = await db.getAll(
    ...lineIds.map(id => db.doc(linePath(companyId, id))),
  );

  const changed = new Set(lineIds);
  const after = [
    ...before.filter(line => !changed.has(line.id)),
    ...current.flatMap(line =>
      unlessDeleted(line.data()) ? { ...line.data(), id: line.id } : [],
    ),
  ];
  writeShards(docs, companyId, {
    shards,
    shardCount: directoryShards,
    lines: after,
  });

  const [removed, added] = [countLines(before), countLines(after)];
  const lines = Object.fromEntries(
    Object.keys(counts).map(key => [
      key,
      counts[key] - removed[key] + added[key],
    ]),
  );

  const shardCount = Math.max(1, Math.ceil(lines.all / ROWS_PER_SHARD));
  if (shardCount !== directoryShards) {
    const everyLine = await readShards(docs, companyId, upTo(directoryShards));
    writeShards(docs, companyId, {
      shards: upTo(Math.max(shardCount, directoryShards)),
      shardCount,
      lines: everyLine,
    });
  }
  await updateSummary(docs, companyId, { lines, directoryShards: shardCount });
}

/** Brings the directory and Home's counts in step with the lines that changed. */
export async function refreshDirectory(db, companyId, lineIds) {
  for (const batch of chunksOf(lineIds, LINES_PER_TRANSACTION)) {
    await transact(db, docs => patchRows(db, docs, companyId, batch));
  }
}
