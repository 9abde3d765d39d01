import {
  barcodeFromTypedLine,
  formatMoney,
  startOfSaoPauloDay,
  addDays,
} from '../../functions/domain/index.js';
import { control, expect, importCompany, test } from './fixtures.js';

const billsOf = async ({ companyId }) =>
  (await control('list', { feedId: companyId, type: 'bill' })).reverse();
const centsIn = text =>
  Number(text.match(/R\$\s([\d.,]+)/)[1].replace(/\D/g, '')) *
  (text.includes('\u2212') ? -1 : 1);

async function openNewestBill(app, options) {
  const company = await importCompany({ billCount: 1, ...options });
  const bills = await billsOf(company);
  await app.signIn(company.manager, `alinha://bills/${bills[0].id}`);
  return { company, bill: bills[0], bills };
}

test('acceptance 1: a company with no bills shows "No bills yet"', async ({
  app,
}) => {
  await app.signIn((await importCompany()).manager);
  await expect(app.text('Nothing to pay')).toBeVisible();
  await app.look('home-nothing-to-pay');
  await app.tab('Bills').click();
  await expect(app.text('No bills yet')).toBeVisible();
  await app.look('bills-empty');
});

test('acceptance 2: "Copy barcode" copies the digits and shows a toast', async ({
  app,
}) => {
  const company = await importCompany({ billCount: 1 });
  await app.signIn(company.manager);
  await app.button('View bill').click();
  await app.button('Copy barcode').click();

  await expect(app.toast).toContainText('Barcode copied');
  const copied = await app.clipboard();
  expect(copied).toMatch(/^\d{47,48}$/);
  expect(copied).toBe((await billsOf(company))[0].barcode);
  expect(barcodeFromTypedLine(copied)).not.toBeNull();
  await expect(app.text('Why did my bill change?')).toHaveCount(0);
});

test('acceptance 3: "Download detailed" shares a PDF named after the month', async ({
  app,
}) => {
  const { bill } = await openNewestBill(app);
  for (const form of ['detailed', 'simple']) {
    await app.button(`Download ${form}`).click();
    const file = app.sheet.getByRole('link', {
      name: `alinha-${bill.referenceMonth}-${form}.pdf`,
    });
    expect(
      await file.evaluate(async link =>
        (await (await fetch(link.href)).text()).slice(0, 5),
      ),
    ).toBe('%PDF-');
    await app.button('Done').click();
  }
});

test('a failed download shows progress, leaves no file and can be tried again', async ({
  app,
}) => {
  await openNewestBill(app);
  const request = new Promise(resolve =>
    app.page.route('**/billPdf?*', resolve, { times: 1 }),
  );
  await app.button('Download simple').click();
  await expect(
    app.page.getByRole('progressbar', { name: 'Downloading' }),
  ).toBeVisible();
  await (await request).abort();

  await expect(app.text('The download failed')).toBeVisible();
  expect(
    await app.page.evaluate(() => window.services.device.files.paths()),
  ).toEqual([]);
  await app.look('bill-download-failed', { whole: true });
  await app.button('Try again').click();
  await expect(app.sheet.getByRole('link')).toContainText('simple.pdf');
});

test('Home and Bills show each state of a bill, and follow a payment', async ({
  app,
}) => {
  const company = await importCompany({
    lineCount: 40,
    billCount: 14,
    ticketCount: 4,
    hasFixedServices: true,
  });
  const [, partlyPaid, overdue] = await billsOf(company);
  await app.signIn(company.manager);
  await expect(app.text(formatMoney(overdue.amountCents))).toBeVisible();
  await expect(app.text('3 unpaid bills')).toBeVisible();
  await app.look('home-manager', { whole: true });

  await app.tab('Bills').click();
  await expect(app.part('bill')).toContainText([
    'Open',
    'Partly paid',
    'Overdue',
    'Paid',
  ]);
  await app.look('bills');

  await app.part('bill').nth(1).click();
  const balance = formatMoney(
    partlyPaid.amountCents - partlyPaid.payments[0].amountCents,
  );
  await expect(app.text('Amount to pay').locator('..')).toContainText(balance);
  await expect(app.part('bill-summary')).toContainText(`Balance${balance}`);
  await expect(app.text('Why did my bill change?')).toBeVisible();
  await app.look('bill-partly-paid', { whole: true });

  await control('payBill', {
    companyId: company.companyId,
    billId: partlyPaid.id,
  });
  await expect(app.part('bill-summary')).toContainText('Paid');
  await expect(app.button('Copy barcode')).toHaveCount(0);
  await app.look('bill-paid');
});

