import moment from 'moment';
import { isAllowedVisitDate } from '../../functions/domain/index.js';
import {
  control,
  expect,
  importCompany,
  loseReplyOf,
  test,
} from './fixtures.js';

const ticketsAtCarrier = ({ companyId }) =>
  control('list', { feedId: companyId, type: 'ticket' });

async function startEmployeeTicket(app) {
  const company = await importCompany({ ticketCount: 2 });
  await app.signIn(company.employee, 'alinha://new-ticket');
  await app.radio('No signal').click();
  await app.field('Description').fill('Sem sinal desde ontem à noite 📵');
  return company;
}

test('acceptance 9: 5 characters are blocked; 20 give a protocol number and an open ticket', async ({
  app,
}) => {
  await app.signIn((await importCompany()).manager);
  await app.tab('Support').click();
  await expect(app.text('No tickets yet')).toBeVisible();
  await app.look('tickets-empty');
  await app.button('New ticket').click();
  await expect(app.text('Fixed services coming soon')).toBeVisible();
  await expect(app.radio('Fixed phone')).toHaveCount(0);
  await app.button('Line: Choose a line').click();
  await app.field('Number or name').fill('joao');
  await expect(app.part('line')).toHaveCount(1);
  await app.look('ticket-pick-line');
  await app.part('line').click();
  await app.radio('Calls').click();

  await app.field('Description').fill('12345');
  await app.button('Submit ticket').click();
  await expect(app.text('at least 10 characters')).toBeVisible();
  await app.look('ticket-form-error', { whole: true });

  await app.field('Description').fill('Calls drop at once!!');
  await app.button('Submit ticket').click();
  await app.button('Copy number').click();
  const protocol = await app.clipboard();
  expect(protocol).toMatch(/^\d{16}$/);
  await app.look('ticket-opened');
  await app.back();
  await expect(app.part('ticket')).toContainText(
    new RegExp(`Open.*${protocol}`),
  );
  await app.tab('Home').click();
  await expect(app.button('Open tickets: 1')).toBeVisible();
});

test('acceptance 10: a scheduled visit appears in the open Visits tab with its date and period', async ({
  app,
}) => {
  const company = await importCompany({ hasFixedServices: true });
  const { companyId } = company;
  await app.signIn(company.manager, 'alinha://support');
  await app.button('New ticket').click();
  await app.radio('Fixed internet').click();
  await app.button('Service: Choose a service').click();
  await app.look('ticket-pick-service');
  await app.field('Number or name').fill('GALPAO');
  await app.part('service').click();
  await app.radio('No connection').click();
  await app
    .field('Description')
    .fill('The warehouse has been offline since noon.');
  await app.button(/Preferred visit date/).click();
  const openDays = app.sheet.getByRole('radio', { disabled: false });
  await app.look('ticket-pick-date');
  if ((await openDays.count()) === 0) {
    await app.button('Next month').click();
  }
  await openDays.first().click();
  await app.look('ticket-form-fixed', { whole: true });
  await app.button('Submit ticket').click();
  await expect(app.toast).toContainText('The carrier has received');
  const [ticket] = await ticketsAtCarrier(company);
  expect(isAllowedVisitDate(ticket.preferredDate, ticket.createdAt)).toBe(true);

  await app.back();
  await app.tab('Visits').click();
  await expect(app.text('No visits yet')).toBeVisible();
  await app.look('visits-empty');
  await control('moveTicket', {
    companyId,
    status: 'visit_scheduled',
    date: '2040-03-14',
    period: 'afternoon',
  });
  await expect(app.part('visit')).toContainText(
    /14\sMar\s2040.*Afternoon.*Scheduled.*Guarulhos/,
  );

  await control('moveTicket', {
    companyId,
    status: 'visit_scheduled',
    date: '2040-03-15',
    note: 'Remarcada pelo técnico.',
  });
  await expect(app.part('visit')).toContainText('Rescheduled');
  await app.part('visit').click();
  await expect(app.part('timeline')).toContainText(
    /Open.*Visit scheduled.*Remarcada pelo técnico/,
  );
  await expect(app.part('visit')).toContainText(
    /15\sMar\s2040.*Morning.*Rescheduled from 14\sMar/,
  );
  await app.look('ticket', { whole: true });
  await control('patch', {
    feedId: companyId,
    type: 'visit',
    id: ticket.id,
    fields: { status: 'missed' },
  });
  await expect(app.part('visit')).toContainText('Missed');
});

