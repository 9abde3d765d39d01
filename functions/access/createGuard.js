import { z } from 'zod';
import { recordId } from '../carrier/contract/fields.js';
import { isSignInCurrent, Refusal } from '../domain/index.js';
import { readDocument } from '../firestore/documents.js';
import { membershipPath, userPath } from './people.js';

const envelope = z.object({ membershipId: recordId, input: z.unknown() });

export function parseInput(schema, value) {
  const parsed = schema.safeParse(value);
  if (!parsed.success) {
    throw new Refusal('invalidInput', {
      field: parsed.error.issues[0].path.join('.'),
    });
  }
  return parsed.data;
}

/**
 * Checks caller, input and rate before an endpoint runs. An endpoint is
 * `{roles, rate, input, run}`; `policyFor(input)` may choose the first two.
 */
export const createGuard =
  ({ db, clock, throttle }) =>
  endpoint =>
  async ({ token, data }) => {
    if (!token) {
      throw new Refusal('sessionExpired');
    }
    const { membershipId, input: rawInput } = parseInput(envelope, data);
    const path = membershipPath(token.uid, membershipId);
    const [user, membership] = await Promise.all([
      readDocument(db, userPath(token.uid)),
      readDocument(db, path),
    ]);
    if (
      !user ||
      !isSignInCurrent(
        { authTime: token.auth_time, validAfter: user.validAfter },
        clock.now(),
      )
    ) {
      throw new Refusal('sessionExpired');
    }
    if (!membership || !token.roles?.includes(membership.role)) {
      throw new Refusal('forbidden');
    }

    const input = parseInput(endpoint.input, rawInput);
    const { roles, rate = 'other' } = endpoint.policyFor?.(input) ?? endpoint;
    const { role, companyId, lineId } = membership;
    if (!roles.includes(role)) {
      throw new Refusal('forbidden');
    }
    await throttle(rate, token.uid);

    return endpoint.run({
      caller: {
        userId: token.uid,
        userName: user.name,
        membershipId,
        role,
        companyId,
        lineId,
      },
      input,
      /** Checks the membership again, inside the transaction that acts on it. */
      async authorize(docs) {
        if ((await docs.get(path))?.lineId !== lineId) {
          throw new Refusal('forbidden');
        }
      },
    });
  };
