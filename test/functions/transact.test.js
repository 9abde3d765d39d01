import { GrpcStatus } from 'firebase-admin/firestore';
import { readDocument } from '../../functions/firestore/documents.js';
import { transact } from '../../functions/firestore/transact.js';
import { sceneForEachTest } from '../support/scene.js';

const scene = sceneForEachTest();

test('a transaction that was closed under a read starts over, and sees its own writes', async () => {
  const closed = Object.assign(new Error('Transaction is invalid or closed.'), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });
  let attempts = 0;
  const db = {
    doc: path => scene.db.doc(path),
    runTransaction: work =>
      scene.db.runTransaction(transaction =>
        work(
          ++attempts === 1
            ? { getAll: () => Promise.reject(closed) }
            : transaction,
        ),
      ),
  };

  await transact(db, async docs => {
    await docs.merge('feeds/a', { first: 1 });
    await docs.merge('feeds/a', { second: 2 });
  });
  expect(attempts).toBe(2);
  expect(await readDocument(scene.db, 'feeds/a')).toEqual({
    first: 1,
    second: 2,
    format: 1,
  });
});
