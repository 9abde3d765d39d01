import pMap from 'p-map';
import { z } from 'zod';
import { day, id } from '../carrier/contract/fields.js';
import {
  addDays,
  HOUR_MS,
  isoTime,
  MINUTE_MS,
  notActiveFault,
  Refusal,
  refuseIf,
  roamingEndFault,
  startOfSaoPauloDay,
} from '../domain/index.js';
import { hashedId } from '../firestore/hashedId.js';
import { transact } from '../firestore/transact.js';
import { noteOwnChange } from './history.js';
import { requireLine, updateLine } from './lineDocuments.js';
import { lineOrderKind } from './lineOrderKind.js';

const LINES_AT_ONCE = 100;

const endOf = lastDay => startOfSaoPauloDay(addDays(lastDay, 1));

/** The longer the carrier has refused, the longer until the next try. */
function nextTryAt(line, now) {
  const overdueMs = now - endOf(line.roamingUntil);
  return isoTime(
    now + Math.min(Math.max(overdueMs, 5 * MINUTE_MS), 6 * HOUR_MS),
  );
}

export const roaming = lineOrderKind({
  slot: 'roaming',
  roles: ['manager'],
  input: z.object({ lineId: id, enabled: z.boolean() }),

  async open(docs, { line, order, input }) {
    if (input.dueAt) {
      refuseIf(line.roamingOffAt !== input.dueAt && 'roamingEndInvalid');
      const roamingOffAt = nextTryAt(line, Date.parse(order.createdAt));
      await updateLine(docs, order.companyId, line.id, () => ({
        roamingOffAt,
      }));
    } else {
      refuseIf(notActiveFault(line));
    }
    return { enabled: input.enabled };
  },
});

export const setRoamingEnd = ({ db, clock, refresh }) => ({
  roles: ['manager'],
  input: z.object({ lineId: id, lastDay: day.nullable() }),

  async run({ caller, input: { lineId, lastDay } }) {
    const { companyId } = caller;
    await transact(db, async docs => {
      refuseIf(
        roamingEndFault(
          await requireLine(docs, companyId, lineId),
          lastDay,
          clock.now(),
        ),
      );
      await updateLine(docs, companyId, lineId, () => ({
        roamingUntil: lastDay,
        roamingOffAt: lastDay && isoTime(endOf(lastDay)),
      }));
      await noteOwnChange(
        docs,
        caller,
        'roamingEnd',
        { lineId, lastDay },
        clock.now(),
      );
    });
    await refresh(companyId);
  },
});

/** Orders roaming off after its last day. Only the carrier's record that it is off ends the tries. */
export async function endOverdueRoaming({ db, clock }, orders) {
  const { docs } = await db
    .collectionGroup('lines')
    .where('roamingOffAt', '<=', isoTime(clock.now()))
    .get();

  async function orderOff(line) {
    const dueAt = line.get('roamingOffAt');
    try {
      await orders.place({
        caller: {
          companyId: line.ref.parent.parent.id,
          userId: null,
          userName: null,
          membershipId: null,
        },
        requestId: hashedId(`${line.ref.path} ${dueAt}`),
        kind: 'roaming',
        input: { lineId: line.id, enabled: false, dueAt },
      });
    } catch (error) {
      // A refusal here means that a manager or another sweep came first.
      if (!(error instanceof Refusal)) {
        throw error;
      }
    }
  }

  await pMap(
    docs.filter(line => !line.get('pending.roaming')),
    orderOff,
    { concurrency: LINES_AT_ONCE, stopOnError: false },
  );
}
