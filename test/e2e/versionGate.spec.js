import { mirrored } from '../support/mirrored.js';
import { control, db, expect, importCompany, test } from './fixtures.js';

async function setMinimum(minSupportedVersion) {
  await control('patch', {
    feedId: 'catalog',
    type: 'appConfig',
    id: 'app',
    fields: { minSupportedVersion },
  });
  await mirrored(
    db,
    'config/app',
    config => config.minSupportedVersion === minSupportedVersion,
  );
}

const expectOnlyTheGate = app =>
  expect(app.page.getByRole('button')).toHaveText(['Update']);

test.afterEach(async ({ app }) => {
  await setMinimum('1.0.0');
  await app.setAirplaneMode(false);
  await expect(app.button('Update')).toHaveCount(0);
});

test('acceptance 12: below the minimum version, launch shows only the Update gate', async ({
  app,
}) => {
  await setMinimum('99.0.0');
  await app.page.addInitScript(() => {
    window.open = url => (window.opened = url);
  });
  await app.launch('alinha://bills');
  await expectOnlyTheGate(app);
  await expect(app.page.getByRole('textbox')).toHaveCount(0);
  await app.look('update');
  await app.button('Update').click();
  expect(await app.page.evaluate(() => window.opened)).toBe(
    'https://store.example/android/alinha',
  );
});

test('the gate closes on an open app, holds offline, and a malformed value locks nobody out', async ({
  app,
}) => {
  await app.signIn((await importCompany()).manager);
  await expect(app.text('Nothing to pay')).toBeVisible();
  await setMinimum('99.0.0');
  await expectOnlyTheGate(app);

  await app.setAirplaneMode(true);
  await app.relaunch('alinha://lines');
  await expectOnlyTheGate(app);

  await setMinimum('latest');
  await app.setAirplaneMode(false);
  await expect(app.field('Number or name')).toBeVisible();
});