test('a bill turns overdue at midnight in São Paulo, with no write', async ({
  app,
}) => {
  const company = await importCompany({ billCount: 1 });
  const [bill] = await billsOf(company);
  await app.page.clock.install({
    time: startOfSaoPauloDay(addDays(bill.dueDate, 1)) - 10 * 60 * 1000,
  });
  await app.signIn(company.manager, 'alinha://bills');
  await expect(app.part('bill')).toContainText('Open');
  await app.page.clock.fastForward('10:00');
  await expect(app.part('bill')).toContainText('Overdue');
});

test('a long bill loads its charges as it scrolls, and a correction replaces them', async ({
  app,
}) => {
  const { company, bill } = await openNewestBill(app, {
    lineCount: 100,
    extrasPerLine: 3,
    usageDays: 0,
  });
  const where = { companyId: company.companyId, billId: bill.id };
  const { groups } = await control('chargesOf', where);
  const last = groups
    .map(group => group.line?.msisdn ?? '')
    .sort()
    .at(-1);

  await app.part('bill-summary').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 30000);
    await expect(
      app.text(`${last.slice(5, 10)}-${last.slice(10)}`),
    ).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  const line = {
    ...groups[1].line,
    holderLabel: 'Coordenação de Manutenção São Bernardo 2',
  };
  const charges = [
    {
      id: 'c1',
      category: 'roaming',
      description: 'Roaming internacional em navio de cruzeiro',
      amountCents: 123456789,
    },
  ];
  await control('setCharges', { ...where, groups: [{ line, charges }] });
  await expect(app.part('charge-group')).toHaveText([/R\$\s1\.234\.567,89/]);
  await app.look('bill-large-amount', { whole: true });
});

test('beyond 1: the causes of a change add up to the difference from last month', async ({
  app,
}) => {
  const { bills } = await openNewestBill(app, { billCount: 2, lineCount: 12 });
  const difference = bills[0].amountCents - bills[1].amountCents;

  await expect(app.part('difference')).toContainText(
    `${formatMoney(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'}`,
  );
  await expect(app.part('cause')).toContainText([
    'Lines added (1)',
    'Lines removed (1)',
  ]);
  const causes = await app.part('cause').allTextContents();
  expect(causes.map(centsIn).reduce((sum, cents) => sum + cents)).toBe(
    difference,
  );

  await app.part('mover').first().click();
  await expect(app.part('line-identity')).toBeVisible();
});

test('beyond 2: one tap questions a charge, which then shows its ticket', async ({
  app,
}) => {
  const { company } = await openNewestBill(app);
  const charge = app.part('charge').first();
  const [, description, amount] = (await charge.textContent()).match(
    /^(.+)(R\$\s[\d.,]+)/,
  );
  await charge.click();

  await expect(app.radio('Billing')).toBeChecked();
  const text = await app.field('Description').inputValue();
  expect(text).toMatch(/\d{4} bill, line \(\d\d\) \d{5}-\d{4}/);
  expect(text).toContain(`${description}, ${amount}`);
  await app.button('Submit ticket').click();
  await expect(app.heading('Ticket opened')).toBeVisible();
  const protocol = await app.part('code').textContent();

  await app.back();
  await expect(charge).toContainText(`Protocol ${protocol}Open`);
  await control('moveTicket', {
    companyId: company.companyId,
    status: 'in_progress',
  });
  await expect(charge).toContainText('In progress');
  await app.look('bill-questioned-charge', { whole: true });
});
