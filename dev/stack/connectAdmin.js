import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

export function connectAdmin(projectId) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('The emulators are not running.');
  }
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    close: () => db.terminate().then(() => deleteApp(app)),
  };
}
