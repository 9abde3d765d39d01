import fc from 'fast-check';
import { webhookRequest } from '../../dev/carrier/createNotifier.js';
import { MAX_REQUEST_BYTES, MINUTE_MS } from '../../functions/domain/index.js';
import { readRows } from '../../functions/firestore/documents.js';
import * as deployed from '../../functions/index.js';
import { dumpDatabase } from '../support/dumpDatabase.js';
import { readJson } from '../support/readJson.js';
import { stackSettings } from '../support/stackSettings.js';
import { callFunction, control, signInOverHttp } from '../support/wire.js';
import { deployedForThisFile, errorOf, goodRequests } from './overHttp.js';

const { db, importCompany } = deployedForThisFile();
const NAMED_ERRORS = Object.keys(readJson('src/locales/en.json').errors);

async function companyWithRequests() {
  const company = await importCompany({ billCount: 1 });
  const [bill] = await control('list', {
    feedId: company.companyId,
    type: 'bill',
  });
  return { ...company, requests: goodRequests(bill.id) };
}

test('every function that can be called from outside is tested here', () => {
  const reachable = Object.keys(deployed).filter(
    name => !['syncFeed', 'requestAllFeeds', 'sweepOrders'].includes(name),
  );
  expect(new Set(reachable)).toEqual(
    new Set([
      'signIn',
      'carrierWebhook',
      ...goodRequests().map(request => request.name),
    ]),
  );
});

test('each function serves only its roles, in their own company', async () => {
  const { companyId, manager, employee, requests } =
    await companyWithRequests();
  const [other, third] = [await importCompany(), await importCompany()];

  // Each token is taken while its person still manages the company; the next sign-in stores the removal.
  const removed = { ...third.logins.manager, companyId };
  await control('grant', removed);
  const removedManager = await signInOverHttp(removed);
  await control('revoke', removed);
  await signInOverHttp(removed);
  await control('revoke', other.logins.employee);
  const unlinked = await signInOverHttp(other.logins.employee);

  const outsiders = {
    signedOut: {},
    unlinked,
    otherManager: other.manager,
    removedManager,
  };
  for (const { title, name, input, roles } of requests) {
    const answers = { title };
    for (const [who, { idToken }] of Object.entries(outsiders)) {
      answers[who] = await errorOf(
        name,
        { idToken, membershipId: `${roles[0]}:${companyId}` },
        input,
      );
    }
    answers.employeeAsManager = await errorOf(
      name,
      { ...manager, idToken: employee.idToken },
      input,
    );
    answers.employee = await errorOf(name, employee, input);
    answers.manager = await errorOf(name, manager, input);

    expect(answers).toEqual({
      title,
      signedOut: 'sessionExpired',
      ...Object.fromEntries(
        [
          'unlinked',
          'otherManager',
          'removedManager',
          'employeeAsManager',
          'employee',
          'manager',
        ]
          .filter(who => !roles.includes(who))
          .map(who => [who, 'forbidden']),
      ),
    });
  }
});

test('wrong types, missing fields, ids with a slash and oversized text get a named error and write nothing', async () => {
  const company = await companyWithRequests();
  const { companyId, logins, requests } = company;
  const everything = async () => [
    ...(await Promise.all(
      [
        `companies/${companyId}`,
        `users/${logins.manager.subject}`,
        `users/${logins.employee.subject}`,
      ].map(path => dumpDatabase(db.doc(path))),
    )),
    await readRows(db.collection('orders').where('companyId', '==', companyId)),
  ];
  const before = await everything();

  const pathsIn = value => [
    [],
    ...Object.entries(value?.constructor === Object ? value : {}).flatMap(
      ([key, inner]) => pathsIn(inner).map(path => [key, ...path]),
    ),
  ];
  const replaced = (value, [key, ...rest], bad) =>
    key ? { ...value, [key]: replaced(value[key], rest, bad) } : bad;
  const badFor = field =>
    fc.oneof(
      fc.constantFrom(undefined, 1.5, [], { a: { b: [] } }, 'x'.repeat(2000)),
      fc.array(fc.jsonValue({ maxDepth: 1 }), { maxLength: 2 }),
      ...(['label', 'reason', 'description', 'text', 'password'].includes(field)
        ? []
        : [fc.constantFrom('a/b', '../line-2', '__id__', '.', '')]),
    );

  const attempts = [
    ...requests.map(({ name, input, roles }) => ({
      good: input,
      send: bad =>
        errorOf(
          name,
          company[roles[0]],
          name === 'billPdf' && typeof bad === 'string' ? {} : bad,
        ),
    })),
    {
      good: { membershipId: company.manager.membershipId },
      send: async bad =>
        (
          await callFunction(
            'lookUpOrder',
            bad ?? null,
            company.manager.idToken,
          )
        ).code,
    },
    {
      good: { identifier: logins.manager.identifier, password: 'x' },
      send: async bad => (await callFunction('signIn', bad ?? null)).code,
    },
  ];
  let seed = 2027;
  for (const { good, send } of attempts) {
    for (const path of pathsIn(good)) {
      await fc.assert(
        fc.asyncProperty(badFor(path.at(-1)), async bad => {
          expect(NAMED_ERRORS).toContain(await send(replaced(good, path, bad)));
        }),
        { seed: seed++, numRuns: 5, endOnFailure: true },
      );
    }
  }

  expect(
    await errorOf('renameLine', company.manager, {
      lineId: 'line-1',
      label: 'x'.repeat(MAX_REQUEST_BYTES),
    }),
  ).toBe('requestTooLarge');
  expect(await everything()).toEqual(before);
});

test('the webhook refuses a bad or old signature', async () => {
  const { functionsUrl, server } = stackSettings();
  const signed = changes =>
    webhookRequest({
      secret: server.webhookSecret,
      feedId: 'nobody',
      now: Date.now(),
      ...changes,
    });
  const statusOf = async request =>
    (await fetch(`${functionsUrl}/carrierWebhook`, request)).status;

  expect(await statusOf(signed())).toBe(202);
  expect(await statusOf(signed({ feedId: 'a/b' }))).toBe(400);
  for (const request of [
    signed({ secret: 'guess' }),
    signed({ now: Date.now() - 6 * MINUTE_MS }),
    { ...signed(), body: '{"feedId":"other"}' },
    { method: 'POST' },
  ]) {
    expect(await statusOf(request)).toBe(401);
  }
  expect((await db.doc('syncRequests/nobody').get()).exists).toBe(false);
});
