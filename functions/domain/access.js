import { DAY_MS } from './days.js';

export const ROLES = ['manager', 'employee'];

// firestore.rules states the same length.
export const SIGN_IN_LASTS_MS = 30 * DAY_MS;

export const membershipIdOf = (role, companyId) => `${role}:${companyId}`;

/** `authTime` and `validAfter` are in seconds, as in an ID token. */
export const isSignInCurrent = ({ authTime, validAfter }, now) =>
  authTime >= validAfter && now < authTime * 1000 + SIGN_IN_LASTS_MS;
