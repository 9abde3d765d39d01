import { readFileSync } from 'node:fs';
import { createApi } from '../../src/Api/createApi';
import { hasIndex } from '../support/hasIndex';

jest.mock('firebase/app', () => ({ initializeApp() {} }));
jest.mock('firebase/auth', () => ({ initializeAuth() {} }));
jest.mock('firebase/functions', () => ({ getFunctions() {} }));
// Listening returns the shape of the query in place of a way to stop.
jest.mock('firebase/firestore', () => ({
  getFirestore() {},
  doc: () => null,
  collection: (...path) => path.at(-1),
  where: (...filter) => ({ filter }),
  orderBy: (...order) => ({ order }),
  limit: () => ({}),
  query: (collection, ...parts) => ({
    collection,
    filters: parts.map(part => part.filter).filter(Boolean),
    orders: parts.map(part => part.order).filter(Boolean),
  }),
  onSnapshot: shape => shape,
}));

const definitions = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
const queries = Object.values(createApi({ settings: {} }).reads)
  .flatMap(read =>
    ['manager', 'employee'].flatMap(role =>
      ['all', 'open'].map(filter => read({ role }, filter)({})),
    ),
  )
  .filter(Boolean);

test("every one of the app's queries has its index", () => {
  expect(queries.filter(query => !hasIndex(definitions, query))).toEqual([]);
});

test("every composite index but the server's own is needed by one of them", () => {
  const isNeeded = index =>
    queries.some(
      query =>
        !hasIndex(
          {
            ...definitions,
            indexes: definitions.indexes.filter(each => each !== index),
          },
          query,
        ),
    );
  expect(
    definitions.indexes
      .filter(index => !isNeeded(index))
      .map(index => index.collectionGroup),
  ).toEqual(['usage']);
});
