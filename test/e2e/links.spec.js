import { control, expect, importCompany, test } from './fixtures.js';

test('acceptance 8: an employee has no Bills or other lines, and links to them land on Home', async ({
  app,
}) => {
  const { employee, companyId } = await importCompany({ billCount: 1 });
  await app.signIn(employee, 'alinha://bills');
  await expect(app.button('Buy package')).toBeVisible();
  await expect(app.page.getByRole('tab')).toHaveText([
    /Home/,
    /Packages/,
    /Support/,
    /Benefits/,
    /Assistant/,
  ]);
  await expect(app.page.getByRole('switch')).toHaveCount(0);

  for (const path of [
    'bills',
    'lines',
    'lines/line-2',
    `usage/line-2?company=${companyId}`,
    'nonsense/../x',
  ]) {
    await app.tab('Packages').click();
    await app.openLink(`alinha://${path}`);
    await expect(app.tab('Home')).toHaveAttribute('aria-selected', 'true');
  }
});

test("a manager's link switches to the right company, and lands on Home for anyone else's", async ({
  app,
}) => {
  const [first, second, foreign] = await Promise.all(
    ['First', 'Second', 'Foreign'].map(name => importCompany({ name })),
  );
  await control('grant', { ...first.manager, companyId: second.companyId });
  await app.signIn(first.manager, `alinha://lines?company=${first.companyId}`);
  await expect(app.button('Lines First')).toBeVisible();

  await app.openLink(`alinha://bills?company=${second.companyId}`);
  await expect(app.button('Bills Second')).toBeVisible();
  await app.openLink(`alinha://bills?company=${foreign.companyId}`);
  await expect(app.button('Hello, Marina Second')).toBeVisible();

  await app.openLink('alinha://lines/no-such-line');
  await expect(app.heading('Not found')).toBeVisible();
  await app.look('not-found');
});
