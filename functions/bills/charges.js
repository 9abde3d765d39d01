import { companyPath } from '../company/paths.js';
import { chargeChunkId, DOCUMENT_FORMAT } from '../domain/index.js';
import { chunksOf, readDocument } from '../firestore/documents.js';

const ROWS_PER_CHUNK = 400;
const CHUNKS_PER_COMMIT = 20;

export const billPath = (companyId, billId) =>
  companyPath(companyId, 'bills', billId);

const chunksIn = (db, companyId, billId) =>
  db.collection(`${billPath(companyId, billId)}/charges`);

/** Each revision has chunks of its own, so nobody reads half of one and half of another. */
export async function writeChargeRows(
  db,
  { companyId, billId, revision, rows },
) {
  const chunks = rows.length > 0 ? chunksOf(rows, ROWS_PER_CHUNK) : [[]];
  for (const entries of chunksOf([...chunks.entries()], CHUNKS_PER_COMMIT)) {
    const batch = db.batch();
    for (const [index, chunk] of entries) {
      batch.set(
        chunksIn(db, companyId, billId).doc(chargeChunkId(revision, index)),
        {
          revision,
          index,
          chunkCount: chunks.length,
          rows: JSON.stringify(chunk),
          format: DOCUMENT_FORMAT,
        },
      );
    }
    await batch.commit();
  }
}

/**
 * An iterable that parses a chunk at a time, so a large bill is never in memory as objects.
 * Null when a correction has replaced this revision meanwhile.
 */
export async function readChargeRows(db, companyId, bill) {
  const { docs } = await chunksIn(db, companyId, bill.id)
    .where('revision', '==', bill.chargesRevision)
    .get();
  if (docs.length !== docs[0]?.get('chunkCount')) {
    return null;
  }
  docs.sort((a, b) => a.get('index') - b.get('index'));
  return {
    *[Symbol.iterator]() {
      for (const chunk of docs) {
        yield* JSON.parse(chunk.get('rows'));
      }
    },
  };
}

export async function removeReplacedCharges(db, companyId, billId) {
  const bill = await readDocument(db, billPath(companyId, billId));
  const { docs } = await chunksIn(db, companyId, billId)
    .where('revision', '<', bill?.chargesRevision ?? Infinity)
    .select()
    .get();
  await Promise.all(docs.map(chunk => chunk.ref.delete()));
}
