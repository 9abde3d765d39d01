import {
  companyCycleStart,
  cycleOf,
  forecastData,
  saoPauloDay,
} from '@alinha/functions/domain';
import { useLine } from './useLines';
import { useNow } from './usePhone';
import { joinReads, useRead } from './useRead';

const NO_USAGE = {
  dataMb: 0,
  voiceMin: 0,
  days: [],
  top: [],
  measuredAt: null,
};

export function useLineWithUsage(lineId) {
  const now = useNow();
  const lineRead = useLine(lineId);
  const usageRead = useRead(
    lineRead.data && 'lineUsage',
    lineId,
    lineRead.data?.cycleStart,
  );
  if (!lineRead.data) {
    return lineRead;
  }
  return joinReads([lineRead, usageRead], (line, usage) => ({
    line,
    usage: usage ?? NO_USAGE,
    cycle: cycleOf(line.cycleStart),
    forecast:
      usage && line.status === 'active'
        ? forecastData(usage, line.dataAllowanceMb, now)
        : null,
  }));
}

export function useUsageOverview() {
  const today = saoPauloDay(useNow());
  const company = useRead('company');
  const start =
    company.data && companyCycleStart(today, company.data.billingCycleDay);
  const overviewRead = useRead(start && 'usageOverview', start);
  if (!start) {
    return company;
  }
  return joinReads([company, overviewRead], (_, overview) => ({
    usage: overview ?? NO_USAGE,
    cycle: cycleOf(start),
  }));
}
