import { axisStep, dailySeries } from '../../src/Screens/Usage/dailySeries';
import { createFormat } from '../../src/Utils/createFormat';

test.each([
  [
    'en',
    ['0 MB', '1,000 MB', '1.5 GB', '2.25 TB', '28 Feb 2027', 'March 2027'],
  ],
  [
    'pt-BR',
    ['0 MB', '1.000 MB', '1,5 GB', '2,25 TB', '28/02/2027', 'março de 2027'],
  ],
])('amounts and São Paulo days in %s', (language, expected) => {
  const { data, dayOf, month } = createFormat(language);
  const texts = [
    ...[0, 1000, 1536, 2.25 * 1024 ** 2].map(data),
    dayOf('2027-03-01T02:59:00Z'),
    month('2027-03'),
  ];
  expect(texts.map(text => text.replace(/\u00a0/g, ' '))).toEqual(expected);
});

test('a chart has a value for each day, on an axis that reaches its peak', () => {
  const days = [
    { date: '2027-03-02', dataMb: 7 },
    { date: '2027-02-28', dataMb: 5 },
  ];
  expect(
    dailySeries(days, '2027-02-27', 'dataMb').map(day => day.value),
  ).toEqual([0, 5, 0, 7]);
  expect([3, 900, 4097].map(peak => axisStep(peak, 'data'))).toEqual([
    1, 250, 2048,
  ]);
});
