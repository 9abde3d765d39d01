import fc from 'fast-check';
import {
  HOUR_MS,
  MINUTE_MS,
  ORDER_PATIENCE_MS,
  POLL_EVERY_MS,
  Refusal,
} from '../../functions/domain/index.js';
import { readRows } from '../../functions/firestore/documents.js';
import { FIRST_PURCHASE, ticketFor } from '../support/orderInputs.js';
import { NO_DIFFERENCES, reconcile } from '../support/reconcile.js';
import { dyingDatabase, sceneForEachTest } from '../support/scene.js';

const scene = sceneForEachTest();
const lineId = 'line-1';

test('a repeated request id is one order, which reaches the carrier once', async () => {
  const { manager, companyId, rows } = await scene.addCompany();
  const before = scene.world.history(companyId).length;
  const place = () =>
    manager.order('roaming', { lineId, enabled: true }, 'same-request');
  await Promise.all([place(), place()]);
  expect(await place()).toMatchObject({ status: 'done' });
  expect(scene.world.history(companyId)).toHaveLength(before + 1);
  expect(await rows('lines', lineId, 'history')).toHaveLength(1);
});

test.each(['before', 'after'])(
  'a function that dies %s the carrier call is settled by the poller',
  async when => {
    const { manager, companyId, doc } = await scene.addCompany();
    await expect(
      manager
        .through({ db: dyingDatabase(scene.db, when) })
        .order('suspend', { lineId }),
    ).rejects.toThrow('died');
    expect(scene.world.orders.size).toBe(when === 'before' ? 0 : 1);
    expect(await doc('lines', lineId)).toMatchObject({
      status: 'active',
      pending: { status: { kind: 'suspend' } },
    });

    await scene.sweepAfter(POLL_EVERY_MS);
    expect(await doc('lines', lineId)).toMatchObject({ status: 'suspended' });
    expect(await reconcile(scene, companyId)).toEqual(NO_DIFFERENCES);
  },
);

test('a late answer and a repeated record undo nothing newer', async () => {
  const { manager, companyId, doc, sync, patchAtCarrier } =
    await scene.addCompany();
  scene.carrier.failNext({ fault: 'drop' });
  await manager.order('roaming', { lineId, enabled: true });
  const older = scene.world.record(companyId, 'line', lineId);
  patchAtCarrier('line', lineId, { roamingEnabled: false });
  await sync();

  await scene.sweepAfter(POLL_EVERY_MS);
  scene.world.publish(companyId, [older]);
  await sync();
  expect(await doc('lines', lineId)).toMatchObject({
    roamingEnabled: false,
    pending: { roaming: null },
  });
});

test('through an hour of downtime a suspension is polled, more slowly after 10 minutes, and then goes through', async () => {
  const { manager, doc } = await scene.addCompany();
  const start = scene.clock.now();
  const polledAfter = [];
  scene.carrier.failWhen(() => {
    polledAfter.push((scene.clock.now() - start) / MINUTE_MS);
    return { fault: 'down' };
  });
  await manager.order('suspend', { lineId });
  while (scene.clock.now() - start < HOUR_MS) {
    await scene.sweepAfter(POLL_EVERY_MS);
  }
  expect(polledAfter.slice(18, 24)).toEqual([9, 9.5, 10, 12, 14, 16]);

  scene.carrier.clearFaults();
  await scene.sweepAfter(2 * MINUTE_MS);
  expect(await doc('lines', lineId)).toMatchObject({ status: 'suspended' });
});

test('whatever the order of answers, timeouts, repeats and crashes, each order settles once and both sides agree', async () => {
  const REQUESTS = [
    ['manager', 'roaming', { lineId, enabled: true }],
    ['manager', 'roaming', { lineId, enabled: false }],
    ['manager', 'suspend', { lineId }],
    ['manager', 'reactivate', { lineId }],
    [
      'manager',
      'simSwap',
      { lineId, iccid: '8955993279842733244', reason: 'Lost' },
    ],
    ['employee', 'purchase', FIRST_PURCHASE],
    ['employee', 'purchase', { offerId: 'voice-100', shownPriceCents: 990 }],
    ['employee', 'ticket', ticketFor(lineId)],
  ];
  const fault = fc.constantFrom(
    'none',
    'refuse',
    'hold',
    'stall',
    'drop',
    'lose',
    'error',
    'garble',
  );
  const step = fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        fault,
        request: fc.constantFrom(...REQUESTS),
        id: fc.nat(12),
        dies: fc.constantFrom(null, null, 'before', 'after'),
      }),
    },
    fc.record({
      fault,
      waitMs: fc.constantFrom(POLL_EVERY_MS, ORDER_PATIENCE_MS),
    }),
    fc.record({
      fault: fc.constant('none'),
      event: fc.constantFrom('release', 'sync'),
    }),
  );

  async function take(company, { request, id, dies, waitMs, event }) {
    if (request) {
      const [role, kind, input] = request;
      const caller = dies
        ? company[role].through({ db: dyingDatabase(scene.db, dies) })
        : company[role];
      const { lastPurchaseId } = await company.doc('lines', lineId);
      await caller
        .order(kind, { ...input, lastPurchaseId }, `request-${id}`)
        .catch(error =>
          expect(error instanceof Refusal || /died/.test(error.message)).toBe(
            true,
          ),
        );
    } else if (waitMs) {
      await scene.sweepAfter(waitMs);
    } else {
      await (event === 'sync' ? company.sync() : scene.carrier.releaseOrders());
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 16 }),
      async steps => {
        const company = await scene.addCompany({ usageDays: 0 });
        const settled = {};
        const rest = [
          { event: 'release' },
          { waitMs: HOUR_MS },
          { event: 'sync' },
        ];
        for (const each of [...steps, ...rest]) {
          // A stalled call is ended by moving the clock to its timeout.
          scene.carrier.failWhen(() => ({
            fault: each.fault,
            ...(each.fault === 'stall' && {
              reply: () => scene.clock.advance(POLL_EVERY_MS),
            }),
          }));
          await take(company, each);
          const orders = await readRows(
            scene.db
              .collection('orders')
              .where('companyId', '==', company.companyId),
          );
          for (const { id, status, settledAt } of orders.filter(
            order => order.status !== 'pending' || settled[order.id],
          )) {
            expect({ status, settledAt }).toEqual(
              (settled[id] ??= { status, settledAt }),
            );
          }
        }
        expect(await reconcile(scene, company.companyId)).toEqual(
          NO_DIFFERENCES,
        );
      },
    ),
    { seed: 2027, numRuns: 15, endOnFailure: true },
  );
});
