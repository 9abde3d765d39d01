import { HOUR_MS } from '../../functions/domain/index.js';
import { expect, importCompany, test } from './fixtures.js';

async function signInToHome(app) {
  const company = await importCompany({ billCount: 1 });
  await app.signIn(company.manager);
  await expect(app.button('View bill')).toBeVisible();
  return company;
}

async function overwriteStored(app, pattern, value) {
  await app.relaunch();
  const keys = Object.keys(await app.stored()).filter(key => pattern.test(key));
  expect(keys).not.toEqual([]);
  await app.page.evaluate(entries => {
    const { storage } = window.services.device;
    const written = storage.setMany(entries);
    storage.setItem = storage.setMany = async () => {};
    return written;
  }, Object.fromEntries(keys.map(key => [key, value])));
}

test('saved data is read-only offline, and is deleted after 24 hours while the app stays open', async ({
  app,
}) => {
  await app.page.clock.install();
  await signInToHome(app);
  await app.button('View bill').click();
  await expect(app.part('charge').first()).toBeVisible();
  await app.setAirplaneMode(true);
  await app.relaunch();
  await app.button('View bill').click();
  await app.page.clock.fastForward(23 * HOUR_MS);

  await expect(app.text(/^Updated at/)).toBeVisible();
  await expect(app.part('charge').first()).toBeVisible();
  for (const name of ['Copy barcode', 'Download simple', 'Download detailed']) {
    await expect(app.button(name)).toBeDisabled();
  }
  await app.look('bill-offline');

  await app.page.clock.fastForward(HOUR_MS);
  await expect(app.text("You're offline")).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await app.stored()))
    .not.toContain('barcode');
  await app.look('offline-no-copy');
});

test('servers that never answer leave saved screens usable, and others fail with a retry', async ({
  app,
}) => {
  await app.page.clock.install();
  await signInToHome(app);
  await app.page.route(app.isServer, () => {});
  await app.relaunch();
  await expect(app.button('View bill')).toBeVisible();
  await expect(app.text(/^Updated at/)).toBeVisible();

  await app.tab('Lines').click();
  await expect(
    app.page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await app.look('loading');
  await app.page.clock.fastForward('00:21');
  await expect(app.text("We couldn't load this")).toBeVisible();
  await app.look('failed');
  await app.button('Try again').click();
  await expect(
    app.page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
});

test('a screen that throws shows a way back', async ({ app }) => {
  await signInToHome(app);
  await app.button('View bill').click();
  await expect(app.button('Copy barcode')).toBeVisible();
  await app.setAirplaneMode(true);
  await overwriteStored(app, /^copy:0:.*"bill"/, '{"payments": 7}');
  await app.launch();

  await app.button('View bill').click();
  await expect(app.text('This screen ran into a problem')).toBeVisible();
  await app.look('crash');
  await app.back();
  await expect(app.button('View bill')).toBeVisible();
});

test('a corrupt store never blocks launch', async ({ app }) => {
  const company = await signInToHome(app);
  await overwriteStored(app, /^copy:/, '{"cut off');
  await app.launch();
  await expect(app.button('View bill')).toBeVisible();

  await overwriteStored(app, /^/, '{"cut off');
  await app.signIn(company.manager);
  await expect(app.button('View bill')).toBeVisible();
});

test('a full store blocks neither launch nor an order', async ({ app }) => {
  await app.page.addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await signInToHome(app);
  await app.openLink('alinha://lines/line-3');
  await app.page.getByRole('switch').click();
  await expect(app.toast).toContainText('Roaming is on');
});
