import { membershipIdOf } from '../domain/index.js';
import { transact } from '../firestore/transact.js';
import { claimsOf } from './claims.js';
import { ignoring } from './ignoring.js';

export const userPath = userId => `users/${userId}`;
export const membershipsPath = userId => `${userPath(userId)}/memberships`;
export const membershipPath = (userId, membershipId) =>
  `${membershipsPath(userId)}/${membershipId}`;

const membershipType = role => ({
  path: ({ feedId, id }) => membershipPath(id, membershipIdOf(role, feedId)),
  toDocument: ({ feedId, data }) => ({
    lineId: null,
    msisdn: null,
    ...data,
    role,
    companyId: feedId,
  }),
  stale: ({ id }) => [['access', id]],
  deleteWhenMalformed: true,
});

export const peopleRecordTypes = {
  person: {
    path: ({ id }) => userPath(id),
    toDocument: ({ data }, before) => ({
      biometricEnabled: false,
      ...before,
      ...data,
      validAfter: data.validAfter
        ? Math.floor(Date.parse(data.validAfter) / 1000)
        : 0,
    }),
  },
  manager: membershipType('manager'),
  employee: membershipType('employee'),
};

/**
 * Sets a person's claims, then lists their memberships on the user document. In
 * that order, an app that sees the list change finds the claims already there.
 */
export const refreshAccess = (
  { db, auth },
  userId,
  { signingIn = false } = {},
) =>
  transact(db, async docs => {
    const user = await docs.get(userPath(userId));
    if (!user || !(user.memberships || signingIn)) {
      return null;
    }
    const stored = await docs.query(db.collection(membershipsPath(userId)));
    const memberships = stored.map(
      ({ id, role, companyId, companyName, cnpj, lineId, msisdn }) => ({
        id,
        role,
        companyId,
        companyName,
        cnpj,
        lineId,
        msisdn,
      }),
    );
    await auth
      .setCustomUserClaims(userId, claimsOf(memberships))
      .catch(ignoring('auth/user-not-found'));
    // Offers belong to no company, so the rules need a membership to check for each role.
    const companyByRole = Object.fromEntries(
      memberships.map(each => [each.role, each.companyId]),
    );
    await docs.merge(userPath(userId), { memberships, companyByRole });
    return {
      id: userId,
      name: user.name,
      biometricEnabled: user.biometricEnabled,
      memberships,
    };
  });
