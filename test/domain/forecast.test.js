import {
  cheapestCovering,
  DAY_MS,
  forecastData,
  isoTime,
  startOfSaoPauloDay,
} from '../../functions/domain/index.js';

const cycleStart = '2027-04-01';
const afterDays = days => startOfSaoPauloDay(cycleStart) + days * DAY_MS;
const forecast = (dataMb, days, now = afterDays(days)) =>
  forecastData(
    { dataMb, cycleStart, measuredAt: isoTime(afterDays(days)) },
    3000,
    now,
  );

test('the forecast needs three days, and data that ends before the reset', () => {
  expect(forecast(2000, 2.9)).toBeNull();
  expect(forecast(1000, 10)).toBeNull();
  expect(forecast(600, 3)).toEqual({ runsOutOn: '2027-04-16', gapMb: 3000 });
});

test('it names no day in the past, and none once the data is gone or the cycle over', () => {
  expect(forecast(2900, 10, afterDays(14)).runsOutOn).toBe('2027-04-15');
  expect(forecast(3000, 20)).toEqual({ runsOutOn: null, gapMb: 1500 });
  expect(forecast(2900, 10, afterDays(30))).toBeNull();
});

test('the covering offer is the cheapest data package that is large enough and lasts until the reset', () => {
  const offers = [
    {
      id: 'large',
      kind: 'data',
      amount: 5120,
      priceCents: 4000,
      validityDays: 30,
    },
    {
      id: 'brief',
      kind: 'data',
      amount: 2048,
      priceCents: 500,
      validityDays: 1,
    },
    {
      id: 'voice',
      kind: 'voice',
      amount: 3000,
      priceCents: 100,
      validityDays: 30,
    },
    {
      id: 'right',
      kind: 'data',
      amount: 1024,
      priceCents: 1500,
      validityDays: 10,
    },
  ];
  const covering = gapMb =>
    cheapestCovering(offers, { gapMb, resetsOn: '2027-05-01' }, afterDays(20))
      ?.id;
  expect([1024, 1025, 9000].map(covering)).toEqual([
    'right',
    'large',
    undefined,
  ]);
});
