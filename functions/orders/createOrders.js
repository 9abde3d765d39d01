import pMap from 'p-map';
import { isTakingLong, Refusal, SLOW_POLL_EVERY_MS } from '../domain/index.js';
import { createOrderBook } from './createOrderBook.js';

// Wide enough that calls which hang for the whole timeout hold up no others.
const POLLS_AT_ONCE = 250;

const UNKNOWN = { status: 'unknown' };
const FINAL_ANSWERS = ['done', 'refused', 'voided'];

function orUnknown(error) {
  if (error.code !== 'carrierUnavailable') {
    throw error;
  }
  return UNKNOWN;
}

/** Carries orders to the carrier until each has its answer. */
export function createOrders({
  db,
  clock,
  log,
  carrier,
  records,
  derived,
  orderKinds,
}) {
  const book = createOrderBook({ db, clock, records, orderKinds });

  const isPastDeadline = order =>
    order.deadlineAt !== null && clock.now() >= Date.parse(order.deadlineAt);

  const send = ({ id, kind, companyId, userId, params }) =>
    carrier
      .sendOrder(
        { orderId: id },
        { kind, companyId, requesterId: userId, params },
      )
      .catch(orUnknown);

  const apply = (order, answer) =>
    FINAL_ANSWERS.includes(answer.status) ? book.settle(order, answer) : order;

  async function deliver(order) {
    try {
      return await apply(order, await send(order));
    } catch (error) {
      // The app takes a named error to mean that there is no order, which is no longer true.
      if (error instanceof Refusal) {
        return order;
      }
      throw error;
    }
  }

  async function poll(order) {
    const isLastPoll = isPastDeadline(order);
    let answer = await carrier
      .readOrder({ orderId: order.id })
      .catch(orUnknown);
    if (answer.status === 'notReceived' && !isPastDeadline(order)) {
      answer = await send(order);
    }
    const polled = await apply(order, answer);
    return polled.status === 'pending' && isLastPoll
      ? book.fail(polled)
      : polled;
  }

  async function sendVoid(order) {
    const answer = await carrier
      .voidOrder({ orderId: order.id })
      .catch(orUnknown);
    return answer === UNKNOWN ? order : book.confirmVoid(order, answer);
  }

  async function advance(due) {
    const polled = due.status === 'pending' ? await poll(due) : due;
    const order = polled.owesVoid ? await sendVoid(polled) : polled;
    const awaitsDeadline =
      order.status === 'pending' && order.deadlineAt !== null;
    if (
      order.nextPollAt &&
      !awaitsDeadline &&
      isTakingLong(order.createdAt, clock.now())
    ) {
      await book.postpone(order, clock.now() + SLOW_POLL_EVERY_MS);
    }
  }

  return {
    findOrAbandon: book.findOrAbandon,

    async place(request) {
      const { order, isNew } = await book.open(request);
      if (!isNew) {
        return order;
      }
      const [placed] = await Promise.all([
        deliver(order),
        derived.tryRefresh(order.companyId),
      ]);
      await derived.tryRefresh(order.companyId);
      return placed;
    },

    async sweep() {
      await pMap(
        await book.due(),
        order =>
          advance(order).catch(error =>
            log.error('Order not advanced', {
              orderId: order.id,
              stack: error.stack,
            }),
          ),
        { concurrency: POLLS_AT_ONCE },
      );
      await derived.repair();
    },
  };
}
