import { GrpcStatus } from 'firebase-admin/firestore';
import { DOCUMENT_FORMAT } from '../domain/index.js';
import { rowsOf, unlessDeleted } from './documents.js';

export const STALE_NOTES = 'staleNotes';

const MAX_ATTEMPTS = 10;

/** A read that lost its lock is sent again into a closed transaction, and the SDK would not start over. */
function retryIfClosed(error) {
  const isClosed =
    error.code === GrpcStatus.INVALID_ARGUMENT &&
    /transaction is invalid or closed/i.test(error.message);
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/**
 * Runs `work(docs)` in a transaction. Writes are held until the end and reads by
 * path see them, so several modules can each read and write in one transaction.
 */
export function transact(db, work) {
  return db.runTransaction(
    async transaction => {
      const known = new Map();
      const written = new Set();
      const staleByFeed = new Map();

      const docs = {
        /** What is stored at each path, deletion markers included. */
        async load(paths) {
          const missing = [...new Set(paths)].filter(path => !known.has(path));
          if (missing.length > 0) {
            const snapshots = await transaction
              .getAll(...missing.map(path => db.doc(path)))
              .catch(retryIfClosed);
            snapshots.forEach((snapshot, index) =>
              known.set(missing[index], snapshot.data() ?? null),
            );
          }
          return paths.map(path => known.get(path));
        },
        get: async path => unlessDeleted((await docs.load([path]))[0]),
        query: async query =>
          rowsOf(await transaction.get(query).catch(retryIfClosed)),

        set(path, data) {
          known.set(path, data);
          written.add(path);
        },
        merge: async (path, fields) =>
          docs.set(path, { ...(await docs.load([path]))[0], ...fields }),
        delete: path => docs.set(path, null),
        /** Asks for a derived document to be refreshed, in a note that outlives a crash. */
        markStale(feedId, topic, key) {
          const marks = staleByFeed.get(feedId) ?? {};
          (marks[topic] ??= []).push(key);
          staleByFeed.set(feedId, marks);
        },
      };

      const result = await work(docs);

      for (const path of written) {
        const data = known.get(path);
        if (data) {
          transaction.set(db.doc(path), { ...data, format: DOCUMENT_FORMAT });
        } else {
          transaction.delete(db.doc(path));
        }
      }
      for (const [feedId, marks] of staleByFeed) {
        transaction.create(db.collection(STALE_NOTES).doc(), {
          feedId,
          marks,
          format: DOCUMENT_FORMAT,
        });
      }
      return result;
    },
    { maxAttempts: MAX_ATTEMPTS },
  );
}
