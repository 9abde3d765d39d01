import { collection, doc, onSnapshot, query } from 'firebase/firestore';
import { toRefusal } from './errors';

function plain(snapshot) {
  const data = snapshot.data();
  return data && !data.deleted ? { ...data, id: snapshot.id } : null;
}

// Offline, Firestore "succeeds" with whatever its cache holds, so only confirmed snapshots count as data.
const watch =
  (target, read) =>
  ({ onData, onStale, onError }) =>
    onSnapshot(
      target,
      { includeMetadataChanges: true },
      snapshot =>
        snapshot.metadata.fromCache ? onStale?.() : onData(read(snapshot)),
      error => onError?.(toRefusal(error)),
    );

export const watchDocument = (db, path, shape = data => data) =>
  watch(doc(db, ...path), snapshot => {
    const data = plain(snapshot);
    return data && shape(data);
  });

export const watchCollection = (db, path, ...constraints) =>
  watch(query(collection(db, ...path), ...constraints), snapshot =>
    snapshot.docs.map(plain).filter(Boolean),
  );

export const inCompany = ({ companyId }, ...path) => [
  'companies',
  companyId,
  ...path,
];
