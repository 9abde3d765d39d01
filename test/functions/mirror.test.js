import fc from 'fast-check';
import { createBackend } from '../../functions/createBackend.js';
import {
  addDays,
  MAX_LINES_PER_COMPANY,
  sumUsage,
} from '../../functions/domain/index.js';
import { readDocument, readRows } from '../../functions/firestore/documents.js';
import { NO_DIFFERENCES, reconcile } from '../support/reconcile.js';
import { dyingDatabase, sceneForEachTest } from '../support/scene.js';

const scene = sceneForEachTest();

test('an import that dies resumes, and is reported only once it is whole', async () => {
  scene.carrier.addCompany({ id: 'a', lineCount: 300, usageDays: 1 });
  await expect(
    createBackend({ ...scene, db: dyingDatabase(scene.db, 'after') }).syncFeed(
      'a',
    ),
  ).rejects.toThrow('died');
  expect(await readDocument(scene.db, 'imports/a')).toBeNull();

  const cursors = [];
  scene.carrier.failWhen((_, { cursor }) => {
    cursors.push(cursor);
  });
  await Promise.all([
    scene.backend.syncFeed('a'),
    createBackend(scene).syncFeed('a'),
  ]);
  expect(cursors).not.toContain(undefined);
  expect(await readDocument(scene.db, 'imports/a')).toMatchObject({
    refusal: null,
  });
  expect(await reconcile(scene, 'a')).toEqual(NO_DIFFERENCES);
});

test('a crash between a record and its derived documents is repaired by the next sweep', async () => {
  const { companyId, patchAtCarrier } = await scene.addCompany();
  patchAtCarrier('line', 'line-3', { status: 'suspended' });
  await expect(
    createBackend({ ...scene, db: dyingDatabase(scene.db, 'before') }).syncFeed(
      companyId,
    ),
  ).rejects.toThrow('died');
  expect((await reconcile(scene, companyId)).mismatchedLines).toEqual([
    'line-3',
    'summary',
  ]);
  await scene.backend.sweep();
  expect(await reconcile(scene, companyId)).toEqual(NO_DIFFERENCES);
});

test('malformed records are set aside without blocking the rest', async () => {
  const { companyId, doc, sync, patchAtCarrier } = await scene.addCompany({
    billCount: 1,
  });
  const line = scene.world.record(companyId, 'line', 'line-2');
  const bill = scene.world.record(companyId, 'bill', 'bill-2027-03');
  scene.world.publish(companyId, [
    null,
    { ...line, version: 1e6, data: { ...line.data, status: 'asleep' } },
    { ...line, id: 'a/b' },
    {
      ...bill,
      version: 1e6,
      data: { ...bill.data, barcode: '1'.repeat(47), paidAt: 'yesterday' },
    },
    { ...scene.world.record('catalog', 'appConfig', 'app'), version: 1e6 },
  ]);
  patchAtCarrier('line', 'line-3', { planName: 'After the rubbish' });
  await sync();

  expect(await doc('lines', 'line-2')).toMatchObject({ status: 'active' });
  expect(await doc('lines', 'line-3')).toMatchObject({
    planName: 'After the rubbish',
  });
  expect(scene.logs.map(entry => entry.message)).toEqual(
    Array(5).fill('Carrier record set aside'),
  );
  expect(await readRows(scene.db.collection('setAside'))).toContainEqual(
    expect.objectContaining({
      type: 'line',
      fault: 'data.status: invalid_value',
    }),
  );
  expect(JSON.stringify(scene.logs)).not.toContain('1'.repeat(47));
});

test.each([{ version: 1e6, data: { cnpj: 7 } }, { version: 'next' }])(
  'a membership malformed as %j denies access',
  async fault => {
    const { companyId, logins, manager, sync } = await scene.addCompany();
    scene.world.publish(companyId, [
      {
        ...scene.world.record(companyId, 'manager', logins.manager.subject),
        ...fault,
      },
    ]);
    await sync();
    await expect(
      manager.order('suspend', { lineId: 'line-3' }),
    ).rejects.toThrow('forbidden');
    expect(
      (await scene.auth.getUser(logins.manager.subject)).customClaims.roles,
    ).toEqual([]);
  },
);

test('a company past the line limit is refused before anything is stored', async () => {
  const { companyId } = await scene.addCompany();
  scene.world.put('huge', 'company', 'huge', {
    ...scene.world.get(companyId, 'company', companyId),
    lineCount: MAX_LINES_PER_COMPANY + 1,
  });
  await scene.backend.syncFeed('huge');
  expect(await readDocument(scene.db, 'imports/huge')).toMatchObject({
    refusal: 'tooManyLines',
  });
  expect(await readDocument(scene.db, 'companies/huge')).toBeNull();
});

