import { control, expect, importCompany, test } from './fixtures.js';

test('an employee redeems a pet perk; a failure shows no code and can be retried', async ({
  app,
}) => {
  await app.signIn((await importCompany()).employee);
  await app.tab('Benefits').click();
  await expect(app.part('benefit')).toHaveCount(5);
  await expect(app.text(/festival|coworking/)).toHaveCount(0);
  await app.look('benefits', { whole: true });

  await app.button(/banho e tosa/).click();
  await control('failNext', { operation: 'redeem', fault: 'drop' });
  await app.button('Redeem').click();
  await expect(app.text('The carrier is not answering')).toBeVisible();
  await expect(app.part('code')).toHaveCount(0);
  await app.look('benefit-failed');

  await app.button('Redeem').click();
  await app.button('Copy code').click();
  const code = await app.clipboard();
  await expect(app.part('code')).toHaveText(code);
  await expect(app.text(/^Valid until/)).toBeVisible();
  await expect(app.button('Redeem')).toHaveCount(0);
  await app.look('benefit-redeemed');

  await app.back();
  await app.button('My redemptions').click();
  await expect(app.part('code')).toHaveText(code);
  await app.look('redemptions');
});

test('a manager sees the offers for managers and for everyone', async ({
  app,
}) => {
  await app.signIn((await importCompany()).manager);
  await app.button('Benefits').click();
  await expect(app.part('benefit')).toHaveCount(4);
  await expect(app.text('Employees')).toHaveCount(0);
  await app.button('My redemptions').click();
  await expect(app.text('No redemptions yet')).toBeVisible();
  await app.look('redemptions-empty');
});
