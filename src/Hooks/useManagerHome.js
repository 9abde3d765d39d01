import { balanceOf, countLines, saoPauloDay } from '@alinha/functions/domain';
import { usePagedRead } from './usePagedRead';
import { useNow } from './usePhone';
import { joinReads, useRead } from './useRead';

export function useManagerHome() {
  const overdueRoaming = usePagedRead('overdueRoaming', saoPauloDay(useNow()));
  return joinReads(
    [useRead('summary'), useRead('unpaidBills')],
    (summary, bills) => ({
      lineCounts: summary?.lines ?? countLines([]),
      openTickets: summary?.openTickets ?? 0,
      unpaidBills: bills.filter(bill => balanceOf(bill) > 0),
      overdueRoaming,
    }),
  );
}
