import { control, expect, importCompany, test } from './fixtures.js';

async function buyAndLeave(app, { companyId }) {
  await control('failNext', { fault: 'hold' });
  await app.tab('Packages').click();
  await app.button('Buy Voz 100 minutos').click();
  await app.button('Confirm purchase').click();
  await expect(app.text('Purchase pending')).toBeVisible();
  await app.tab('Support').click();
  await control('releaseOrders', { companyId });
  await control('sweep');
}

test("a push and a pending purchase's outcome show as notices that open their screens", async ({
  app,
}) => {
  const company = await importCompany();
  await app.signIn(company.employee);
  await control('sendPush', {
    title: 'Alinha',
    body: 'New perks',
    link: 'alinha://benefits',
  });
  await app.button('Alinha: New perks').click();
  await expect(app.button('My redemptions')).toBeVisible();

  await buyAndLeave(app, company);
  await app.button('Package purchase: Voz 100 minutos is active.').click();
  await expect(app.text(/Your allowance is now 600\smin/)).toBeVisible();
});

test('refusing notices breaks nothing', async ({ app }) => {
  const company = await importCompany();
  await app.signIn(company.employee);
  await app.setPhone('noticesRefused', true);
  await buyAndLeave(app, company);
  await expect(app.toast).toContainText('Voz 100 minutos is active');
  await expect(app.button(/^Package purchase/)).toHaveCount(0);
});
