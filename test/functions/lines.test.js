import {
  DAY_MS,
  HOUR_MS,
  POLL_EVERY_MS,
} from '../../functions/domain/index.js';
import { NO_DIFFERENCES, reconcile } from '../support/reconcile.js';
import { sceneForEachTest } from '../support/scene.js';

const scene = sceneForEachTest();
const [ACTIVE, SUSPENDED, CANCELLED, ROAMING] = [
  'line-3',
  'line-4',
  'line-5',
  'line-6',
];
const SWAP = {
  lineId: ACTIVE,
  iccid: '8955 9932-7984 2733-244',
  reason: 'Stolen',
};

test('each change is refused where its rule forbids it', async () => {
  const { manager, doc } = await scene.addCompany();
  const refusals = [
    ['roaming', { lineId: SUSPENDED, enabled: true }, 'lineNotActive'],
    ['suspend', { lineId: SUSPENDED }, 'lineNotActive'],
    ['reactivate', { lineId: ACTIVE }, 'lineNotSuspended'],
    ['suspend', { lineId: 'nowhere' }, 'notFound'],
    ['simSwap', { ...SWAP, iccid: '1234' }, 'iccidFormat'],
    ['simSwap', { ...SWAP, iccid: '89559920365006630069' }, 'iccidCheckDigit'],
    [
      'simSwap',
      { ...SWAP, iccid: (await doc('lines', ACTIVE)).iccid },
      'iccidUnchanged',
    ],
    ['simSwap', { ...SWAP, reason: ' ' }, 'swapReasonMissing'],
    ...['roaming', 'suspend', 'reactivate', 'simSwap'].map(kind => [
      kind,
      { ...SWAP, enabled: true, lineId: CANCELLED },
      'lineCancelled',
    ]),
  ];
  for (const [kind, input, code] of refusals) {
    await expect(manager.order(kind, input)).rejects.toThrow(code);
  }
  await expect(
    manager.call('renameLine', { lineId: CANCELLED, label: 'x' }),
  ).rejects.toThrow('lineCancelled');
  await expect(
    manager.call('renameLine', { lineId: ACTIVE, label: 'x'.repeat(41) }),
  ).rejects.toThrow('labelTooLong');
  expect(scene.world.orders.size).toBe(0);
});

test('20 simultaneous SIM swaps on one line leave exactly one', async () => {
  const { manager, rows } = await scene.addCompany();
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => manager.order('simSwap', SWAP)),
  );
  expect(results.flatMap(result => result.reason?.message ?? [])).toEqual(
    Array(19).fill('swapAlreadyRequested'),
  );
  expect(await rows('simSwaps')).toMatchObject([
    { status: 'requested', newIccid: '8955993279842733244' },
  ]);
  expect(scene.world.orders.size).toBe(1);
});

test("two managers switching the same line end in the carrier's state", async () => {
  const { manager, companyId } = await scene.addCompany();
  const login = {
    ...scene.carrier.addCompany({ id: 'other' }).manager,
    companyId,
  };
  scene.carrier.grant(login);
  const colleague = await scene.signIn(login);

  const results = await Promise.allSettled(
    [manager, colleague].map((caller, index) =>
      caller.order('roaming', { lineId: ACTIVE, enabled: index === 0 }),
    ),
  );
  expect(results.map(result => result.value?.status)).toContain('done');
  expect(await reconcile(scene, companyId)).toEqual(NO_DIFFERENCES);
});

test('a suspension goes through beside a pending roaming change and SIM swap', async () => {
  const { manager, doc } = await scene.addCompany();
  scene.carrier.failWhen(() => ({ fault: 'hold' }));
  await manager.order('roaming', { lineId: ACTIVE, enabled: true });
  await manager.order('simSwap', SWAP);
  await expect(
    manager.order('roaming', { lineId: ACTIVE, enabled: false }),
  ).rejects.toThrow('changePending');

  scene.carrier.clearFaults();
  await manager.order('suspend', { lineId: ACTIVE });
  expect(await doc('lines', ACTIVE)).toMatchObject({
    status: 'suspended',
    pending: { roaming: { enabled: true }, sim: { kind: 'simSwap' } },
  });
});

test('a label set in the app survives the mirror, and reaches the usage overview', async () => {
  const { manager, doc, rows, sync, patchAtCarrier } = await scene.addCompany();
  await manager.call('renameLine', {
    lineId: ACTIVE,
    label: ' Recepção\n  central ',
  });
  patchAtCarrier('line', ACTIVE, {
    holderLabel: 'From the carrier',
    planName: 'New plan',
  });
  await sync();
  expect(await doc('lines', ACTIVE)).toMatchObject({
    holderLabel: 'Recepção central',
    planName: 'New plan',
  });
  expect((await rows('usageOverviews'))[0].top).toContainEqual(
    expect.objectContaining({ holderLabel: 'Recepção central' }),
  );
});

describe('roaming until a date', () => {
  const UNTIL_MIDNIGHT_MS = 12 * HOUR_MS;

  async function endToday() {
    const company = await scene.addCompany();
    await company.manager.call('setRoamingEnd', {
      lineId: ROAMING,
      lastDay: '2027-03-24',
    });
    return { ...company, line: () => company.doc('lines', ROAMING) };
  }

  test('goes off when its last day ends in São Paulo, by one order however many sweeps run', async () => {
    const { line } = await endToday();
    await scene.sweepAfter(UNTIL_MIDNIGHT_MS - 1);
    expect(await line()).toMatchObject({ roamingEnabled: true });
    await Promise.all([scene.sweepAfter(1), scene.backend.sweep()]);
    expect(await line()).toMatchObject({
      roamingEnabled: false,
      roamingUntil: null,
    });
    expect(scene.world.orders.size).toBe(1);
  });

  test.each(['down', 'refuse'])(
    'still goes off after a carrier that answers "%s", on a suspended line too',
    async fault => {
      const { line, manager } = await endToday();
      await manager.order('suspend', { lineId: ROAMING });
      scene.carrier.failWhen(() => ({ fault }));
      await scene.sweepAfter(UNTIL_MIDNIGHT_MS);
      await scene.sweepAfter(DAY_MS);
      expect(await line()).toMatchObject({
        roamingEnabled: true,
        roamingUntil: '2027-03-24',
      });

      scene.carrier.clearFaults();
      await scene.sweepAfter(6 * HOUR_MS);
      expect(await line()).toMatchObject({ roamingEnabled: false });
    },
  );

  test('is cleared by switching by hand, but not by a refused switch', async () => {
    const { line, manager } = await endToday();
    scene.carrier.failNext({ fault: 'refuse' });
    await manager.order('roaming', { lineId: ROAMING, enabled: false });
    expect(await line()).toMatchObject({ roamingUntil: '2027-03-24' });

    await manager.order('roaming', { lineId: ROAMING, enabled: false });
    await manager.order('roaming', { lineId: ROAMING, enabled: true });
    await scene.sweepAfter(DAY_MS + POLL_EVERY_MS);
    expect(await line()).toMatchObject({
      roamingEnabled: true,
      roamingUntil: null,
    });
  });

  test('needs roaming to be on, and a day that has not passed', async () => {
    const { manager } = await scene.addCompany();
    await expect(
      manager.call('setRoamingEnd', { lineId: ACTIVE, lastDay: '2027-04-01' }),
    ).rejects.toThrow('roamingIsOff');
    await expect(
      manager.call('setRoamingEnd', { lineId: ROAMING, lastDay: '2027-03-23' }),
    ).rejects.toThrow('roamingEndInvalid');
  });
});