test('the schedule asks again for the catalog and every company that has signed in', async () => {
  const { companyId, manager } = scene.carrier.addCompany({ id: 'a' });
  await scene.signIn(manager);
  const requestOf = feedId => readDocument(scene.db, `syncRequests/${feedId}`);
  const atSignIn = await requestOf(companyId);
  await scene.backend.requestAllFeeds();
  expect(await requestOf(companyId)).not.toEqual(atSignIn);
  expect(await requestOf('catalog')).not.toBeNull();
});

test("a deleted Auth account or a bill's lost charges hold up no other derived document", async () => {
  const { companyId, logins, sync, patchAtCarrier } = await scene.addCompany({
    billCount: 1,
  });
  await scene.auth.deleteUser(logins.employee.subject);
  await scene.db
    .doc(`companies/${companyId}/bills/bill-2027-03/charges/1-0`)
    .delete();
  scene.carrier.revoke(logins.employee);
  scene.carrier.issueBill({ companyId });
  patchAtCarrier('line', 'line-3', { status: 'suspended' });
  await sync();
  expect(await reconcile(scene, companyId)).toEqual(NO_DIFFERENCES);
  expect(await readRows(scene.db.collection('staleNotes'))).toEqual([]);
});

test('whatever changes, repeats or arrives late, the derived documents equal a recomputation', async () => {
  const { companyId, doc, sync } = await scene.addCompany({
    lineCount: 249,
    usageDays: 0,
  });
  const { world } = scene;
  const template = world.get(companyId, 'line', 'line-3');
  const lineId = fc
    .integer({ min: 244, max: 256 })
    .map(number => `line-${number}`);
  const change = fc.oneof(
    fc.record({
      id: lineId,
      line: fc.record({
        status: fc.constantFrom('active', 'suspended', 'cancelled'),
        roamingEnabled: fc.boolean(),
        holderLabel: fc.string(),
      }),
    }),
    fc.record({ id: lineId, line: fc.constant(null) }),
    // Some lines' cycles start on another day than the company's.
    fc.record({
      id: lineId,
      shift: fc.constantFrom(0, -2, 9),
      amounts: fc.option(fc.array(fc.nat(900), { maxLength: 4 })),
    }),
    fc.record({ repeatFromEnd: fc.integer({ min: 1, max: 30 }) }),
  );

  function apply({ id, line, shift, amounts, repeatFromEnd }) {
    if (repeatFromEnd) {
      world.publish(companyId, [world.history(companyId).at(-repeatFromEnd)]);
    } else if (line !== undefined) {
      world.put(companyId, 'line', id, line && { ...template, ...line });
    } else {
      const cycleStart = addDays(template.cycleStart, shift);
      const days = amounts?.map((dataMb, index) => ({
        date: addDays(cycleStart, index),
        dataMb,
        voiceMin: 0,
      }));
      world.put(
        companyId,
        'usage',
        `${id}:${cycleStart}`,
        amounts && {
          lineId: id,
          cycleStart,
          measuredAt: '2027-03-24T12:00:00Z',
          days,
        },
      );
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(change, { minLength: 4, maxLength: 12 }),
      async changes => {
        changes.forEach(apply);
        await sync();
        expect(await reconcile(scene, companyId)).toEqual(NO_DIFFERENCES);

        const used = world
          .list(companyId, 'usage')
          .flatMap(usage =>
            usage.days
              .filter(day => day.date >= template.cycleStart)
              .map(day => ({ ...day, id: usage.lineId })),
          );
        const totalWhere = (key, value) =>
          sumUsage(
            used.filter(day => day[key] === value).map(day => day.dataMb),
          );
        const ranking = [...new Set(used.map(day => day.id))]
          .sort()
          .map(id => ({
            lineId: id,
            dataMb: totalWhere('id', id),
            holderLabel: world.get(companyId, 'line', id)?.holderLabel ?? null,
          }))
          .filter(each => each.dataMb > 0)
          .sort((a, b) => b.dataMb - a.dataMb);
        expect(
          (await doc('usageOverviews', template.cycleStart)) ?? {
            top: [],
            days: [],
          },
        ).toMatchObject({
          top: ranking.slice(0, 10),
          days: [...new Set(used.map(day => day.date))]
            .sort()
            .map(date => ({ date, dataMb: totalWhere('date', date) })),
        });
      },
    ),
    { seed: 2027, numRuns: 20, endOnFailure: true },
  );
});
