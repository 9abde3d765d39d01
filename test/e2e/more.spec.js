import { readRows } from '../../functions/firestore/documents.js';
import { db, expect, importCompany, test } from './fixtures.js';

test('feedback needs a rating, keeps its text through a failure, and is stored', async ({
  app,
}) => {
  const { employee } = await importCompany();
  const comment = '🙂'.repeat(500);
  await app.signIn(employee);
  await app.button('More').click();
  await expect(app.text(/^Alinha \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(
    app.page.getByRole('link', { name: 'Privacy policy' }),
  ).toBeVisible();
  await app.button('Feedback').click();
  await app.button('Send').click();
  await expect(app.text('Choose from 1 to 5 stars')).toBeVisible();
  await app.radio('4 stars').click();
  await app.look('feedback');

  await app.field('Comment (optional)').fill(comment);
  await app.page.route('**/documents:commit*', route => route.abort(), {
    times: 1,
  });
  await app.button('Send').click();
  await expect(app.text('We got no answer')).toBeVisible();
  await app.button('Send').click();
  await expect(app.toast).toContainText('Thank you');

  expect(
    await readRows(
      db.collection('feedback').where('userId', '==', employee.subject),
    ),
  ).toMatchObject([{ rating: 4, comment }]);
});

test.describe('on a Brazilian phone', () => {
  test.use({ locale: 'pt-BR' });

  test('the app is in Portuguese, plurals too, without what Hermes lacks', async ({
    app,
  }) => {
    const { employee } = await importCompany();
    await app.page.addInitScript(() => {
      delete Intl.PluralRules;
      delete Intl.RelativeTimeFormat;
    });
    await app.launch('alinha://more');
    await app.field('CNPJ ou telefone').fill(employee.identifier);
    await app.field('Senha').fill(employee.password);
    await app.button('Entrar').click();
    await app.button('Avaliar o app').click();
    await expect(app.radio('1 estrela')).toBeVisible();
    await expect(app.radio('2 estrelas')).toBeVisible();
  });
});
