import pMap from 'p-map';
import { STALE_NOTES } from '../firestore/transact.js';
import { coalesce } from './coalesce.js';

const NOTES_PER_BATCH = 500;
const FEEDS_AT_ONCE = 5;

/**
 * Refreshes derived documents from the notes that transactions leave. Each of
 * `refreshers` is `[topic, (feedId, keys) => …]`, safe to run twice or side by side.
 */
export function createDerived({ db, log, refreshers }) {
  const notes = db.collection(STALE_NOTES);

  async function refreshBatch(feedId) {
    const { docs } = await notes
      .where('feedId', '==', feedId)
      .limit(NOTES_PER_BATCH)
      .get();
    if (docs.length === 0) {
      return;
    }
    const marks = docs.map(note => note.get('marks'));
    for (const [topic, refresher] of refreshers) {
      const keys = [...new Set(marks.flatMap(mark => mark[topic] ?? []))];
      if (keys.length > 0) {
        await refresher(feedId, keys);
      }
    }
    await docs
      .reduce((batch, note) => batch.delete(note.ref), db.batch())
      .commit();
    if (docs.length === NOTES_PER_BATCH) {
      await refreshBatch(feedId);
    }
  }

  const refresh = coalesce(refreshBatch);

  /** For work that has already succeeded: the notes stay, and `repair` tries again. */
  const tryRefresh = feedId =>
    refresh(feedId).catch(error =>
      log.error('Refresh failed', { feedId, stack: error.stack }),
    );

  async function repair() {
    const { docs } = await notes.select('feedId').get();
    await pMap(new Set(docs.map(note => note.get('feedId'))), tryRefresh, {
      concurrency: FEEDS_AT_ONCE,
    });
  }

  return { refresh, tryRefresh, repair };
}
