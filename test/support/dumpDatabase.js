/** Every document under a database or a document, by path. */
export async function dumpDatabase(parent) {
  const collections = await parent.listCollections();
  const refs = (
    await Promise.all(collections.map(collection => collection.listDocuments()))
  ).flat();
  const parts = await Promise.all(
    refs.map(async ref => {
      const data = (await ref.get()).data();
      return {
        ...(data && { [ref.path]: data }),
        ...(await dumpDatabase(ref)),
      };
    }),
  );
  return Object.assign({}, ...parts);
}
