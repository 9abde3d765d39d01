import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { CATALOG_FEED } from '../carrier/contract/records.js';
import { DOCUMENT_FORMAT, Refusal } from '../domain/index.js';
import { readDocument } from '../firestore/documents.js';
import { transact } from '../firestore/transact.js';
import { coalesce } from './coalesce.js';

const REQUESTS_AT_ONCE = 20;

export function createMirror({ db, carrier, records, derived, log }) {
  const requests = db.collection('syncRequests');

  /** Stores a page and its cursor together, and tells whether to read on. */
  async function syncPage(feedId) {
    const path = `feeds/${feedId}`;
    const cursor = (await readDocument(db, path))?.cursor;
    const page = await carrier.readFeed({ feedId, cursor });
    if (page.cursor === cursor && page.records.length === 0) {
      return false;
    }
    const checked = await records.check(feedId, page.records);
    return transact(db, async docs => {
      const overtaken = (await docs.get(path))?.cursor !== cursor;
      if (overtaken) {
        return true;
      }
      await records.store(docs, checked);
      docs.set(path, { cursor: page.cursor });
      return page.hasMore && page.cursor !== cursor;
    });
  }

  async function reportImport(feedId, refusal) {
    const path = `imports/${feedId}`;
    if ((await readDocument(db, path))?.refusal !== refusal) {
      await db.doc(path).set({ refusal, format: DOCUMENT_FORMAT });
    }
  }

  const sync = coalesce(async feedId => {
    try {
      let hasMore = true;
      while (hasMore) {
        hasMore = await syncPage(feedId);
      }
      await derived.refresh(feedId);
      await reportImport(feedId, null);
    } catch (error) {
      if (!(error instanceof Refusal) || error.code === 'carrierUnavailable') {
        throw error;
      }
      log.error('Feed refused', { feedId, refusal: error.code });
      await reportImport(feedId, error.code);
    }
  });

  /** A trigger on this document runs `sync`, so nobody waits for an import. */
  const request = feedId =>
    requests.doc(feedId).set({
      requestedAt: FieldValue.serverTimestamp(),
      format: DOCUMENT_FORMAT,
    });

  return {
    sync,

    async requestUnlessImported(feedId) {
      if ((await readDocument(db, `imports/${feedId}`))?.refusal !== null) {
        await request(feedId);
      }
    },

    /** A company is followed from its first sign-in on. */
    async requestIfFollowed(feedId) {
      if (
        feedId === CATALOG_FEED ||
        (await requests.doc(feedId).get()).exists
      ) {
        await request(feedId);
      }
    },

    async requestAll() {
      const { docs } = await requests.select().get();
      await pMap(new Set([CATALOG_FEED, ...docs.map(doc => doc.id)]), request, {
        concurrency: REQUESTS_AT_ONCE,
      });
    },
  };
}
