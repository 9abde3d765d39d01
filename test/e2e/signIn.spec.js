import {
  formatCnpj,
  formatPhone,
  isoTime,
  SIGN_IN_LASTS_MS,
} from '../../functions/domain/index.js';
import { addCompany } from '../support/wire.js';
import { control, expect, importCompany, test } from './fixtures.js';

const storedText = async app =>
  JSON.stringify([
    await app.stored(),
    await app.page.evaluate(() => ({ ...localStorage })),
  ]);
const expectNothingOf = (app, { companyId }) =>
  expect.poll(() => storedText(app)).not.toContain(companyId);

async function signInWithABill(app) {
  const company = await importCompany({ billCount: 1 });
  await app.signIn(company.manager);
  await app.button('View bill').click();
  await expect(app.button('Copy barcode')).toBeVisible();
  await expect.poll(() => storedText(app)).toContain('barcode');
  return company;
}

test('the form names each fault, keeps what was typed, and can show the password', async ({
  app,
}) => {
  const { cnpj, manager } = await importCompany();
  await app.launch();
  await expect(
    app.page.getByRole('link', { name: 'First access or forgot password?' }),
  ).toBeVisible();
  await app.look('sign-in');
  await app.submitSignIn({ identifier: '99.123.456/8701-95', password: '' });
  await expect(app.text('That CNPJ is not valid')).toBeVisible();
  await expect(app.text('Enter your password')).toBeVisible();
  await app.look('sign-in-errors');

  await app.submitSignIn({
    identifier: ` ${formatCnpj(cnpj)}\u00a0`,
    password: 'wrong',
  });
  await expect(app.text('The account or the password is wrong')).toBeVisible();
  await expect(app.field('Password')).toHaveAttribute('type', 'password');
  await app.button('Show what I typed').click();
  await expect(app.field('Password')).not.toHaveAttribute('type', 'password');

  await app.field('Password').fill(manager.password);
  await app.field('Password').press('Enter');
  await expect(app.button('Active lines: 4')).toBeVisible();
});

test('until the first import ends, no screen claims to be empty, and a long wait offers support', async ({
  app,
}) => {
  const company = await addCompany({ billCount: 1 });
  await control('setDown', { down: true, only: 'readCharges' });
  await app.page.clock.install();
  await app.signIn(company.manager, 'alinha://bills');
  await expect(
    app.text("We are bringing in your company's data"),
  ).toBeVisible();
  await expect(app.text('No bills yet')).toHaveCount(0);
  await expect(app.button(/Call support/)).toHaveCount(0);
  await app.look('importing');

  await app.page.clock.fastForward('11:00');
  await expect(app.button(/Call support/)).toBeVisible();
  await app.look('importing-slowly');

  // The emulator does not retry a failed trigger, so a new change has to prompt the next try.
  await control('clearFaults');
  await control('addUsage', { companyId: company.companyId, lineId: 'line-1' });
  await expect(app.part('bill')).toBeVisible();
});

test('a person with several memberships picks one, which is remembered and can be switched', async ({
  app,
}) => {
  const first = await importCompany();
  const second = await importCompany({
    name: 'Ipê Estúdio Criativo de Comunicação Ltda.',
    billCount: 1,
  });
  for (const { companyId } of [first, second]) {
    await control('grant', {
      subject: first.employee.subject,
      role: 'manager',
      companyId,
    });
  }
  await app.signIn({
    ...first.employee,
    identifier: formatPhone(first.employee.phone),
  });
  await expect(
    app.text(`CNPJ ${second.cnpj.slice(0, 2)}.•••.•••/0001-••`).first(),
  ).toBeVisible();
  await app.look('picker');
  await app.button(/^Ipê/).click();
  await expect(app.button('View bill')).toBeVisible();

  await app.relaunch();
  await app.tab('Bills').click();
  await expect(app.part('bill')).toHaveCount(1);
  await app.button(/Ipê Estúdio/).click();
  await app.button(/^Horizonte/).click();
  await app.tab('Bills').click();
  await expect(app.text('No bills yet')).toBeVisible();

  await app.tab('More').click();
  await app.look('more', { whole: true });
  await app.button('Switch role or company').click();
  await app.button(/Employee/).click();
  await expect(app.button('Buy package')).toBeVisible();
});

test('a removed manager loses the company and its saved data at once, and gets it back when added again', async ({
  app,
}) => {
  const company = await signInWithABill(app);
  await control('revoke', company.manager);
  await expect(app.text('No company linked to this account')).toBeVisible();
  await expect(app.button(/Call support/)).toBeVisible();
  await expect.poll(() => storedText(app)).not.toContain('barcode');
  await app.look('unlinked');

  await control('grant', company.manager);
  await expect(app.button('View bill')).toBeVisible();
});

test('signing out leaves nothing of the user, even when a download arrives late', async ({
  app,
}) => {
  const company = await signInWithABill(app);
  const download = new Promise(resolve =>
    app.page.route('**/billPdf?*', resolve, { times: 1 }),
  );
  await app.button('Download simple').click();
  await app.openLink('alinha://new-ticket');
  await app.field('Description').fill('A private draft');
  await app.openLink('alinha://more');
  await app.radio('Português').click();
  await app.button('Sair').click();
  await expect(app.button('Entrar')).toBeVisible();

  const arrival = app.page.evaluate(
    () =>
      new Promise(resolve => {
        URL.revokeObjectURL = resolve;
      }),
  );
  await (await download).continue();
  await arrival;
  expect(
    await app.page.evaluate(() => window.services.device.files.paths()),
  ).toEqual([]);
  await expect(app.sheet).toHaveCount(0);
  await expectNothingOf(app, company);
  await app.relaunch();
  await expect(app.button('Entrar')).toBeVisible();
});

test('a password change ends the sign-in and wipes the saved data', async ({
  app,
}) => {
  const company = await signInWithABill(app);
  await control('changePassword', {
    ...company.manager,
    password: 'new',
    validAfter: isoTime(Date.now() + 1000),
  });
  await expect(app.text('Your session has ended')).toBeVisible();
  await expectNothingOf(app, company);
  await app.look('sign-in-expired');
});

test('a sign-in lapses after 30 days, offline too', async ({ app }) => {
  await app.page.clock.install();
  const company = await signInWithABill(app);
  await app.setAirplaneMode(true);
  await app.page.clock.fastForward(SIGN_IN_LASTS_MS / 2);
  await expect(app.text("You're offline")).toBeVisible();
  await app.page.clock.fastForward(SIGN_IN_LASTS_MS / 2);
  await expect(app.text('Your session has ended')).toBeVisible();
  await expect(app.button('Sign in')).toBeDisabled();
  await expectNothingOf(app, company);
});