test('tickets are paged, filtered, found by protocol number, and readable offline', async ({
  app,
}) => {
  const company = await importCompany({
    ticketCount: 90,
    hasFixedServices: true,
  });
  const [oldest] = await ticketsAtCarrier(company);
  await app.signIn(company.manager, 'alinha://support');
  await expect(app.part('ticket').first()).toContainText('Visit scheduled');
  await app.look('tickets');

  await app
    .field('Protocol number')
    .fill(` ${oldest.protocol.replace(/(.{8})/, '$1-')} `);
  await expect(app.part('ticket')).toHaveText([new RegExp(oldest.protocol)]);
  await app.button('Clear search').click();
  await app.page.mouse.move(150, 450);
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.text(oldest.protocol)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await app.radio('Closed').click();
  await expect(app.part('ticket').first()).toContainText('Resolved');
  await expect(
    app.part('ticket').filter({ hasNotText: 'Resolved' }),
  ).toHaveCount(0);

  await app.setAirplaneMode(true);
  await app.relaunch('alinha://support');
  await expect(app.part('ticket').first()).toBeVisible();
  await expect(app.button('New ticket')).toBeDisabled();
  await app.tab('Visits').click();
  const upcoming = (
    await control('list', { feedId: company.companyId, type: 'visit' })
  ).at(-1);
  await expect(app.part('visit').first()).toContainText(
    moment(upcoming.date).format('D MMM YYYY'),
  );
  await app.look('visits-offline');
});

test('with the carrier down a ticket still gets its number, and says that it is not delivered', async ({
  app,
}) => {
  const company = await startEmployeeTicket(app);
  await app.openLink('alinha://support');
  await expect(app.text('No tickets yet')).toBeVisible();
  await app.button('New ticket').click();
  await control('setDown', { down: true });
  await app.button('Submit ticket').click();
  await app.button('View ticket').click();
  await expect(
    app.text('The carrier has not received this ticket yet'),
  ).toBeVisible();
  await app.look('ticket-not-delivered');

  await control('setDown', { down: false });
  await control('sweep');
  await expect(app.text('has not received')).toHaveCount(0);
  expect(await ticketsAtCarrier(company)).toHaveLength(3);

  await app.openLink('alinha://new-ticket');
  await expect(
    app.text('This service already has an open ticket'),
  ).toBeVisible();
  await expect(app.field('Description')).toHaveValue('');
  await expect(app.text('Fixed services coming soon')).toBeVisible();
  await app.look('ticket-form-already-open', { whole: true });
});

test('a ticket that the carrier refuses shows as cancelled, with the reason', async ({
  app,
}) => {
  await startEmployeeTicket(app);
  await control('failNext', { fault: 'refuse', reason: 'serviceUnknown' });
  await app.button('Submit ticket').click();
  await expect(app.toast).toContainText('The company no longer has');
  await app.button('View ticket').click();
  await expect(
    app.text(/did not accept this ticket\. The company no longer has/),
  ).toBeVisible();
  await expect(app.part('timeline')).toContainText('Cancelled');
  await app.look('ticket-refused');
});

test('the draft outlives a failed submit and a relaunch; a lost reply and a double tap open one ticket', async ({
  app,
}) => {
  const company = await startEmployeeTicket(app);
  await app.page.route('**/placeOrder', route => route.abort(), { times: 1 });
  await app.button('Submit ticket').click();
  await expect(app.toast).toContainText('did not reach us');

  await app.relaunch('alinha://new-ticket');
  await expect(app.field('Description')).toHaveValue(/Sem sinal desde ontem/);
  await loseReplyOf(app, 'placeOrder');
  await app
    .button('Submit ticket')
    .evaluate(button => [button.click(), button.click()]);
  await expect(app.heading('Ticket opened')).toBeVisible();
  await expect(app.toast).toContainText('The carrier has received');
  expect(await control('orders', company)).toHaveLength(1);
});

test('"Report a problem" fills in the line, and asks before it replaces a draft', async ({
  app,
}) => {
  await app.signIn((await importCompany()).manager, 'alinha://new-ticket');
  await app.field('Description').fill('Half a thought');
  await app.back();
  await app.openLink('alinha://lines/line-3');
  await app.button('Report a problem').click();
  await expect(app.sheet).toContainText('You have an unsent ticket');
  await app.look('ticket-draft-waiting');
  await app.button('Discard and start this one').click();
  await expect(app.button(/^Line: .*João Conceição/)).toBeVisible();
  await expect(app.field('Description')).toHaveValue('');
});
