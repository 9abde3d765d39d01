import { readChargeRows } from '../../functions/bills/charges.js';
import {
  DAY_MS,
  DOCUMENT_FORMAT,
  sumCents,
  unpackDirectory,
} from '../../functions/domain/index.js';
import { readDocument, readRows } from '../../functions/firestore/documents.js';
import { dumpDatabase } from '../support/dumpDatabase.js';
import { readJson } from '../support/readJson.js';
import { sceneForEachTest } from '../support/scene.js';

const scene = sceneForEachTest();

test('a database of format 1 opens whole, and its unfinished work goes on', async () => {
  const { db, backend } = scene;
  await Promise.all(
    Object.entries(readJson('test/functions/format1.json').documents).map(
      ([path, data]) => db.doc(path).set(data),
    ),
  );
  await Promise.all(
    ['manager', 'employee'].map(role =>
      scene.auth.createUser({ uid: `sample-${role}` }),
    ),
  );
  const rowsOf = path => readRows(db.collection(path));
  const asManager = (name, input) =>
    backend.callables[name]({
      token: {
        uid: 'sample-manager',
        auth_time: scene.clock.now() / 1000,
        roles: ['manager'],
      },
      data: { membershipId: 'manager:sample', input },
    });

  for (const bill of await rowsOf('companies/sample/bills')) {
    expect(
      sumCents(
        [...(await readChargeRows(db, 'sample', bill))].filter(
          row => !row.isHeading,
        ),
      ),
    ).toBe(bill.amountCents);
  }

  await asManager('renameLine', { lineId: 'line-1', label: 'Renamed' });
  expect(
    unpackDirectory(
      (await readDocument(db, 'companies/sample/directory/0')).rows,
    ),
  ).toHaveLength(6);
  expect(
    (await rowsOf('companies/sample/usageOverviews'))[0].top[0],
  ).toMatchObject({ holderLabel: 'Renamed' });

  await asManager('askAssistant', {
    requestId: 'request-2',
    text: 'And the line Renamed?',
    language: 'en',
  });
  expect(
    JSON.parse(scene.carrier.lastModelRequest().messages[1].content),
  ).toMatchObject({
    accountData: {
      bills: [{}, {}],
      tickets: [{}, {}],
      lines: [{ label: 'Renamed', dataAllowanceMb: 10240 }, { roaming: true }],
    },
    earlierMessages: [{ role: 'user' }, { role: 'assistant' }],
  });

  scene.carrier.failWhen(() => ({ fault: 'refuse' }));
  await scene.sweepAfter(DAY_MS);
  expect(
    (await rowsOf('orders'))
      .map(order => `${order.kind} ${order.status}`)
      .sort(),
  ).toEqual([
    'purchase failed',
    'roaming refused',
    'simSwap done',
    'ticket refused',
  ]);
  expect(scene.logs).toEqual([]);
  expect(
    new Set(Object.values(await dumpDatabase(db)).map(data => data.format)),
  ).toEqual(new Set([DOCUMENT_FORMAT]));
});
