import moment from 'moment';
import {
  addDays,
  DAY_FORMAT,
  DAY_MS,
  saoPauloDay,
  startOfSaoPauloDay,
} from './days.js';

export const MB_PER_GB = 1024;

const MIN_DAYS_TO_FORECAST = 3;

export function cycleOf(start) {
  const resetsOn = moment.utc(start).add(1, 'month').format(DAY_FORMAT);
  return { start, end: addDays(resetsOn, -1), resetsOn };
}

/** The start of the company's cycle that holds `day`. */
export function companyCycleStart(day, billingCycleDay) {
  const date = moment.utc(day);
  return date
    .subtract(date.date() < billingCycleDay ? 1 : 0, 'month')
    .date(billingCycleDay)
    .format(DAY_FORMAT);
}

export const usageIdOf = (lineId, cycleStart) => `${lineId}:${cycleStart}`;

export function usagePercent(used, allowance) {
  if (allowance === 0) {
    return used > 0 ? 100 : 0;
  }
  // Rounded so that floating point cannot put exactly 80% just under 80.
  return Number(((used / allowance) * 100).toFixed(9));
}

export function usageLevel(used, allowance) {
  const percent = usagePercent(used, allowance);
  if (percent >= 100) {
    return 'red';
  }
  return percent >= 80 ? 'amber' : 'normal';
}

export const sumUsage = amounts =>
  Number(amounts.reduce((sum, amount) => sum + amount, 0).toFixed(3));

/**
 * When the data runs out at the cycle's pace so far, and how much more would
 * last until the reset. Null if it lasts, or there is too little to judge from.
 */
export function forecastData(
  { dataMb, cycleStart, measuredAt },
  allowanceMb,
  now,
) {
  const start = startOfSaoPauloDay(cycleStart);
  const reset = startOfSaoPauloDay(cycleOf(cycleStart).resetsOn);
  const elapsed = Date.parse(measuredAt) - start;
  const pace = dataMb / elapsed;
  const gapMb = Math.round(pace * (reset - start) - allowanceMb);
  if (elapsed < MIN_DAYS_TO_FORECAST * DAY_MS || gapMb <= 0 || now >= reset) {
    return null;
  }
  const hasRunOut = dataMb >= allowanceMb;
  return {
    gapMb,
    runsOutOn: hasRunOut
      ? null
      : saoPauloDay(Math.max(now, start + allowanceMb / pace)),
  };
}
