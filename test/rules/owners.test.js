import {
  addDoc,
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';
import {
  MAX_COMMENT_LENGTH,
  SIGN_IN_LASTS_MS,
} from '../../functions/domain/index.js';
import { CALLERS, isAllowed, rulesSetting, secondsAgo } from './setting.js';

const { databaseOf, seed } = rulesSetting('demo-owners', { 'companies/a': {} });

const sendFeedback = (caller, fields) =>
  isAllowed(
    addDoc(collection(databaseOf(caller), 'feedback'), {
      userId: 'employee',
      rating: 5,
      comment: '',
      createdAt: serverTimestamp(),
      format: 1,
      ...fields,
    }),
  );
const changeUser = (caller, fields) =>
  isAllowed(updateDoc(doc(databaseOf(caller), 'users/employee'), fields));
const readsCompany = (caller, claims) =>
  isAllowed(getDoc(doc(databaseOf(caller, claims), 'companies/a')));

test.each(CALLERS)(
  "only the owner writes feedback or the biometric setting in the owner's name: %s",
  async caller => {
    expect(await sendFeedback(caller)).toBe(caller === 'employee');
    expect(await changeUser(caller, { biometricEnabled: true })).toBe(
      caller === 'employee',
    );
  },
);

test.each([
  { rating: 0 },
  { rating: 6 },
  { rating: 4.5 },
  { rating: '5' },
  { comment: 7 },
  { createdAt: new Date(0) },
  { format: 2 },
  { extra: true },
])('feedback with %j is refused', async fields => {
  expect(await sendFeedback('employee', fields)).toBe(false);
});

test.each(['x', 'ç', '🙂', '\n'])(
  'a comment of %j is counted as the form counts it',
  async character => {
    expect(
      await sendFeedback('employee', {
        comment: character.repeat(MAX_COMMENT_LENGTH),
      }),
    ).toBe(true);
    expect(
      await sendFeedback('employee', {
        comment: character.repeat(MAX_COMMENT_LENGTH + 1),
      }),
    ).toBe(false);
  },
);

test.each([
  { biometricEnabled: 'yes' },
  { validAfter: 0 },
  { biometricEnabled: false, memberships: [] },
  { companyByRole: { manager: 'a' } },
])('a user cannot set %j', async fields => {
  expect(await changeUser('employee', fields)).toBe(false);
});

test('access needs both the role claim and the membership', async () => {
  expect(await readsCompany('manager')).toBe(true);
  expect(await readsCompany('manager', { roles: ['employee'] })).toBe(false);
  expect(
    await readsCompany('employee', {
      roles: ['manager'],
      memberships: ['manager:a'],
    }),
  ).toBe(false);
});

test('no query spans companies', async () => {
  expect(
    await isAllowed(getDocs(collectionGroup(databaseOf('manager'), 'lines'))),
  ).toBe(false);
});

test('a sign-in ends after 30 days, or when the password changes', async () => {
  const lasts = SIGN_IN_LASTS_MS / 1000;
  expect(
    await readsCompany('manager', { auth_time: secondsAgo(lasts - 600) }),
  ).toBe(true);
  expect(
    await readsCompany('manager', { auth_time: secondsAgo(lasts + 1) }),
  ).toBe(false);

  await seed({ 'users/manager': { validAfter: secondsAgo(120) } });
  expect(await readsCompany('manager', { auth_time: secondsAgo(600) })).toBe(
    false,
  );
  expect(await readsCompany('manager')).toBe(true);
});
