import { z } from 'zod';
import { CATALOG_FEED } from '../carrier/contract/records.js';
import {
  MAX_PASSWORD_LENGTH,
  membershipIdOf,
  parseSignInId,
  Refusal,
} from '../domain/index.js';
import { transact } from '../firestore/transact.js';
import { parseInput } from './createGuard.js';
import { ignoring } from './ignoring.js';
import { membershipsPath, refreshAccess } from './people.js';

const credentials = z.object({
  identifier: z.string().max(200),
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export function createSignIn({ db, auth, carrier, throttle, records, mirror }) {
  async function checkPassword(identifier, password, address) {
    const takeBacks = [];
    let answer;
    try {
      takeBacks.push(
        await throttle('signInPerAccount', `${identifier.value} ${address}`),
      );
      takeBacks.push(await throttle('signInPerAddress', address));
      answer = await carrier.checkPassword({}, { ...identifier, password });
    } finally {
      // Only what the carrier turned down counts as a failure.
      if (!answer || answer.person) {
        await Promise.all(takeBacks.map(takeBack => takeBack()));
      }
    }
    if (!answer.person) {
      throw new Refusal(
        answer.status === 'locked' ? 'accountLocked' : 'wrongCredentials',
      );
    }
    return answer.person;
  }

  async function storePerson({ subject: id, version, memberships, ...person }) {
    const held = await Promise.all(
      memberships.map(({ role, companyId, ...data }) =>
        records.check(companyId, [{ type: role, id, version, data }]),
      ),
    );
    const heldIds = new Set(
      memberships.map(each => membershipIdOf(each.role, each.companyId)),
    );
    await transact(db, async docs => {
      const lost = (await docs.query(db.collection(membershipsPath(id))))
        .filter(stored => !heldIds.has(stored.id))
        .map(({ role, companyId }) => ({
          type: role,
          feedId: companyId,
          id,
          version,
          data: null,
        }));
      await records.store(docs, [
        { type: 'person', id, version, data: person },
        ...held.flat(),
        ...lost,
      ]);
    });
  }

  const ensureAuthUser = uid =>
    auth.createUser({ uid }).catch(ignoring('auth/uid-already-exists'));

  return async ({ data, address }) => {
    const { identifier: typed, password } = parseInput(credentials, data);
    const identifier = parseSignInId(typed);
    if (identifier.error) {
      throw new Refusal(identifier.error);
    }
    const person = await checkPassword(identifier, password, address);
    await Promise.all([storePerson(person), ensureAuthUser(person.subject)]);

    const feedIds = new Set([
      CATALOG_FEED,
      ...person.memberships.map(each => each.companyId),
    ]);
    const [user] = await Promise.all([
      refreshAccess({ db, auth }, person.subject, { signingIn: true }),
      ...[...feedIds].map(mirror.requestUnlessImported),
    ]);
    if (!user) {
      throw new Refusal('wrongCredentials');
    }
    // No claims here: those of a custom token would outlive every later change.
    return { user, token: await auth.createCustomToken(person.subject) };
  };
}
