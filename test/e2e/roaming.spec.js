import { DAY_MS, saoPauloDay } from '../../functions/domain/index.js';
import { control, expect, importCompany, test } from './fixtures.js';

const roamingSwitch = app =>
  app.page.getByRole('switch', { name: 'International roaming' });

async function carrierDecides(input) {
  await control('releaseOrders', input);
  await control('sweep');
}

/** Taps the switch, and waits until the carrier holds the order undecided. */
async function switchAndHold(app) {
  await control('failNext', { fault: 'hold' });
  const reply = app.page.waitForResponse(
    response =>
      response.url().endsWith('/placeOrder') && response.status() === 200,
  );
  await roamingSwitch(app).click();
  await expect(roamingSwitch(app)).toContainText('Pending');
  await reply;
}

test('acceptance 4: roaming shows pending, then on; a refusal reverts it with an error', async ({
  app,
}) => {
  const { manager, companyId } = await importCompany();
  await app.signIn(manager, 'alinha://lines/line-3');
  await switchAndHold(app);
  await app.look('line-roaming-pending', { whole: true });
  await carrierDecides({ companyId });
  await expect(roamingSwitch(app)).toContainText('On: works outside Brazil');
  await expect(roamingSwitch(app)).toBeChecked();

  await app.openLink('alinha://lines/line-2');
  await expect(app.part('line-identity')).toContainText('Rafael');
  await control('failNext', { fault: 'refuse', reason: 'notInPlan' });
  await roamingSwitch(app).click();
  await expect(app.toast).toContainText(
    "The line's plan does not include this",
  );
  await expect(roamingSwitch(app)).not.toBeChecked();
  await app.look('line-roaming-refused');
});

test('a pending change shows after a relaunch and on a second phone; its refusal finds the manager elsewhere', async ({
  app,
  secondPhone,
}) => {
  const { manager, companyId } = await importCompany();
  const colleague = (await importCompany()).manager;
  await control('grant', { ...colleague, companyId });
  await app.signIn(manager, 'alinha://lines/line-3');
  await secondPhone.signIn(
    colleague,
    `alinha://lines/line-3?company=${companyId}`,
  );

  await switchAndHold(app);
  await expect(roamingSwitch(secondPhone)).toContainText('Pending');
  await app.page.clock.install();
  await app.relaunch('alinha://lines/line-3');
  await expect(roamingSwitch(app)).toContainText('Pending');
  await app.page.clock.fastForward('11:00');
  await expect(app.text('taking longer than usual')).toBeVisible();
  await expect(app.button(/Call support/)).toBeVisible();
  await app.look('line-taking-long');

  await app.back();
  await carrierDecides({ companyId, reason: 'overdueBill' });
  await expect(app.toast).toContainText('The company has an overdue bill');
  await expect(roamingSwitch(secondPhone)).toContainText('Off');
});

test('beyond 3: roaming goes off after its last day, though the carrier is down then', async ({
  app,
}) => {
  const { manager, companyId } = await importCompany();
  await app.page.clock.install();
  await app.signIn(manager);
  await app.button('Roaming on: 1').click();
  await expect(app.radio('Roaming on 1')).toBeChecked();
  await expect(app.radio('Roaming on 1')).toBeInViewport({ ratio: 0.9 });
  await app.look('lines-roaming');
  await app.radio('Roaming with no end 1').click();
  await app.part('line').filter({ hasText: 'no end date' }).click();
  await app.button(/Last day of roaming/).click();
  await app
    .radio(new RegExp(`, ${Number(saoPauloDay(Date.now()).slice(8))}\\s`))
    .click();
  await app.look('line-roaming-end');
  await app.button('Save').click();
  await expect(app.sheet).toHaveCount(0);
  await app.back();
  await expect(app.radio('Roaming with no end 0')).toBeVisible();

  await control('setDown', { down: true });
  await control('sweep', { aheadMs: DAY_MS });
  await app.tab('Home').click();
  await app.page.clock.fastForward(DAY_MS);
  await expect(
    app.text('Roaming is still on after its last day'),
  ).toBeVisible();
  await app.look('home-roaming-overdue');

  await control('setDown', { down: false });
  await control('sweep', { aheadMs: 2 * DAY_MS });
  await expect(app.button('Roaming on: 0')).toBeVisible();
  await expect(app.text('Roaming is still on')).toHaveCount(0);
  expect(
    (await control('list', { feedId: companyId, type: 'line' })).some(
      line => line.roamingEnabled,
    ),
  ).toBe(false);
});
