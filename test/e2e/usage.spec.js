import { expect, importCompany, test } from './fixtures.js';

const chart = app => app.page.getByRole('img', { name: /a day on average/ });

test('the overview shows the daily total and the top 10, each opening its line', async ({
  app,
}) => {
  await app.signIn((await importCompany({ lineCount: 40 })).manager);
  await app.button('Usage').click();
  await expect(chart(app)).toBeVisible();
  await expect(app.part('top-line')).toHaveCount(10);
  await app.look('usage-overview', { whole: true });

  const [number] = (await app.part('top-line').first().textContent()).match(
    /\(\d\d\) [\d-]+/,
  );
  await app.part('top-line').first().click();
  await expect(app.part('line-identity')).toContainText(number);
  await app.button(/Day by day/).click();
  await expect(chart(app)).toHaveCount(2);
  await app.look('usage-line', { whole: true });
});

test('the charts cope with a single day and with no usage', async ({ app }) => {
  await app.signIn(
    (
      await importCompany({ daysIntoCycle: 0 })
    ).manager,
    'alinha://usage',
  );
  await expect(chart(app)).toBeVisible();
  await app.look('usage-one-day');

  await app.openLink('alinha://usage/line-4');
  await expect(app.text('No usage in this cycle yet')).toHaveCount(2);
  await app.look('usage-none');
});

test('beyond 4: both roles see when the data runs out, and Packages marks the cheapest cover', async ({
  app,
  secondPhone,
}) => {
  const { employee, manager } = await importCompany();
  await app.signIn(employee);
  const forecast = await app
    .text(/At this pace, the data runs out on/)
    .textContent();
  await app.button('Buy package').click();
  await expect(
    app.part('offer').filter({ hasText: 'Cheapest to last until the reset' }),
  ).toHaveText([/Internet [15] GB/]);
  await app.look('packages', { whole: true });

  await secondPhone.signIn(manager, 'alinha://lines/line-1');
  await expect(secondPhone.text(forecast)).toBeVisible();
  await secondPhone.look('line', { whole: true });
});
