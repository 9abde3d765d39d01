import { randomInt } from 'node:crypto';
import { digitsOf, saoPauloDay } from '../domain/index.js';

/** The day and eight random digits, reserved in a document, so tickets share no counter. */
export async function issueProtocol(docs, order) {
  const protocol =
    digitsOf(saoPauloDay(order.createdAt)) +
    String(randomInt(1e8)).padStart(8, '0');
  const path = `protocols/${protocol}`;
  if (await docs.get(path)) {
    return issueProtocol(docs, order);
  }
  docs.set(path, { companyId: order.companyId, ticketId: order.id });
  return protocol;
}
