import { createBackend } from '../../functions/createBackend.js';
import { DAY_MS, MINUTE_MS, sumCents } from '../../functions/domain/index.js';
import { readDocument } from '../../functions/firestore/documents.js';
import { FIRST_PURCHASE } from '../support/orderInputs.js';
import { NO_DIFFERENCES, reconcile } from '../support/reconcile.js';
import { dyingDatabase, sceneForEachTest } from '../support/scene.js';

const scene = sceneForEachTest();
const PLAN_MB = 10240;
const HALF_A_MINUTE = 30 * 1000;
const TEN_MINUTES = 10 * MINUTE_MS;

let company;
beforeEach(async () => {
  company = await scene.addCompany();
});

const buy = requestId =>
  company.employee.order('purchase', FIRST_PURCHASE, requestId);
const buyAfter = ({ id }) =>
  company.employee.order('purchase', { ...FIRST_PURCHASE, lastPurchaseId: id });
const statuses = async () =>
  (await company.rows('purchases')).map(purchase => purchase.status);
const allowance = async () =>
  (await company.doc('lines', 'line-1')).dataAllowanceMb;

function buyWith(fault, requestId) {
  scene.carrier.failNext({ fault });
  return buy(requestId);
}

/** The app's purchases are these, and the carrier's ledger charges for exactly the active ones. */
async function expectPurchases(...expected) {
  const active = expected.filter(status => status === 'active').length;
  expect(await statuses()).toEqual(expected);
  expect(sumCents(scene.world.ledger)).toBe(active * 1490);
  expect(await allowance()).toBe(PLAN_MB + active * 1024);
  expect(await reconcile(scene, company.companyId)).toEqual(NO_DIFFERENCES);
}

test('a double tap', async () => {
  await Promise.all([buy('one-request'), buy('one-request')]);
  await expectPurchases('active');
});

test('20 simultaneous purchases', async () => {
  scene.carrier.failNext({ fault: 'hold' });
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => buy()),
  );
  expect(results.flatMap(result => result.reason?.message ?? [])).toEqual(
    Array(19).fill('purchasePending'),
  );
  scene.carrier.releaseOrders();
  await scene.sweepAfter(HALF_A_MINUTE);
  await expectPurchases('active');
});

test('20 simultaneous purchases, with a carrier that answers at once', async () => {
  await Promise.allSettled(Array.from({ length: 20 }, () => buy()));
  await expectPurchases('active');
});

test('a second purchase, from a phone that has seen the first and from one that has not', async () => {
  const first = await buy();
  await expect(buy()).rejects.toThrow('purchaseJustMade');
  await buyAfter(first);
  await expectPurchases('active', 'active');
});

test('a retry after a lost reply', async () => {
  await buy('one-request');
  expect(
    await company.employee.call('lookUpOrder', { requestId: 'one-request' }),
  ).toMatchObject({ status: 'done' });
  await buy('one-request');
  await expectPurchases('active');
});

test('a request that arrives after the app was told that it had not', async () => {
  await company.employee.call('lookUpOrder', { requestId: 'late-request' });
  await expect(buy('late-request')).rejects.toThrow('notSent');
  await expectPurchases();
});

test.each([
  ['a request that never reached the carrier', 'lose'],
  ['a 500', 'error'],
  ['an unreadable reply', 'garble'],
])('%s', async (_, fault) => {
  expect(await buyWith(fault)).toMatchObject({ status: 'pending' });
  await scene.sweepAfter(HALF_A_MINUTE);
  await expectPurchases('active');
});

test('an answer whose records cannot be stored yet is reported as pending, not as refused', async () => {
  const bill = scene.carrier.issueBill(company);
  scene.carrier.failNext({
    reply: response => response.json({ status: 'done', records: [bill] }),
  });
  scene.carrier.failNext({ operation: 'readCharges', fault: 'down' });
  expect(await buy()).toMatchObject({ status: 'pending' });
  await scene.sweepAfter(HALF_A_MINUTE);
  await expectPurchases('active');
});

test('a crash after the carrier accepted', async () => {
  await expect(
    company.employee
      .through({ db: dyingDatabase(scene.db, 'after') })
      .order('purchase', FIRST_PURCHASE),
  ).rejects.toThrow('died');
  await scene.sweepAfter(HALF_A_MINUTE);
  await expectPurchases('active');
});

test.each([
  [HALF_A_MINUTE, 'active'],
  [TEN_MINUTES, 'failed'],
])('two overlapping sweeps after %i ms', async (waitMs, status) => {
  await buyWith('lose');
  await Promise.all([scene.sweepAfter(waitMs), createBackend(scene).sweep()]);
  await expectPurchases(status);
});

test('completion at 9:59', async () => {
  await buyWith('hold');
  await scene.sweepAfter(TEN_MINUTES - 1000);
  scene.carrier.releaseOrders();
  await scene.sweepAfter(1000);
  await expectPurchases('active');
});

test('completion after the deadline', async () => {
  await buyWith('hold');
  scene.carrier.failWhen(
    operation => operation === 'voidOrder' && scene.carrier.releaseOrders(),
  );
  await scene.sweepAfter(TEN_MINUTES);
  expect(scene.world.ledger.map(entry => entry.amountCents)).toEqual([
    1490, -1490,
  ]);
  await company.sync();
  await expectPurchases('failed');
});

