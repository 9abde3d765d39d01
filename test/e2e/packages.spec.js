import { ORDER_PATIENCE_MS, sumCents } from '../../functions/domain/index.js';
import {
  control,
  expect,
  importCompany,
  loseReplyOf,
  patchLine,
  test,
} from './fixtures.js';

const AMBER = 'rgb(199, 119, 0)';
const PRICE = 1490;

const charged = async ({ companyId }) =>
  sumCents(await control('ledger', { companyId }));
const progress = app => app.part('purchase-progress');
const buyButton = app => app.button('Buy Internet 1 GB');

async function openPackages(app) {
  const company = await importCompany();
  await app.signIn(company.employee, 'alinha://packages');
  return company;
}

async function buy(app) {
  await buyButton(app).click();
  await app.button('Confirm purchase').click();
}

async function leavePendingAndRelaunch(app) {
  await control('failNext', { fault: 'hold' });
  await buy(app);
  await expect(progress(app)).toContainText(
    /Purchase pending.*confirmed by \d\d:\d\d/,
  );
  await app.relaunch('alinha://packages');
  await expect(progress(app)).toContainText('Purchase pending');
  await expect(buyButton(app)).toBeDisabled();
}

test('acceptance 7: at 85% the bar is amber, and a 1 GB package adds 1,024 MB', async ({
  app,
  secondPhone,
}) => {
  const company = await importCompany();
  await app.signIn(company.employee);
  const bar = app.page.getByRole('progressbar', { name: 'Data' });
  await expect(bar).toHaveAttribute('aria-valuenow', '85');
  await expect(bar.locator('div')).toHaveCSS('background-color', AMBER);
  await expect(app.text(/of 10\sGB/)).toBeVisible();
  await app.look('home-employee', { whole: true });

  await app.button('Buy package').click();
  await buyButton(app).click();
  await expect(app.sheet).toContainText('The charge goes on the company bill');
  await app.look('package-confirm');
  await app.button('Confirm purchase').click();
  await expect(progress(app)).toContainText(
    /Package active.*Your allowance is now 11\sGB/,
  );
  await expect(app.part('purchase')).toContainText('Active');
  await app.look('package-active');
  await app.tab('Home').click();
  await expect(app.text(/of 11\sGB/)).toBeVisible();
  await expect(app.text(/Valid until/)).toBeVisible();
  expect(await charged(company)).toBe(PRICE);

  await secondPhone.signIn(company.manager, 'alinha://lines/line-1');
  await expect(secondPhone.text(/of 11\sGB/)).toBeVisible();
  await expect(secondPhone.part('change')).toHaveText('Package purchaseDone');
});

test('acceptance 11: in airplane mode the saved usage shows "Updated at", and buying is disabled', async ({
  app,
}) => {
  await openPackages(app);
  await expect(buyButton(app)).toBeEnabled();
  await app.setAirplaneMode(true);
  await app.relaunch();

  await expect(app.text('85% used')).toBeVisible();
  await expect(app.text(/^Updated at \d\d:\d\d$/)).toBeVisible();
  await expect(app.text('Connect to the internet to continue')).toBeVisible();
  await expect(app.button('Buy package')).toBeDisabled();
  await app.look('home-employee-offline', { whole: true });
  await app.tab('Packages').click();
  await expect(buyButton(app)).toBeDisabled();

  await app.setAirplaneMode(false);
  await expect(buyButton(app)).toBeEnabled();
  await expect(app.text('Updated at')).toHaveCount(0);
});

test('pending turns active, with a relaunch in between', async ({ app }) => {
  const company = await openPackages(app);
  await leavePendingAndRelaunch(app);
  await app.look('package-pending');
  await control('releaseOrders', company);
  await control('sweep');
  await expect(progress(app)).toContainText('Package active');
  expect(await charged(company)).toBe(PRICE);
});

test('pending turns failed with no charge, with a relaunch in between', async ({
  app,
}) => {
  const company = await openPackages(app);
  await leavePendingAndRelaunch(app);
  await control('sweep', { aheadMs: ORDER_PATIENCE_MS });
  await expect(progress(app)).toContainText(
    /Purchase failed.*No charge was made/,
  );
  await expect(buyButton(app)).toBeEnabled();
  await app.look('package-failed', { whole: true });
  await control('releaseOrders', company);
  expect(await charged(company)).toBe(0);
});

test('a double tap buys once', async ({ app }) => {
  const company = await openPackages(app);
  await buyButton(app).click();
  await app
    .button('Confirm purchase')
    .evaluate(button => [button.click(), button.click()]);
  await expect(progress(app)).toContainText('Package active');
  await expect(app.part('purchase')).toHaveCount(1);
  expect(await charged(company)).toBe(PRICE);
});

test('when the reply is lost, the app checks before it offers another purchase', async ({
  app,
}) => {
  const company = await openPackages(app);
  await loseReplyOf(app, 'placeOrder', () => app.setPhone('offline', true));
  await buy(app);
  await expect(progress(app)).toContainText('Checking your purchase');
  await app.look('package-checking');

  // Back on a network that reaches no server.
  await app.setAirplaneMode(true);
  await app.relaunch('alinha://packages');
  await app.setPhone('offline', false);
  await expect(app.text('Connect to the internet')).toHaveCount(0);
  await expect(progress(app)).toContainText('Checking your purchase');
  await expect(buyButton(app)).toBeDisabled();

  await app.setAirplaneMode(false);
  await expect(progress(app)).toContainText('Package active');
  expect(await charged(company)).toBe(PRICE);
});

test("after a relaunch offline, an earlier purchase's outcome does not pass for the latest", async ({
  app,
}) => {
  const company = await openPackages(app);
  await control('failNext', { fault: 'refuse' });
  await buy(app);
  await expect(progress(app)).toContainText('Purchase failed');

  // The reply reaches the phone, but the list's update does not.
  await app.page.route(
    '**/placeOrder',
    route => app.setPhone('offline', true).then(() => route.continue()),
    { times: 1 },
  );
  await buy(app);
  await expect
    .poll(async () => (await app.stored())['persist:orders'])
    .toContain('isStored');
  await app.setAirplaneMode(true);
  await app.relaunch('alinha://packages');
  await expect(progress(app)).toContainText('Confirming your purchase');

  await app.setAirplaneMode(false);
  await expect(progress(app)).toContainText('Package active');
  expect(await charged(company)).toBe(PRICE);
});

test('a request that never arrived is reported, and buys nothing when it arrives late', async ({
  app,
}) => {
  const company = await openPackages(app);
  const lost = new Promise(resolve =>
    app.page.route(
      '**/placeOrder',
      route => route.abort().then(() => resolve(route.request())),
      { times: 1 },
    ),
  );
  await buy(app);
  await expect(progress(app)).toContainText(
    /did not reach us.*No charge was made/,
  );

  await buy(app);
  await expect(progress(app)).toContainText('Package active');
  expect(await (await app.page.request.fetch(await lost)).text()).toContain(
    'notSent',
  );
  expect(await charged(company)).toBe(PRICE);
});

test('a refusal shows its reason, and a suspended line cannot buy', async ({
  app,
}) => {
  const company = await openPackages(app);
  await control('failNext', { fault: 'refuse', reason: 'creditLimit' });
  await buy(app);
  await expect(progress(app)).toContainText('reached its spending limit');

  await patchLine(company, 'line-1', { status: 'suspended' });
  await expect(
    app.text('This line is suspended, so it cannot buy'),
  ).toBeVisible();
  await expect(buyButton(app)).toBeDisabled();
  await app.look('packages-suspended');
  expect(await charged(company)).toBe(0);
});
