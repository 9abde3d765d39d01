import moment from 'moment';
import { addDays, DAY_FORMAT, daysBetween, saoPauloDay } from './days.js';

const FIXED_HOLIDAYS = [
  '01-01',
  '04-21',
  '05-01',
  '09-07',
  '10-12',
  '11-02',
  '11-15',
  '11-20',
  '12-25',
];
// Carnival Monday and Tuesday, Good Friday and Corpus Christi.
const DAYS_FROM_EASTER = [-48, -47, -2, 60];

/** Gauss's rule for the Gregorian calendar, with Lichtenberg's correction. */
function easterOf(year) {
  const century = Math.floor(year / 100);
  const solarShift = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + solarShift - Math.floor((8 * century + 13) / 25);
  const moon = (19 * (year % 19) + lunarShift) % 30;
  const fullMoon = addDays(
    `${year}-03-21`,
    moon - Math.floor((moon + Math.floor((year % 19) / 11)) / 29),
  );
  return addDays(fullMoon, 7 - moment.utc(fullMoon).day());
}

export function isBusinessDay(day) {
  const date = moment.utc(day, DAY_FORMAT, true);
  return (
    date.isValid() &&
    date.isoWeekday() <= 5 &&
    !FIXED_HOLIDAYS.includes(day.slice(5)) &&
    !DAYS_FROM_EASTER.includes(daysBetween(easterOf(date.year()), day))
  );
}

export function visitDateRange(now) {
  const today = saoPauloDay(now);
  return { first: addDays(today, 2), last: addDays(today, 30) };
}

export function isAllowedVisitDate(day, now) {
  const { first, last } = visitDateRange(now);
  return day >= first && day <= last && isBusinessDay(day);
}
