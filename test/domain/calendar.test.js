import { getHolidays } from '@brazilian-utils/brazilian-utils/get-holidays';
import fc from 'fast-check';
import moment from 'moment';
import {
  addDays,
  companyCycleStart,
  cycleOf,
  daysBetween,
  isBusinessDay,
  sortVisits,
} from '../../functions/domain/index.js';

const FIXED = [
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

test('each of 60 years has exactly its holidays, with Easter from an independent source', () => {
  for (let year = 2027; year < 2087; year++) {
    const easter = moment(
      getHolidays(year).find(({ name }) => name === 'Páscoa').date,
    ).format('YYYY-MM-DD');
    const holidays = [
      ...FIXED.map(day => `${year}-${day}`),
      ...[-48, -47, -2, 60].map(offset => addDays(easter, offset)),
    ];
    const days = Array.from({ length: 365 }, (_, index) =>
      addDays(`${year}-01-01`, index),
    );
    expect(days.filter(isBusinessDay)).toEqual(
      days.filter(
        day => new Date(day).getUTCDay() % 6 !== 0 && !holidays.includes(day),
      ),
    );
  }
});

test('Good Friday is found in other centuries too', () => {
  expect(['2100-03-26', '2285-03-20'].map(isBusinessDay)).toEqual([
    false,
    false,
  ]);
  expect(['2100-03-19', '2285-03-27'].map(isBusinessDay)).toEqual([true, true]);
});

test("every day falls in its company's cycle, which lasts 28 to 31 days", () => {
  fc.assert(
    fc.property(
      fc.nat(3000),
      fc.integer({ min: 1, max: 28 }),
      (offset, billingCycleDay) => {
        const day = addDays('2027-01-01', offset);
        const { start, end, resetsOn } = cycleOf(
          companyCycleStart(day, billingCycleDay),
        );
        expect(start <= day && day <= end).toBe(true);
        expect([start, resetsOn].map(each => Number(each.slice(8)))).toEqual([
          billingCycleDay,
          billingCycleDay,
        ]);
        expect([28, 29, 30, 31]).toContain(
          daysBetween(day, cycleOf(day).resetsOn),
        );
      },
    ),
    { seed: 2027, numRuns: 500 },
  );
});

test('upcoming visits come first, soonest on top', () => {
  const visits = [
    { id: 'past', date: '2027-03-01', period: 'morning', status: 'done' },
    {
      id: 'afternoon',
      date: '2027-03-11',
      period: 'afternoon',
      status: 'scheduled',
    },
    {
      id: 'cancelled',
      date: '2027-03-20',
      period: 'morning',
      status: 'cancelled',
    },
    {
      id: 'morning',
      date: '2027-03-11',
      period: 'morning',
      status: 'scheduled',
    },
  ];
  expect(
    sortVisits(visits, '2027-03-10T12:00:00Z').map(visit => visit.id),
  ).toEqual(['morning', 'afternoon', 'cancelled', 'past']);
});
