// Fails a test whose server code built a query that production has no index for.
import { CollectionGroup, Firestore, Query } from 'firebase-admin/firestore';
import { hasIndex } from './hasIndex.js';
import { readJson } from './readJson.js';

const definitions = readJson('firestore.indexes.json');
const shapes = new WeakMap();
const unrefined = new Set();

const shapeOf = query =>
  shapes.get(query) ?? { collection: query.id, filters: [], orders: [] };

function observe(prototype, method, describe) {
  const original = prototype[method];
  prototype[method] = function (...args) {
    const query = original.apply(this, args);
    unrefined.delete(shapes.get(this));
    shapes.set(query, describe(shapeOf(this), args, query));
    unrefined.add(shapes.get(query));
    return query;
  };
}

observe(
  Firestore.prototype,
  'collectionGroup',
  (shape, [collection], query) => ({
    ...shape,
    collection,
    isGroup: query instanceof CollectionGroup,
  }),
);
observe(Query.prototype, 'where', (shape, filter) => ({
  ...shape,
  filters: [...shape.filters, filter],
}));
observe(Query.prototype, 'orderBy', (shape, order) => ({
  ...shape,
  orders: [...shape.orders, order],
}));

afterEach(() => {
  const missing = [...unrefined].filter(shape => !hasIndex(definitions, shape));
  unrefined.clear();
  expect(missing).toEqual([]);
});
