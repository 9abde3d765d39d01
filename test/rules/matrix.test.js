import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { readJson } from '../support/readJson.js';
import { CALLERS, isAllowed, rulesSetting } from './setting.js';

const MANAGER = ['manager'];
const EMPLOYEE = ['employee'];
const BOTH = ['employee', 'manager'];

const readBy = (callers, data) => ({ get: callers, list: callers, data });
const ownedThrough = (name, field) => ({
  [`companies/a/${name}/own`]: readBy(BOTH, {
    [field]: 'employee',
    lineId: 'own',
  }),
  [`companies/a/${name}/by-the-manager`]: readBy(MANAGER, {
    [field]: 'manager',
    lineId: 'own',
  }),
  [`companies/a/${name}/for-another-line`]: readBy(MANAGER, {
    [field]: 'employee',
    lineId: 'other',
  }),
  [`companies/a/${name}/unfiltered`]: readBy(MANAGER),
});

// Who may get each document, and list those with the same fields. Nobody may write any of them this way.
const MATRIX = {
  'config/app': { get: CALLERS },
  'packageOffers/offer': readBy(EMPLOYEE),
  'benefitOffers/for-managers': readBy(['manager', 'otherManager'], {
    audience: 'manager',
  }),
  'benefitOffers/for-employees': readBy(EMPLOYEE, { audience: 'employee' }),
  'benefitOffers/for-all': readBy([...BOTH, 'otherManager'], {
    audience: 'all',
  }),
  'users/manager': { get: MANAGER },
  'users/unlinked': { get: ['unlinked'] },
  'users/manager/memberships/manager:a': {},
  'users/manager/memberships/manager:a/messages/message': readBy(MANAGER),
  'users/removedManager/memberships/manager:a/messages/message': {},
  'users/employee/redemptions/offer': readBy(EMPLOYEE),
  'feedback/feedback': { data: { userId: 'manager' } },
  'orders/manager:request': {
    get: MANAGER,
    data: { membershipId: 'manager:a' },
  },
  'orders/employee:request': {
    get: EMPLOYEE,
    data: { membershipId: 'employee:a' },
  },
  'orders/removedManager:request': { data: { membershipId: 'manager:a' } },
  'imports/a': { get: BOTH },
  'companies/a': { get: MANAGER },
  'companies/a/summary/home': readBy(MANAGER),
  'companies/a/directory/0': readBy(MANAGER),
  'companies/a/lines/own': {
    get: BOTH,
    list: MANAGER,
    data: { cycleStart: '2027-03-05' },
  },
  'companies/a/lines/other': readBy(MANAGER),
  'companies/a/lines/own/history/entry': readBy(MANAGER),
  'companies/a/simSwaps/swap': readBy(MANAGER, { lineId: 'own' }),
  'companies/a/usage/own:2027-03-05': { get: BOTH, list: MANAGER },
  'companies/a/usage/own:2027-02-05': readBy(MANAGER),
  'companies/a/usage/other:2027-03-05': readBy(MANAGER),
  'companies/a/usageOverviews/2027-03-05': readBy(MANAGER),
  'companies/a/usageParts/2027-03-05': {},
  'companies/a/bills/bill': readBy(MANAGER),
  'companies/a/bills/bill/charges/1-0': readBy(MANAGER),
  'companies/a/billComparisons/bill': readBy(MANAGER),
  ...ownedThrough('purchases', 'buyerId'),
  ...ownedThrough('tickets', 'requesterId'),
  ...ownedThrough('visits', 'requesterId'),
  ...Object.fromEntries(
    [
      'feeds',
      'syncRequests',
      'staleNotes',
      'setAside',
      'throttles',
      'protocols',
    ].map(name => [`${name}/a`, {}]),
  ),
};

const { databaseOf } = rulesSetting(
  'demo-matrix',
  Object.fromEntries(
    Object.entries(MATRIX).map(([path, { data = {} }]) => [path, data]),
  ),
);

describe.each(CALLERS)('%s', caller => {
  let db;
  beforeAll(() => {
    db = databaseOf(caller);
  });

  test.each(Object.entries(MATRIX))(
    '%s',
    async (path, { get = [], list = [], data = {} }) => {
      const ref = doc(db, path);
      const siblings = collection(db, ref.parent.path);
      expect({
        get: await isAllowed(getDoc(ref)),
        list: await isAllowed(
          getDocs(
            query(
              siblings,
              ...Object.entries(data).map(([field, value]) =>
                where(field, '==', value),
              ),
            ),
          ),
        ),
        create: await isAllowed(setDoc(doc(siblings, `${caller}:new`), data)),
        update: await isAllowed(updateDoc(ref, { changed: true })),
        delete: await isAllowed(deleteDoc(ref)),
      }).toEqual({
        get: get.includes(caller),
        list: list.includes(caller),
        create: false,
        update: false,
        delete: false,
      });
    },
  );
});

test('the matrix has every collection of the saved database sample', () => {
  const collectionsOf = paths => [
    ...new Set(paths.map(path => path.split('/').at(-2))),
  ];
  expect(collectionsOf(Object.keys(MATRIX))).toEqual(
    expect.arrayContaining(
      collectionsOf(
        Object.keys(readJson('test/functions/format1.json').documents),
      ),
    ),
  );
});
