/** A deleted record stays as `{deleted, version}`, so that a late copy cannot revive it. */
export const unlessDeleted = data => (data && !data.deleted ? data : null);

export const rowsOf = snapshot =>
  snapshot.docs
    .map(doc => ({ ...doc.data(), id: doc.id }))
    .filter(unlessDeleted);

export const readDocument = async (db, path) =>
  unlessDeleted((await db.doc(path).get()).data());

export const readRows = async query => rowsOf(await query.get());

export const chunksOf = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
