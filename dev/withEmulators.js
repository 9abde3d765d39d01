import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

export const withEmulators = ({ host, ports, ...settings }) => ({
  ...settings,
  onFirebaseCreated({ auth, db }) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(db, host, ports.firestore);
  },
});
