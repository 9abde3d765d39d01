import { formatPhone } from '../../functions/domain/index.js';
import { control, expect, importCompany, test } from './fixtures.js';

const NEW_ICCID = '8955 9932-7984 2733-244';

async function openLine(app, lineId) {
  const company = await importCompany();
  await app.signIn(company.manager, `alinha://lines/${lineId}`);
  const lines = await control('list', {
    feedId: company.companyId,
    type: 'line',
  });
  return { ...company, line: lines.find(line => line.id === lineId) };
}

test('acceptance 5: a cancelled line has its roaming and suspend controls disabled', async ({
  app,
}) => {
  await openLine(app, 'line-5');
  await expect(app.page.getByRole('switch')).toBeDisabled();
  for (const name of ['Suspend line', 'Rename', 'Swap SIM']) {
    await expect(app.button(name)).toBeDisabled();
  }
  await app.look('line-cancelled', { whole: true });
});

test('acceptance 6: a SIM swap to "1234" is rejected with a format error', async ({
  app,
}) => {
  const { companyId, line } = await openLine(app, 'line-3');
  await app.button('Swap SIM').click();
  await app.field('New ICCID').fill('1234');
  await app.field('Reason').fill('Stolen');
  await app.button('Request SIM swap').click();
  await expect(app.text('Wrong format')).toBeVisible();
  await app.look('sim-swap');

  await app.field('New ICCID').fill('89559920365006630069');
  await expect(app.text('The check digit does not match')).toBeVisible();
  await app.field('New ICCID').fill(line.iccid);
  await expect(app.text("That is the line's present SIM")).toBeVisible();
  await app.back();
  await app.button('Discard').click();
  await expect(app.button('Swap SIM')).toBeEnabled();
  expect(await control('orders', { companyId })).toEqual([]);
});

test('a SIM swap shows as requested, then rejected or done', async ({
  app,
}) => {
  const { companyId } = await openLine(app, 'line-3');
  for (const status of ['rejected', 'done']) {
    await app.button('Swap SIM').click();
    await app.field('New ICCID').fill(NEW_ICCID);
    await app.field('Reason').fill('Stolen');
    await app.button('Request SIM swap').click();
    await expect(
      app.text('Swap to the SIM ending 3244 requested'),
    ).toBeVisible();
    await expect(app.button('Swap SIM')).toBeDisabled();

    await control('finishSimSwaps', { companyId, status });
    await expect(
      app.text(`Swap to the SIM ending 3244 ${status}`),
    ).toBeVisible();
  }
  await expect(app.part('line-identity')).toContainText('SIM ending 3244');
  await expect(app.part('change').filter({ hasText: 'Rejected' })).toHaveCount(
    1,
  );
  await expect(app.part('change').filter({ hasText: 'Done' })).toHaveCount(1);
});

test('suspending and reactivating each ask first, and Home follows', async ({
  app,
}) => {
  const { line } = await openLine(app, 'line-3');
  await app.button('Suspend line').click();
  await expect(app.sheet).toContainText(formatPhone(line.msisdn));
  await expect(app.sheet).toContainText('Calls, messages and data stop');
  await app.look('line-confirm-suspend');
  await app.sheet.getByRole('button', { name: 'Suspend line' }).click();
  await expect(app.part('line-identity')).toContainText('Suspended');
  await expect(app.page.getByRole('switch')).toBeDisabled();
  await expect(app.text(/^Marina Duarte · /)).toBeVisible();
  await app.look('line-suspended', { whole: true });

  await app.back();
  await app.button('Suspended lines: 2').click();
  await expect(app.part('line')).toHaveCount(2);
  await app.part('line').filter({ hasText: 'João' }).click();
  await app.button('Reactivate line').click();
  await app.sheet.getByRole('button', { name: 'Reactivate line' }).click();
  await expect(app.part('line-identity')).toContainText('Active');
});

test('a label of up to 40 characters is saved, and shows in the list', async ({
  app,
}) => {
  const label = 'Coordenação de Manutenção São Bernardo 2';
  await openLine(app, 'line-3');
  await app.button('Rename').click();
  await app.field('Holder label').fill(`${label}x`);
  await app.button('Save').click();
  await expect(app.text('Use at most 40 characters')).toBeVisible();
  await app.look('line-rename');
  await app.back();
  await expect(app.sheet).toContainText('Discard what you typed?');
  await app.look('form-exit');
  await app.button('Keep editing').click();

  await app.field('Holder label').fill(`  ${label} `);
  await app.button('Save').click();
  await expect(app.button('Rename')).toBeVisible();
  await app.back();
  await app.tab('Lines').click();
  await expect(app.text(label)).toBeVisible();
  await expect(app.text('Fixed services coming soon')).toBeVisible();
  await app.look('lines');
});

test('search finds a line however its number or name is typed, offline too', async ({
  app,
}) => {
  const company = await importCompany({ lineCount: 300, usageDays: 0 });
  const { msisdn } = (
    await control('list', { feedId: company.companyId, type: 'line' })
  )[2];
  await app.signIn(company.manager, 'alinha://lines');
  await expect(app.radio('All 300')).toBeChecked();
  await app.setAirplaneMode(true);
  await app.relaunch('alinha://lines');

  for (const query of [
    formatPhone(msisdn),
    `+55 ${formatPhone(msisdn)}`,
    msisdn.slice(-6),
    'JOAO conceicao',
  ]) {
    await app.field('Number or name').fill(query);
    await expect(app.part('line')).toHaveText([/João Conceição/]);
    await expect(app.radio('Active 1')).toBeVisible();
  }
  await app.field('Number or name').fill('nobody');
  await expect(app.text('No lines found')).toBeVisible();
  await app.look('lines-offline-none-found');
});

test('going back keeps the search and the scroll position', async ({ app }) => {
  await app.signIn(
    (
      await importCompany({ lineCount: 300, usageDays: 0 })
    ).manager,
    'alinha://lines',
  );
  await app.field('Number or name').fill('a');
  await app.part('line').first().hover();
  await app.page.mouse.wheel(0, 5000);
  await expect(app.text('Ana Souza')).not.toBeInViewport();
  await expect(async () => {
    await app.page.mouse.wheel(0, 20);
    await app.page.mouse.click(150, 450);
    await expect(app.button('Back')).toBeVisible({ timeout: 2000 });
  }).toPass();
  const [number] = (await app.part('line-identity').textContent()).match(
    /\(\d\d\) [\d-]+/,
  );

  await app.back();
  await expect(app.field('Number or name')).toHaveValue('a');
  await expect(app.text(number)).toBeInViewport();
});
