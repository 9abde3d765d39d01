import {
  cleanCode,
  digitsOf,
  isPastLastDay,
  sortVisits,
} from '@alinha/functions/domain';
import { useEffect } from 'react';
import { useMembership } from './useMembership';
import { usePagedRead } from './usePagedRead';
import { useNow } from './usePhone';
import { joinReads, useRead } from './useRead';

const SHORTEST_PROTOCOL = 6;

const withoutRepeats = rows => [
  ...new Map(rows.map(row => [row.id, row])).values(),
];

/** Part of a number finds tickets already listed, offline too; a whole one finds any. */
export function useTickets(filter, query) {
  const isSearching = query.trim() !== '';
  const digits = digitsOf(cleanCode(query));
  const listed = usePagedRead('tickets', isSearching ? 'all' : filter);
  const mayBeWhole = digits.length >= SHORTEST_PROTOCOL;
  const exact = useRead(mayBeWhole && 'ticketsWithProtocol', digits);
  if (!isSearching || !listed.data) {
    return listed;
  }
  const found = withoutRepeats([
    ...(exact.data ?? []),
    ...listed.data.filter(ticket => digits && ticket.protocol.includes(digits)),
  ]);
  return found.length === 0 && mayBeWhole
    ? exact
    : { ...listed, data: found, loadMore: undefined };
}

export function useVisits() {
  const now = useNow();
  const scheduled = usePagedRead('scheduledVisits');
  const ended = usePagedRead('endedVisits');
  // Past visits that the carrier never closed must not crowd out the upcoming ones.
  useEffect(() => {
    if (scheduled.data?.every(visit => isPastLastDay(visit.date, now))) {
      scheduled.loadMore();
    }
  });

  // The first read is the one that pages, so ended visits follow once every scheduled one is listed.
  return joinReads(
    scheduled.hasMore ? [scheduled] : [ended, scheduled],
    (...lists) => sortVisits(withoutRepeats(lists.flat()), now),
  );
}

export function useTicket(ticketId) {
  const now = useNow();
  const visits = useRead('visitsOfTicket', ticketId);
  return joinReads(
    [useRead('ticket', ticketId)],
    ticket => ticket && { ticket, visits: sortVisits(visits.data ?? [], now) },
  );
}

export const useOpenTicketOf = ({ serviceType, serviceRef }) =>
  useRead(serviceRef && 'openTicketsOfService', serviceType, serviceRef)
    .data?.[0];

/** Employees have only their own mobile line to choose. */
export function useFixedServices() {
  const isManager = useMembership().role === 'manager';
  const company = useRead(isManager && 'company');
  return isManager
    ? joinReads([company], data => data?.fixedServices ?? [])
    : { data: [] };
}
