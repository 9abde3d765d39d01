import { extractText } from 'unpdf';
import { drawBarcode } from '../../functions/bills/pdf/drawBarcode.js';
import { drawBill } from '../../functions/bills/pdf/drawBill.js';
import { MM } from '../../functions/bills/pdf/page.js';
import {
  chargeRowsOf,
  formatCnpj,
  formatMoney,
  formatTypedLine,
} from '../../functions/domain/index.js';
import { control, fetchPdf } from '../support/wire.js';
import { deployedForThisFile } from './overHttp.js';

const { importCompany } = deployedForThisFile();
const pagesOf = async bytes => (await extractText(new Uint8Array(bytes))).text;
const money = cents => formatMoney(cents).replace('\u00a0', ' ');

let company;
let bills;
beforeAll(async () => {
  company = await importCompany({
    lineCount: 60,
    billCount: 4,
    extrasPerLine: 3,
    usageDays: 0,
  });
  bills = (
    await control('list', { feedId: company.companyId, type: 'bill' })
  ).reverse();
});

async function download(bill, form, language = 'en') {
  const { membershipId, idToken } = company.manager;
  return pagesOf(
    await (
      await fetchPdf({ membershipId, billId: bill.id, form, language }, idToken)
    ).arrayBuffer(),
  );
}

test('the simple PDF is one page with company, CNPJ, period, total, due date and typed line', async () => {
  const [bill] = bills;
  const day = iso => iso.split('-').reverse().join('/');
  const pages = await download(bill, 'simple', 'pt-BR');
  expect(pages).toHaveLength(1);
  for (const text of [
    company.name,
    formatCnpj(company.cnpj),
    `${day(bill.periodStart)} a ${day(bill.periodEnd)}`,
    `Total ${money(bill.amountCents)}`,
    day(bill.dueDate),
    formatTypedLine(bill.barcode),
  ]) {
    expect(pages[0]).toContain(text);
  }
});

test("the detailed PDF's charges add up to its total, on numbered pages that repeat their headings", async () => {
  const [, ...pages] = await download(bills[0], 'detailed');
  expect(pages.length).toBeGreaterThan(3);
  pages.forEach((page, index) => {
    expect(page).toMatch(
      /^Charges by line Amount\n(Account charges|Total|\(\d\d\) )/,
    );
    expect(page).toContain(`Page ${index + 2} of ${pages.length + 1}`);
  });

  const rows = [
    ...pages.join('\n').matchAll(/^(.+) (\u2212?)R\$ ([\d.,]+)$/gm),
  ];
  const sumOf = pattern =>
    rows
      .filter(([, text]) => pattern.test(text))
      .reduce(
        (sum, [, , minus, amount]) =>
          sum + amount.replace(/\D/g, '') * (minus ? -1 : 1),
        0,
      );
  const [charges, subtotals, total] = [
    /^(?!Total|Account charges|\()/,
    /^(Account charges|\()/,
    /^Total/,
  ].map(sumOf);
  expect([charges, subtotals, total]).toEqual(
    Array(3).fill(bills[0].amountCents),
  );
});

test('a partly paid bill asks for its balance; a paid one says so and has no code', async () => {
  const [, partlyPaid, , paid] = bills;
  expect((await download(partlyPaid, 'simple'))[0]).toContain(
    `Pay ${money(
      partlyPaid.amountCents - partlyPaid.payments[0].amountCents,
    )} with`,
  );
  const [page] = await download(paid, 'simple');
  expect(page).toContain('This bill was paid on');
  expect(page).not.toMatch(/\d{11}/);
});

test("the carrier's text stays whole text, however long or odd", async () => {
  const description = `Conceic\u0327a\u0303o) Tj (Łódź \\ ${'long '.repeat(
    30,
  )}end`;
  const rows = chargeRowsOf([
    { line: null, charges: [{ description, amountCents: 1 }] },
  ]);
  const [, page] = await pagesOf(
    await drawBill({
      bill: bills[0],
      company,
      rows,
      language: 'en',
      now: Date.now(),
    }),
  );
  expect(page.replace(/\n/g, ' ')).toContain(description.normalize('NFC'));
});

test('the bars measure 103 × 13 mm and decode as Interleaved 2 of 5', () => {
  const digits = '84660000044638298769010878229922236211197795';
  const bars = [];
  drawBarcode(
    {
      rect: (x, _, width, height) => bars.push({ x, width, height }),
      fill() {},
    },
    digits,
    0,
    0,
  );

  const edges = bars.flatMap(bar => [bar.x, bar.x + bar.width]);
  expect(
    [edges.at(-1), bars[0].height].map(size => Math.round(size / MM)),
  ).toEqual([103, 13]);
  const isWide = edges
    .slice(1)
    .map((edge, index) => edge - edges[index] > 2 * bars[0].width)
    .slice(4, -3);
  const digitAt = index =>
    [1, 2, 4, 7, 0].reduce(
      (sum, weight, place) =>
        sum +
        weight * isWide[(index - (index % 2)) * 5 + (index % 2) + place * 2],
      0,
    ) % 11;
  expect([...digits].map((_, index) => digitAt(index)).join('')).toBe(digits);
});
