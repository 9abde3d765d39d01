import fc from 'fast-check';
import {
  amountToPay,
  balanceOf,
  barcodeFromTypedLine,
  chargeRowsOf,
  compareBills,
  formatMoney,
  formatTypedLine,
  sumCents,
} from '../../functions/domain/index.js';
import { anyChargeGroups } from '../support/charges.js';

const BANK = '79896.16128 13632.075274 00981.433568 6 99990000655076';
const UTILITY = '84660000044-8 63829876901-6 08782299222-5 36211197795-9';
const digits = text => text.replace(/\D/g, '');
const totalOf = groups => sumCents(groups.flatMap(group => group.charges));

test('the causes add up to the difference between any two bills', () => {
  fc.assert(
    fc.property(anyChargeGroups, anyChargeGroups, (previous, current) => {
      const { differenceCents, causes } = compareBills(
        chargeRowsOf(previous),
        chargeRowsOf(current),
      );
      expect(differenceCents).toBe(totalOf(current) - totalOf(previous));
      expect(sumCents(causes)).toBe(differenceCents);
    }),
    { seed: 2027, numRuns: 500 },
  );
});

test("a new or departed line's charges count as such, and the rest by category", () => {
  const group = (id, ...charges) => ({
    line: id && { id, msisdn: '+5511990000001' },
    charges: charges.map(([category, amountCents]) => ({
      category,
      amountCents,
    })),
  });
  const { causes, movers } = compareBills(
    chargeRowsOf([group('kept', ['plan', 100]), group('gone', ['plan', 70])]),
    chargeRowsOf([
      group('kept', ['plan', 100], ['roaming', 900]),
      group('new', ['plan', 50], ['usage', 5]),
      group(null, ['other', -20]),
    ]),
  );
  expect(causes.map(each => [each.cause, each.amountCents])).toEqual([
    ['linesAdded', 55],
    ['linesRemoved', -70],
    ['roaming', 900],
    ['other', -20],
  ]);
  expect(movers.map(each => each.line.id)).toEqual(['kept', 'gone', 'new']);
});

test.each([
  [BANK, 655076],
  [UTILITY, 446382],
])(
  '%s is printed as typed, and asks for its own amount',
  (typedLine, amountCents) => {
    const barcode = digits(typedLine);
    expect(formatTypedLine(barcode)).toBe(typedLine);
    expect(
      amountToPay({ barcode, amountCents: 1, payments: [], paidAt: null }),
    ).toBe(amountCents);
    expect(barcodeFromTypedLine(barcodeFromTypedLine(typedLine))).toBeNull();
  },
);

test('nothing is to be paid once the payments cover the bill', () => {
  const bill = {
    barcode: digits(BANK),
    amountCents: 500,
    payments: [{ amountCents: 200 }],
    paidAt: null,
  };
  expect(balanceOf(bill)).toBe(300);
  expect(amountToPay({ ...bill, payments: [{ amountCents: 600 }] })).toBeNull();
});

test('money is written in reais', () => {
  expect([5, 123456789, -100000].map(formatMoney)).toEqual([
    'R$\u00a00,05',
    'R$\u00a01.234.567,89',
    '\u2212R$\u00a01.000,00',
  ]);
});
