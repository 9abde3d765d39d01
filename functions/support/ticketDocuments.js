import { companyPath } from '../company/paths.js';
import { readSummary, updateSummary } from '../company/summary.js';
import { isOpenTicket } from '../domain/index.js';
import { transact } from '../firestore/transact.js';
import { serviceLabel } from './serviceLabel.js';

const ticketPath = (companyId, ticketId) =>
  companyPath(companyId, 'tickets', ticketId);

const RECOUNT = ['openTickets', 'all'];

const withQueryFields = ticket => ({
  ...ticket,
  isOpen: isOpenTicket(ticket.status),
  lineId: ticket.serviceType === 'mobile' ? ticket.serviceRef : null,
});

export const ticketRecordType = {
  path: ({ feedId, id }) => ticketPath(feedId, id),

  toDocument: async ({ feedId, data }, before, docs) =>
    withQueryFields({
      ...before,
      ...data,
      serviceLabel:
        before?.serviceLabel ?? (await serviceLabel(docs, feedId, data)),
      history: data.history.toSorted(
        (a, b) => Date.parse(a.at) - Date.parse(b.at),
      ),
      delivery: 'delivered',
    }),

  stale: (_, before, after) =>
    Boolean(before?.isOpen) === Boolean(after?.isOpen) ? [] : [RECOUNT],
};

function writeTicket(docs, order, ticket) {
  docs.set(ticketPath(order.companyId, order.id), withQueryFields(ticket));
  docs.markStale(order.companyId, ...RECOUNT);
}

export const openTicket = (docs, order, fields) =>
  writeTicket(docs, order, {
    ...fields,
    requesterId: order.userId,
    requesterName: order.userName,
    status: 'open',
    history: [{ status: 'open', at: order.createdAt, note: null }],
    delivery: 'pending',
  });

export async function recordDelivery(docs, order) {
  const path = ticketPath(order.companyId, order.id);
  const ticket = await docs.get(path);
  if (ticket?.delivery !== 'pending') {
    return;
  }
  if (order.status === 'done') {
    docs.set(path, { ...ticket, delivery: 'delivered' });
    return;
  }
  writeTicket(docs, order, {
    ...ticket,
    status: 'cancelled',
    history: [
      ...ticket.history,
      { status: 'cancelled', at: order.settledAt, note: null },
    ],
    delivery: 'refused',
    reason: order.reason ?? 'carrierRefused',
  });
}

export const countOpenTickets = (db, companyId) =>
  transact(db, async docs => {
    // Locking the summary puts counts in order, without locking the tickets against new ones.
    await readSummary(docs, companyId);
    const open = await db
      .collection(companyPath(companyId, 'tickets'))
      .where('isOpen', '==', true)
      .count()
      .get();
    await updateSummary(docs, companyId, { openTickets: open.data().count });
  });
