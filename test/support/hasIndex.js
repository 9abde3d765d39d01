const EQUALITIES = ['==', 'in'];

/**
 * Whether production Firestore could serve a query; the emulator serves them all.
 * `filters` are `[field, operator]`, and `orders` are `[field, direction]`.
 */
export function hasIndex(
  { indexes, fieldOverrides },
  { collection, isGroup, filters, orders },
) {
  const equal = filters
    .filter(([, operator]) => EQUALITIES.includes(operator))
    .map(([field]) => field);
  const ranged = filters
    .filter(([field]) => !equal.includes(field))
    .map(([field]) => [field, 'asc']);
  const sorted = [...new Map([...ranged, ...orders])].map(
    ([field, direction]) => [
      field,
      direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
    ],
  );
  const scope = isGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  const fields = [...equal, ...sorted.map(([field]) => field)];

  if (sorted.length === 0 || fields.length === 1) {
    return fields.every(field => {
      const override = fieldOverrides.find(
        each => each.collectionGroup === collection && each.fieldPath === field,
      );
      return override
        ? override.indexes.some(each => each.queryScope === scope)
        : !isGroup;
    });
  }
  return indexes.some(
    index =>
      index.collectionGroup === collection &&
      index.queryScope === scope &&
      index.fields
        .slice(0, equal.length)
        .every(({ fieldPath }) => equal.includes(fieldPath)) &&
      index.fields
        .slice(equal.length)
        .map(({ fieldPath, order }) => [fieldPath, order])
        .join() === sorted.join(),
  );
}
