import { formatMoney } from '../../functions/domain/index.js';
import { control, expect, importCompany, test } from './fixtures.js';

test("a suggested question is answered from the manager's own bills, with a link", async ({
  app,
}) => {
  const company = await importCompany({ billCount: 1 });
  const [bill] = await control('list', {
    feedId: company.companyId,
    type: 'bill',
  });
  await app.signIn(company.manager);
  await app.button('Assistant').click();
  await expect(app.text('How can I help?')).toBeVisible();
  await app.look('assistant-empty');

  await app.button('When is my next bill due?').click();
  await expect(app.part('assistant-message')).toContainText(
    formatMoney(bill.amountCents),
  );
  await app.look('assistant');
  await app.button('See the bill').click();
  await expect(app.button('Copy barcode')).toBeVisible();
});

test('when the model fails, "Open ticket" carries the question into the form', async ({
  app,
}) => {
  await app.signIn((await importCompany()).employee, 'alinha://assistant');
  await app.field('Ask a question').fill('x'.repeat(501));
  await app.button('Send').click();
  await expect(app.text('within 500 characters')).toBeVisible();

  await control('nextModelReply', { status: 500 });
  await app.field('Ask a question').fill('Why is there no signal at home?');
  await app.button('Send').click();
  await expect(app.part('assistant-message')).toContainText(
    "I can't answer right now",
  );
  await expect(app.field('Ask a question')).toHaveValue('');
  await app.look('assistant-fallback');
  await app.button('Open ticket').click();
  await expect(app.field('Description')).toHaveValue(
    'Why is there no signal at home?',
  );
});
