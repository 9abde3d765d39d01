import {
  HOUR_MS,
  MINUTE_MS,
  POLL_EVERY_MS,
  RATES,
} from '../../functions/domain/index.js';
import { ticketFor } from '../support/orderInputs.js';
import { NO_DIFFERENCES, reconcile } from '../support/reconcile.js';
import { sceneForEachTest } from '../support/scene.js';

const scene = sceneForEachTest();
const MOBILE = { ...ticketFor('line-1'), category: 'calls' };
const FIXED = {
  ...MOBILE,
  serviceType: 'fixed_internet',
  serviceRef: 'fibra-matriz',
  category: 'slow',
};

test('200 tickets opened together get 200 protocol numbers; the next is over the limit', async () => {
  const { manager, companyId, doc } = await scene.addCompany();
  const orders = await Promise.all(
    Array.from({ length: RATES.ticket.limit }, () =>
      manager.order('ticket', MOBILE),
    ),
  );
  expect(new Set(orders.map(order => order.params.protocol)).size).toBe(200);
  expect(await doc('summary', 'home')).toMatchObject({ openTickets: 200 });
  expect(await reconcile(scene, companyId)).toEqual(NO_DIFFERENCES);
  await expect(manager.order('ticket', MOBILE)).rejects.toMatchObject({
    code: 'tooManyRequests',
    values: { minutes: 60 },
  });
});

test('a ticket opened while the carrier is down arrives there once when it returns', async () => {
  const { employee, companyId, rows } = await scene.addCompany();
  scene.carrier.setDown({ down: true });
  const { params } = await employee.order('ticket', MOBILE);
  await scene.sweepAfter(HOUR_MS);
  expect(await rows('tickets')).toMatchObject([
    { protocol: params.protocol, status: 'open', delivery: 'pending' },
  ]);

  scene.carrier.clearFaults();
  scene.carrier.failNext({ fault: 'drop' });
  await scene.sweepAfter(2 * MINUTE_MS);
  await scene.sweepAfter(2 * MINUTE_MS);
  expect(
    scene.world.history(companyId).filter(record => record.type === 'ticket'),
  ).toHaveLength(1);
  expect(await reconcile(scene, companyId)).toEqual(NO_DIFFERENCES);
});

test('status changes that arrive out of order give the right timeline', async () => {
  const { manager, companyId, doc, sync } = await scene.addCompany({
    hasFixedServices: true,
  });
  const { id } = await manager.order('ticket', FIXED);
  const feed = scene.world.history(companyId);
  const start = feed.length;
  for (const status of ['in_progress', 'visit_scheduled', 'resolved']) {
    scene.clock.advance(POLL_EVERY_MS);
    scene.carrier.moveTicket({ companyId, status });
  }
  feed.at(-1).data.history.reverse();
  feed.push(...feed.splice(start).reverse());
  await sync();

  expect((await doc('tickets', id)).history.map(entry => entry.status)).toEqual(
    ['open', 'in_progress', 'visit_scheduled', 'resolved'],
  );
  expect(await doc('visits', id)).toMatchObject({ status: 'done' });
  expect(await reconcile(scene, companyId)).toEqual(NO_DIFFERENCES);
});

test('the server checks every rule of the form again', async () => {
  const company = await scene.addCompany({
    hasFixedServices: true,
    billCount: 1,
  });
  const refusals = [
    [
      'manager',
      { ...MOBILE, description: '  123456789   ' },
      'descriptionTooShort',
    ],
    [
      'manager',
      { ...MOBILE, description: 'x'.repeat(1001) },
      'descriptionTooLong',
    ],
    ['manager', { ...MOBILE, category: 'noDialTone' }, 'categoryMissing'],
    ['manager', { ...MOBILE, serviceRef: 'line-99' }, 'serviceUnknown'],
    ['manager', { ...FIXED, serviceRef: 'fixo-matriz' }, 'serviceUnknown'],
    ['manager', { ...MOBILE, preferredDate: '2027-03-30' }, 'visitDateInvalid'],
    ['manager', { ...FIXED, preferredDate: '2027-03-26' }, 'visitDateInvalid'],
    [
      'manager',
      { ...MOBILE, charge: { billId: 'no-such-bill', chargeId: 'c1' } },
      'notFound',
    ],
    ['employee', { ...MOBILE, serviceRef: 'line-2' }, 'forbidden'],
    ['employee', FIXED, 'forbidden'],
    [
      'employee',
      { ...MOBILE, charge: { billId: 'bill-2027-03', chargeId: 'c2' } },
      'forbidden',
    ],
  ];
  for (const [role, form, code] of refusals) {
    await expect(company[role].order('ticket', form)).rejects.toThrow(code);
  }
  expect(await company.rows('tickets')).toEqual([]);

  const description = 'e\u0301📵'.repeat(500);
  await company.manager.order('ticket', {
    ...FIXED,
    preferredDate: '2027-03-30',
    description,
  });
  expect(await company.rows('tickets')).toMatchObject([
    { delivery: 'delivered', description: description.normalize('NFC') },
  ]);
});
