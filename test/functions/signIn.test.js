import {
  isoTime,
  MINUTE_MS,
  RATES,
  SIGN_IN_LASTS_MS,
} from '../../functions/domain/index.js';
import { readDocument } from '../../functions/firestore/documents.js';
import { dumpDatabase } from '../support/dumpDatabase.js';
import { sceneForEachTest } from '../support/scene.js';

const scene = sceneForEachTest();

const signIn = (data, address = 'here') =>
  scene.backend.callables.signIn({ data, address });
const codeOf = promise =>
  promise.then(
    () => 'accepted',
    error => error.code,
  );
const rename = caller =>
  codeOf(caller.call('renameLine', { lineId: 'line-3', label: 'New' }));

test('a CNPJ and a phone give the same person, without waiting for the import', async () => {
  const { manager } = scene.carrier.addCompany({ id: 'a' });
  const { user } = await signIn(manager);
  expect(
    (await signIn({ ...manager, identifier: manager.phone })).user,
  ).toEqual(user);
  expect((await scene.auth.getUser(user.id)).customClaims).toEqual({
    roles: ['manager'],
    memberships: ['manager:a'],
  });
  expect(await readDocument(scene.db, 'companies/a')).toBeNull();
  expect(await readDocument(scene.db, 'syncRequests/a')).not.toBeNull();
});

test('a wrong password and an unknown account get one answer, and no password is kept', async () => {
  const { manager } = scene.carrier.addCompany({ id: 'a' });
  expect(
    await codeOf(signIn({ ...manager, password: 'mistyped-secret' })),
  ).toBe('wrongCredentials');
  expect(
    await codeOf(signIn({ ...manager, identifier: '11 91234-5678' })),
  ).toBe('wrongCredentials');
  scene.carrier.failNext({ operation: 'checkPassword', fault: 'garble' });
  expect(await codeOf(signIn(manager))).toBe('carrierUnavailable');
  await signIn(manager);
  scene.carrier.lockAccount(manager);
  expect(await codeOf(signIn(manager))).toBe('accountLocked');
  expect(
    JSON.stringify([await dumpDatabase(scene.db), scene.logs]),
  ).not.toMatch(/mistyped-secret|alinha123/);
});

test("failures throttle that address's tries at that account, and nobody else", async () => {
  const { manager } = scene.carrier.addCompany({ id: 'a' });
  const { limit, windowMs } = RATES.signInPerAccount;
  for (let count = 0; count <= limit; count++) {
    expect(await codeOf(signIn(manager))).toBe('accepted');
    expect(
      await codeOf(signIn({ ...manager, password: 'wrong' }, 'stranger')),
    ).toBe(count < limit ? 'wrongCredentials' : 'tooManyRequests');
  }
  expect(await codeOf(signIn(manager, 'stranger'))).toBe('tooManyRequests');
  scene.clock.advance(windowMs);
  expect(await codeOf(signIn(manager, 'stranger'))).toBe('accepted');
});

test('one address is loosely throttled across accounts', async () => {
  const guess = index =>
    codeOf(
      signIn({
        identifier: `1191234${String(index).padStart(4, '0')}`,
        password: 'wrong',
      }),
    );
  const answers = [];
  for (let index = 0; index <= RATES.signInPerAddress.limit; index++) {
    answers.push(await guess(index));
  }
  expect(answers.slice(-2)).toEqual(['wrongCredentials', 'tooManyRequests']);
});

test('more memberships than the claims hold all still work', async () => {
  const { manager } = scene.carrier.addCompany({ id: 'a' });
  const ids = Array.from(
    { length: 20 },
    (_, index) => `z${String(index).padStart(60, '0')}`,
  );
  for (const companyId of ids) {
    scene.world.put(
      companyId,
      'company',
      companyId,
      scene.world.get('a', 'company', 'a'),
    );
    scene.carrier.grant({ ...manager, companyId });
  }
  const caller = await scene.signIn({ ...manager, companyId: ids.at(-1) });
  expect(caller.token.memberships).not.toContain(`manager:${ids.at(-1)}`);
  expect(
    await codeOf(caller.call('lookUpOrder', { requestId: 'request-1' })),
  ).toBe('accepted');
});

test('a sign-in drops a membership that the carrier no longer lists, and no late record revives it', async () => {
  const { manager, logins, companyId, sync } = await scene.addCompany();
  const grant = scene.world.record(
    companyId,
    'manager',
    logins.manager.subject,
  );
  scene.carrier.revoke(logins.manager);
  expect((await signIn(logins.manager)).user.memberships).toEqual([]);
  expect(await rename(manager)).toBe('forbidden');

  scene.world.publish(companyId, [grant]);
  await sync();
  expect(await rename(manager)).toBe('forbidden');
});

test('a malformed membership in the sign-in reply is denied, and the others still work', async () => {
  const { manager } = scene.carrier.addCompany({ id: 'a' });
  for (const companyId of ['b', 'not/an/id']) {
    scene.world.put(companyId, 'company', companyId, {
      name: 'Broken',
      cnpj: '12',
    });
    scene.carrier.grant({ ...manager, companyId });
  }
  expect((await signIn(manager)).user.memberships).toMatchObject([
    { id: 'manager:a' },
  ]);
});

test('a sign-in ends when the password changes, and after 30 days', async () => {
  const { manager, logins } = await scene.addCompany();
  scene.clock.advance(MINUTE_MS);
  scene.carrier.changePassword({
    ...logins.manager,
    validAfter: isoTime(scene.clock.now()),
  });
  await scene.backend.syncFeed('catalog');
  expect(await rename(manager)).toBe('sessionExpired');

  const again = await scene.signIn(logins.manager);
  scene.clock.advance(SIGN_IN_LASTS_MS - 1);
  expect(await rename(again)).toBe('accepted');
  scene.clock.advance(1);
  expect(await rename(again)).toBe('sessionExpired');
});
