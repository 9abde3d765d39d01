import { Refusal } from '../../functions/domain/index.js';
import { lineOrders } from './lines.js';
import { purchase, reversePurchase } from './packages.js';
import { ticket } from './support.js';

const KINDS = { ...lineOrders, purchase, ticket };

const refusal = reason => ({ status: 'refused', reason, records: [] });

function carryOut(world, order) {
  try {
    return { status: 'done', records: KINDS[order.kind](world, order) };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    return refusal(error.code);
  }
}

export const answerTo = (world, orderId) =>
  world.orders.get(orderId)?.answer ?? { status: 'notReceived' };

export function receiveOrder(world, order, { holds, reason }) {
  if (!world.orders.has(order.id)) {
    const decide = () => (reason ? refusal(reason) : carryOut(world, order));
    world.orders.set(order.id, {
      ...order,
      answer: holds ? { status: 'pending' } : decide(),
    });
  }
  return answerTo(world, order.id);
}

/** Decides the orders that were left pending, refusing them if a reason is given. */
export function releaseOrders(world, { companyId, reason }) {
  for (const order of world.orders.values()) {
    if (
      order.answer.status === 'pending' &&
      order.companyId === (companyId ?? order.companyId)
    ) {
      order.answer = reason ? refusal(reason) : carryOut(world, order);
    }
  }
}

export function voidOrder(world, id) {
  if (answerTo(world, id).status !== 'voided') {
    world.orders.set(id, {
      ...world.orders.get(id),
      id,
      answer: { status: 'voided', records: reversePurchase(world, id) },
    });
  }
  return answerTo(world, id);
}