test('a void that overtakes the request', async () => {
  const { id, params } = await buyWith('lose');
  await scene.sweepAfter(TEN_MINUTES);
  const late = await fetch(`${scene.settings.carrierUrl}/orders/${id}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${scene.settings.carrierKey}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({
      kind: 'purchase',
      companyId: company.companyId,
      requesterId: null,
      params,
    }),
  });
  expect(await late.json()).toMatchObject({ status: 'voided' });
  await expectPurchases('failed');
});

test('a carrier that is down at the deadline and returns later', async () => {
  const { id } = await buyWith('drop');
  const order = () => readDocument(scene.db, `orders/${id}`);
  scene.carrier.setDown({ down: true });
  await scene.sweepAfter(TEN_MINUTES);
  await scene.sweepAfter(DAY_MS);
  expect(await order()).toMatchObject({ status: 'failed', owesVoid: true });
  expect(await order()).not.toHaveProperty('expireAt');

  scene.carrier.clearFaults();
  await company.sync();
  expect(await statuses()).toEqual(['failed']);
  await scene.sweepAfter(2 * MINUTE_MS);
  await expectPurchases('failed');
  expect(await order()).toHaveProperty('expireAt');
});

test('a line suspended meanwhile', async () => {
  await buyWith('lose');
  await company.manager.order('suspend', { lineId: 'line-1' });
  await scene.sweepAfter(HALF_A_MINUTE);
  await expect(buy()).rejects.toThrow('lineNotActive');
  await expectPurchases('failed');
});

test('a price changed meanwhile', async () => {
  scene.world.patch('catalog', 'packageOffer', FIRST_PURCHASE.offerId, {
    priceCents: 1990,
  });
  const refused = await buy();
  expect(refused).toMatchObject({ status: 'refused', reason: 'priceChanged' });
  await scene.backend.syncFeed('catalog');
  await expect(buyAfter(refused)).rejects.toThrow('priceChanged');
  await expectPurchases('failed');
});

test('a mirror update arriving with the confirmation', async () => {
  await buyWith('drop');
  await Promise.all([company.sync(), scene.sweepAfter(HALF_A_MINUTE)]);
  await expectPurchases('active');
});

test('with no answer in 30 s it is pending, is polled every 30 s, and fails at 10 minutes', async () => {
  const start = scene.clock.now();
  const stalled = new Promise(reply =>
    scene.carrier.failNext({ fault: 'stall', reply }),
  );
  const repliedAfter = buy().then(({ status }) => [
    status,
    scene.clock.now() - start,
  ]);
  await stalled;
  scene.clock.advance(HALF_A_MINUTE - 1);
  await statuses();
  scene.clock.advance(1);
  expect(await repliedAfter).toEqual(['pending', HALF_A_MINUTE]);

  const polledAfter = [];
  let onPoll;
  scene.carrier.failWhen(operation => {
    polledAfter.push([operation, (scene.clock.now() - start) / 1000]);
    onPoll();
  });
  for (let minute = 0; minute < 10; minute++) {
    expect(await statuses()).toEqual(['pending']);
    const polled = new Promise(resolve => (onPoll = resolve));
    const run = scene.backend.sweepForAMinute();
    await polled;
    scene.clock.advance(HALF_A_MINUTE);
    await run;
    scene.clock.advance(HALF_A_MINUTE);
  }
  expect(polledAfter).toEqual([
    ...Array.from({ length: 20 }, (_, index) => [
      'readOrder',
      30 * (index + 1),
    ]),
    ['voidOrder', 600],
  ]);
  await expectPurchases('failed');
});

test("line, amount and price come from the server's records, and the charge reaches the next bill", async () => {
  await company.employee.order('purchase', {
    ...FIRST_PURCHASE,
    lineId: 'line-2',
    amount: 99999,
    priceCents: 1,
  });
  await expectPurchases('active');
  const bill = scene.carrier.issueBill(company);
  await company.sync();
  const [chunk] = await company.rows('bills', bill.id, 'charges');
  expect(
    JSON.parse(chunk.rows).filter(row => row.category === 'package'),
  ).toMatchObject([{ lineId: 'line-1', amountCents: 1490 }]);
});

test('the allowance keeps the used part of an expired package, and the unused part across a reset', async () => {
  async function allowanceAfter(days, dataMb) {
    scene.carrier.addUsage({
      companyId: company.companyId,
      lineId: 'line-1',
      dataMb,
    });
    scene.clock.advance(days * DAY_MS);
    scene.carrier.catchUp();
    await company.sync();
    return allowance();
  }
  const brief = await company.employee.order('purchase', {
    ...FIRST_PURCHASE,
    offerId: 'data-500',
    shownPriceCents: 790,
  });
  const { dataMb } = await company.doc('usage', 'line-1:2027-03-05');
  expect(await allowanceAfter(4, PLAN_MB - dataMb + 200)).toBe(PLAN_MB + 200);

  await buyAfter(brief);
  expect(await allowance()).toBe(PLAN_MB + 200 + 1024);
  expect(await allowanceAfter(10, 24)).toBe(PLAN_MB + 1000);
});
