// The Firestore emulator can lose a write for a listener that attaches in the same
// few milliseconds. So tests let a write land first, and wait for it by reading.
import { setTimeout as wait } from 'node:timers/promises';
import { readDocument } from '../../functions/firestore/documents.js';

const READ_EVERY_MS = 50;
const GIVE_UP_AFTER_MS = 150 * 1000;

export async function mirrored(db, path, isWanted = Boolean) {
  const deadline = Date.now() + GIVE_UP_AFTER_MS;
  while (!isWanted(await readDocument(db, path))) {
    if (Date.now() > deadline) {
      throw new Error(`The mirror did not write ${path}.`);
    }
    await wait(READ_EVERY_MS);
  }
}

export const imported = (db, companyId) => mirrored(db, `imports/${companyId}`);
