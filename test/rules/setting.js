import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { fromRoot } from '../../dev/stack/root.js';

export const secondsAgo = seconds => Math.floor(Date.now() / 1000) - seconds;

// The removed manager's token still carries the role.
const ROLE_CLAIMS = {
  unlinked: [],
  employee: ['employee'],
  manager: ['manager'],
  otherManager: ['manager'],
  removedManager: ['manager'],
};
export const CALLERS = ['signedOut', ...Object.keys(ROLE_CLAIMS)];

const user = companyByRole => ({
  validAfter: secondsAgo(40 * 86400),
  biometricEnabled: false,
  companyByRole,
});

const PEOPLE = {
  'users/unlinked': user({}),
  'users/employee': user({ employee: 'a' }),
  'users/employee/memberships/employee:a': { role: 'employee', lineId: 'own' },
  'users/manager': user({ manager: 'a' }),
  'users/manager/memberships/manager:a': { role: 'manager' },
  'users/otherManager': user({ manager: 'b' }),
  'users/otherManager/memberships/manager:b': { role: 'manager' },
  'users/removedManager': user({ manager: 'a' }),
  'users/removedManager/memberships/manager:a': { deleted: true },
};

/** The real rules on an emulator project of the calling file's own, holding the callers and `documents`. */
export function rulesSetting(projectId, documents) {
  let environment;
  const seed = entries =>
    environment.withSecurityRulesDisabled(async context => {
      const db = context.firestore();
      await Promise.all(
        Object.entries(entries).map(([path, data]) =>
          setDoc(doc(db, path), data),
        ),
      );
    });

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync(fromRoot('firestore.rules'), 'utf8') },
    });
    await environment.clearFirestore();
    await seed({ ...documents, ...PEOPLE });
  });
  afterAll(() => environment.cleanup());

  const databaseOf = (caller, claims) =>
    (caller === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(caller, {
          roles: ROLE_CLAIMS[caller],
          auth_time: secondsAgo(60),
          ...claims,
        })
    ).firestore();

  return { seed, databaseOf };
}

export const isAllowed = request =>
  request.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );
