import { control, expect, importCompany, test } from './fixtures.js';

// Tall, so that lists draw all their rows.
test.use({ viewport: { width: 360, height: 5000 } });

async function signInWithLargeText(app, login) {
  await app.signIn(login, 'alinha://more');
  await app.radio('Português').click();
  await app.setPhone('largeText', true);
  await app.relaunch();
}

test('with large text, no price or offer is split', async ({ app }) => {
  await signInWithLargeText(app, (await importCompany()).employee);
  await app.tab('Pacotes').click();
  await expect(app.text('Internet 1 GB')).toHaveCSS('font-size', '28px');
  await expect(app.tab('Pacotes').getByText('Pacotes')).toBeInViewport({
    ratio: 1,
  });
  await app.expectWholeWords();

  await app.tab('Benefícios').click();
  await expect(app.part('benefit').first()).toBeVisible();
  await app.expectWholeWords();
});

test("with large text, Home's figures, a bill's charges and a line's switch stay whole", async ({
  app,
}) => {
  const { manager, companyId } = await importCompany({ billCount: 2 });
  const [, bill] = await control('list', { feedId: companyId, type: 'bill' });
  await signInWithLargeText(app, manager);
  await expect(app.button('Ver fatura')).toBeVisible();
  await app.expectWholeWords();
  await app.button('Com roaming: 1').click();
  await expect(app.radio('Com roaming 1')).toBeInViewport({ ratio: 0.9 });

  for (const [path, testId] of [
    [`bills/${bill.id}`, 'charge'],
    ['lines/line-1', 'line-identity'],
    ['usage', 'top-line'],
  ]) {
    await app.openLink(`alinha://${path}`);
    await expect(app.part(testId).first()).toBeVisible();
    await app.expectWholeWords();
  }
});
