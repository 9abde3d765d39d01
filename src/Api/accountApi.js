import { DOCUMENT_FORMAT } from '@alinha/functions/domain';
import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import {
  collection,
  doc,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';
import { throwRefusal } from './errors';
import { watchDocument } from './watch';

export function accountApi({ auth, db, client }) {
  // A transaction fails without a connection, where a plain write would wait for ever.
  const write = change =>
    client.signedIn(() =>
      runTransaction(db, async transaction => change(transaction), {
        maxAttempts: 1,
      }),
    );

  return {
    async signIn(credentials) {
      const { token, user } = await client.post('signIn', credentials);
      await signInWithCustomToken(auth, token).catch(throwRefusal);
      return user;
    },
    signOut: () => signOut(auth),
    onSignedInUser: handler =>
      onAuthStateChanged(auth, user => handler(user?.uid ?? null)),

    tokenRoles: () =>
      client.signedIn(
        async (_, user) => (await user.getIdTokenResult()).claims.roles ?? [],
      ),
    refreshToken: () => client.signedIn((_, user) => user.getIdToken(true)),

    watchConfig: watchDocument(db, ['config', 'app']),
    watchUser: userId =>
      watchDocument(
        db,
        ['users', userId],
        ({ id, name, biometricEnabled, memberships }) => ({
          id,
          name,
          biometricEnabled,
          memberships,
        }),
      ),

    saveBiometricChoice: (userId, biometricEnabled) =>
      write(transaction =>
        transaction.update(doc(db, 'users', userId), { biometricEnabled }),
      ),

    sendFeedback: ({ userId }, { rating, comment }) =>
      write(transaction =>
        transaction.set(doc(collection(db, 'feedback')), {
          userId,
          rating,
          comment,
          createdAt: serverTimestamp(),
          format: DOCUMENT_FORMAT,
        }),
      ),
  };
}
