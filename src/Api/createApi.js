import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { accountApi } from './accountApi';
import { assistantApi } from './assistantApi';
import { benefitsApi } from './benefitsApi';
import { billsApi } from './billsApi';
import { createClient } from './client';
import { companyApi } from './companyApi';
import { linesApi } from './linesApi';
import { ordersApi } from './ordersApi';
import { packagesApi } from './packagesApi';
import { supportApi } from './supportApi';
import { usageApi } from './usageApi';

const SUBJECTS = [
  accountApi,
  assistantApi,
  benefitsApi,
  billsApi,
  companyApi,
  linesApi,
  ordersApi,
  packagesApi,
  supportApi,
  usageApi,
];

export function createApi({ settings, authPersistence, files }) {
  const { apiKey, projectId, functionsUrl, onFirebaseCreated } = settings;
  const app = initializeApp({ apiKey, projectId });
  const auth = initializeAuth(app, { persistence: authPersistence });
  const db = getFirestore(app);
  onFirebaseCreated?.({ auth, db });

  const client = createClient({
    auth,
    functions: getFunctions(app),
    functionsUrl,
    files,
  });
  const subjects = SUBJECTS.map(create => create({ auth, db, client }));

  return Object.assign({}, ...subjects, {
    /** Each is `(membership, ...args) => handlers => stop`; see `watch.js`. */
    reads: Object.assign({}, ...subjects.map(subject => subject.reads)),
    onSessionExpired: client.onSessionExpired,
    disconnect: () => disableNetwork(db),
    // Left alone, listeners take seconds to notice that the network is back.
    reconnect: () => Promise.all([disableNetwork(db), enableNetwork(db)]),
  });
}
