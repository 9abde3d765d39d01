import { isDeepStrictEqual } from 'node:util';
import { companyPath } from '../../functions/company/paths.js';
import { sumCents, unpackDirectory } from '../../functions/domain/index.js';
import { readDocument, readRows } from '../../functions/firestore/documents.js';

const holdsAllOf = (stored, truth) =>
  Object.entries(truth).every(([key, value]) => stored?.[key] === value);
const byId = rows => new Map(rows.map(row => [row.id, row]));
const idsWhere = (lists, test) =>
  [...new Set(lists.flat().map(row => row.orderId ?? row.id))].filter(test);

export const NO_DIFFERENCES = {
  wrongCharges: [],
  lostTickets: [],
  stuckOrders: [],
  mismatchedLines: [],
};

/** Compares a company at rest in Firestore with the simulated carrier, listing the ids that differ. */
export async function reconcile({ db, world }, companyId) {
  const rowsOf = name => readRows(db.collection(companyPath(companyId, name)));
  const [lines, purchases, tickets, shards] = await Promise.all(
    ['lines', 'purchases', 'tickets', 'directory'].map(rowsOf),
  );
  const summary = await readDocument(
    db,
    companyPath(companyId, 'summary', 'home'),
  );
  const orders = await readRows(
    db.collection('orders').where('companyId', '==', companyId),
  );

  const ledger = world.ledger.filter(entry => entry.companyId === companyId);
  const wrongCharges = idsWhere([ledger, purchases], id => {
    const shown = purchases.find(purchase => purchase.id === id);
    return (
      sumCents(ledger.filter(entry => entry.orderId === id)) !==
      (shown?.status === 'active' ? shown.priceCents : 0)
    );
  });

  const lostTickets = idsWhere(
    [tickets, world.list(companyId, 'ticket')],
    id => {
      const [shown, theirs] = [
        tickets.find(ticket => ticket.id === id),
        world.get(companyId, 'ticket', id),
      ];
      return theirs
        ? !holdsAllOf(shown, {
            protocol: theirs.protocol,
            status: theirs.status,
            delivery: 'delivered',
          })
        : shown.delivery !== 'refused';
    },
  );

  const directory = shards.flatMap(shard => unpackDirectory(shard.rows));
  const theirLines = world.list(companyId, 'line');
  const [stored, listed, theirs] = [lines, directory, theirLines].map(byId);
  const count = test => theirLines.filter(test).length;
  const recount = {
    all: directory.length,
    ...Object.fromEntries(
      ['active', 'suspended', 'cancelled'].map(status => [
        status,
        count(line => line.status === status),
      ]),
    ),
    roaming: count(line => line.roamingEnabled && line.status !== 'cancelled'),
  };
  const mismatchedLines = idsWhere([lines, directory, theirLines], id => {
    const line = stored.get(id);
    const label = line?.renamed && { holderLabel: line.holderLabel };
    return !(
      theirs.has(id) &&
      listed.has(id) &&
      holdsAllOf(line, { ...theirs.get(id), ...label }) &&
      holdsAllOf(line, listed.get(id))
    );
  });

  return {
    wrongCharges,
    lostTickets: [
      ...lostTickets,
      ...(summary.openTickets === tickets.filter(ticket => ticket.isOpen).length
        ? []
        : ['summary']),
    ],
    stuckOrders: [
      ...orders.filter(order => order.status === 'pending' || order.owesVoid),
      ...purchases.filter(purchase => purchase.status === 'pending'),
      ...lines.filter(line => Object.values(line.pending).some(Boolean)),
    ].map(row => row.id),
    mismatchedLines: [
      ...mismatchedLines,
      ...(isDeepStrictEqual({ ...summary.lines }, recount) ? [] : ['summary']),
    ],
  };
}
