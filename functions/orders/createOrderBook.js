import { DAY_MS, isoTime, orderIdOf, Refusal } from '../domain/index.js';
import { readRows } from '../firestore/documents.js';
import { transact } from '../firestore/transact.js';

const KEEP_FINISHED_MS = 90 * DAY_MS;
const ORDERS_PER_SWEEP = 5000;

const pathOf = orderId => `orders/${orderId}`;

/**
 * The order's states, each change one transaction:
 *   (none)  → pending | abandoned
 *   pending → done | refused | failed (which then owes the carrier a void)
 *
 * Each of `orderKinds` declares:
 *   roles, input, rate         who may ask, for what, how often
 *   deadlineMs                 optional
 *   open(docs, order, input, caller)  checks the rule, shows the pending state, returns the params
 *   settle(docs, order)        clears the pending state, after the carrier's records are stored
 */
export function createOrderBook({ db, clock, records, orderKinds }) {
  // Only now may the TTL policy remove it.
  const finished = () => ({
    nextPollAt: null,
    expireAt: new Date(clock.now() + KEEP_FINISHED_MS),
  });

  function createOnce({ caller, requestId }, build) {
    // A schedule acts for no person, and its ids have no colon, so no user can take one.
    const id = caller.userId ? orderIdOf(caller.userId, requestId) : requestId;
    return transact(db, async docs => {
      const existing = await docs.get(pathOf(id));
      if (existing) {
        return { order: existing, isNew: false };
      }
      const { userId, userName, membershipId, companyId } = caller;
      const order = await build(docs, {
        id,
        userId,
        userName,
        membershipId,
        companyId,
        createdAt: isoTime(clock.now()),
      });
      docs.set(pathOf(id), order);
      return { order, isNew: true };
    });
  }

  async function change(order, rawRecords, update) {
    const checked = await records.check(order.companyId, rawRecords);
    return transact(db, async docs => {
      const stored = await docs.get(pathOf(order.id));
      const fields = update(stored);
      if (!fields) {
        return stored;
      }
      const changed = { ...stored, ...fields };
      await records.store(docs, checked);
      if (changed.status !== stored.status) {
        await orderKinds[changed.kind].settle(docs, changed);
      }
      docs.set(pathOf(order.id), changed);
      return changed;
    });
  }

  const settleOnce = (order, rawRecords, fields) =>
    change(
      order,
      rawRecords,
      stored =>
        stored.status === 'pending' && {
          ...fields,
          settledAt: isoTime(clock.now()),
        },
    );

  return {
    async open({ caller, requestId, kind, input, authorize }) {
      const { open, deadlineMs } = orderKinds[kind];
      const opened = await createOnce(
        { caller, requestId },
        async (docs, base) => {
          await authorize?.(docs);
          const order = {
            ...base,
            kind,
            status: 'pending',
            nextPollAt: base.createdAt,
            deadlineAt: deadlineMs
              ? isoTime(Date.parse(base.createdAt) + deadlineMs)
              : null,
          };
          return { ...order, params: await open(docs, order, input, caller) };
        },
      );
      if (opened.order.status === 'abandoned') {
        throw new Refusal('notSent');
      }
      return opened;
    },

    /** Closes the id if nothing has used it, so a request still on its way does nothing. */
    findOrAbandon: async request =>
      (
        await createOnce(request, (_, base) => ({
          ...base,
          status: 'abandoned',
          ...finished(),
        }))
      ).order,

    settle: (order, answer) =>
      settleOnce(order, answer.records, {
        status: answer.status === 'voided' ? 'failed' : answer.status,
        reason: answer.reason ?? null,
        ...finished(),
      }),

    fail: order =>
      settleOnce(order, [], { status: 'failed', reason: null, owesVoid: true }),

    confirmVoid: (order, answer) =>
      change(
        order,
        answer.records,
        stored => stored.owesVoid && { owesVoid: false, ...finished() },
      ),

    postpone: (order, until) =>
      change(
        order,
        [],
        stored => stored.nextPollAt && { nextPollAt: isoTime(until) },
      ),

    due: () =>
      readRows(
        db
          .collection('orders')
          .where('nextPollAt', '<=', isoTime(clock.now()))
          .limit(ORDERS_PER_SWEEP),
      ),
  };
}
