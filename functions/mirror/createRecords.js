import { z } from 'zod';
import { recordId, version } from '../carrier/contract/fields.js';
import {
  CATALOG_FEED,
  catalogRecord,
  companyRecord,
} from '../carrier/contract/records.js';
import { DAY_MS, DOCUMENT_FORMAT } from '../domain/index.js';
import { hashedId } from '../firestore/hashedId.js';
import { unlessDeleted } from '../firestore/documents.js';

const SET_ASIDE_FOR_MS = 30 * DAY_MS;

const readableParts = z
  .object({
    type: z.string().max(40),
    id: recordId,
    version: version.nullable().catch(null),
  })
  .catch({ type: null, id: null, version: null });

/**
 * Checks and stores the carrier's records. Each of `recordTypes` declares:
 *   path(record)                      where its document lives
 *   prepare(record)                   optional slow work before the transaction; answers
 *                                     `{fault}` to set the record aside, `{skip}` to drop it
 *   toDocument(record, before, docs)  optional; without it the record's data is stored
 *   stale(record, before, after)      optional `[topic, key]` pairs for the refreshers
 *   deleteWhenMalformed               for records that grant access
 */
export function createRecords({ db, clock, log, recordTypes }) {
  async function setAside(feedId, raw, fault) {
    const record = { feedId, ...readableParts.parse(raw) };
    log.error('Carrier record set aside', { ...record, fault });
    const key = hashedId(JSON.stringify(record));
    await db.doc(`setAside/${key}`).set({
      ...record,
      fault,
      expireAt: new Date(clock.now() + SET_ASIDE_FOR_MS),
      format: DOCUMENT_FORMAT,
    });
    return recordTypes[record.type]?.deleteWhenMalformed
      ? { ...record, data: null }
      : null;
  }

  async function checkOne(feedId, raw) {
    const parsed = (
      feedId === CATALOG_FEED ? catalogRecord : companyRecord
    ).safeParse(raw);
    if (!parsed.success) {
      const [{ path, code }] = parsed.error.issues;
      return setAside(feedId, raw, `${path.join('.')}: ${code}`);
    }
    const record = { ...parsed.data, feedId };
    const { fault, skip } =
      (record.data && (await recordTypes[record.type].prepare?.(record))) ?? {};
    if (fault) {
      return setAside(feedId, raw, fault);
    }
    return skip ? null : record;
  }

  async function storeOne(docs, record) {
    const type = recordTypes[record.type];
    const path = type.path(record);
    const [stored] = await docs.load([path]);
    const storedVersion = stored?.version ?? 0;
    // Only a malformed grant has no version, and it denies whatever is stored.
    if (record.version !== null && record.version <= storedVersion) {
      return;
    }
    const before = unlessDeleted(stored);
    const after =
      record.data &&
      ((await type.toDocument?.(record, before, docs)) ?? record.data);
    docs.set(path, {
      ...(after ?? { deleted: true }),
      version: record.version ?? storedVersion,
    });
    for (const [topic, key] of type.stale?.(record, before, after) ?? []) {
      docs.markStale(record.feedId, topic, key);
    }
  }

  return {
    async check(feedId, rawRecords) {
      const records = [];
      for (const raw of rawRecords) {
        records.push(await checkOne(feedId, raw));
      }
      return records.filter(Boolean);
    },

    async store(docs, records) {
      await docs.load(
        records.map(record => recordTypes[record.type].path(record)),
      );
      for (const record of records) {
        await storeOne(docs, record);
      }
    },
  };
}
