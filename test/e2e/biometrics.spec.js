import { expect, importCompany, test } from './fixtures.js';

async function signInWithBiometrics(app) {
  const company = await importCompany();
  await app.launch();
  await app.setPhone('sensor', true);
  await app.submitSignIn(company.manager);
  await expect(app.button('Turn on')).toBeVisible();
  await app.look('biometrics-offer');
  await app.button('Turn on').click();
  await app.button('Touch the sensor').click();
  await expect(app.sheet).toHaveCount(0);
  await expect(app.text('Nothing to pay')).toBeVisible();
  await app.relaunch();
  return company;
}

test('with biometric unlock on, a launch shows no data until the prompt succeeds', async ({
  app,
  secondPhone,
}) => {
  const company = await signInWithBiometrics(app);
  await expect(app.sheet).toContainText('Unlock Alinha');
  await expect(app.page.getByText(/Horizonte|Marina/)).toHaveCount(0);
  await app.button('Touch the sensor').click();
  await expect(app.text('Nothing to pay')).toBeVisible();

  await secondPhone.signIn(company.manager);
  await secondPhone.relaunch();
  await expect(secondPhone.text('Nothing to pay')).toBeVisible();

  await app.tab('More').click();
  await app.page
    .getByRole('switch', { name: 'Biometric unlock', checked: true })
    .click();
  await expect(app.page.getByRole('switch')).not.toBeChecked();
  await app.relaunch();
  await expect(app.text('Nothing to pay')).toBeVisible();
  await expect(app.sheet).toHaveCount(0);
});

test("cancelling the prompt leaves the password, and another person's finds nothing of the first", async ({
  app,
}) => {
  const { companyId } = await signInWithBiometrics(app);
  await app.button('Cancel').click();
  await expect(app.button('Unlock with biometrics')).toBeVisible();
  await app.look('locked');

  await app.submitSignIn((await importCompany()).employee);
  await app.button('Not now').click();
  await app.relaunch();
  await expect(app.button('Buy package')).toBeVisible();
  expect(JSON.stringify(await app.stored())).not.toContain(companyId);
});
