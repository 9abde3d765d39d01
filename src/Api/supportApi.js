import { limit, orderBy, where } from 'firebase/firestore';
import { inCompany, watchCollection, watchDocument } from './watch';

export function supportApi({ db }) {
  function visibleTo(membership, name, ...constraints) {
    const own = [
      where('requesterId', '==', membership.userId),
      where('lineId', '==', membership.lineId),
    ];
    return watchCollection(
      db,
      inCompany(membership, name),
      ...(membership.role === 'manager' ? [] : own),
      ...constraints,
    );
  }

  return {
    reads: {
      tickets: (membership, filter, count) =>
        visibleTo(
          membership,
          'tickets',
          ...(filter === 'all'
            ? []
            : [where('isOpen', '==', filter === 'open')]),
          orderBy('createdAt', 'desc'),
          limit(count),
        ),
      ticketsWithProtocol: (membership, protocol) =>
        visibleTo(membership, 'tickets', where('protocol', '==', protocol)),
      openTicketsOfService: (membership, serviceType, serviceRef) =>
        visibleTo(
          membership,
          'tickets',
          where('serviceType', '==', serviceType),
          where('serviceRef', '==', serviceRef),
          where('isOpen', '==', true),
          limit(1),
        ),
      ticketsOfBill: (membership, billId) =>
        visibleTo(membership, 'tickets', where('charge.billId', '==', billId)),
      ticket: (membership, ticketId) =>
        watchDocument(db, inCompany(membership, 'tickets', ticketId)),
      visitsOfTicket: (membership, ticketId) =>
        visibleTo(membership, 'visits', where('ticketId', '==', ticketId)),
      scheduledVisits: (membership, count) =>
        visibleTo(
          membership,
          'visits',
          where('status', '==', 'scheduled'),
          orderBy('date'),
          limit(count),
        ),
      endedVisits: (membership, count) =>
        visibleTo(
          membership,
          'visits',
          where('status', 'in', ['done', 'missed', 'cancelled']),
          orderBy('date', 'desc'),
          limit(count),
        ),
    },
  };
}
