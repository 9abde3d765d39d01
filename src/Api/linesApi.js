import { limit, orderBy, where } from 'firebase/firestore';
import { inCompany, watchCollection, watchDocument } from './watch';

export const linesApi = ({ db, client }) => ({
  reads: {
    directory: membership =>
      watchCollection(db, inCompany(membership, 'directory')),
    line: (membership, lineId) =>
      watchDocument(db, inCompany(membership, 'lines', lineId)),
    lineHistory: (membership, lineId, count) =>
      watchCollection(
        db,
        inCompany(membership, 'lines', lineId, 'history'),
        orderBy('createdAt', 'desc'),
        limit(count),
      ),
    latestSimSwaps: (membership, lineId) =>
      watchCollection(
        db,
        inCompany(membership, 'simSwaps'),
        where('lineId', '==', lineId),
        orderBy('createdAt', 'desc'),
        limit(1),
      ),
    overdueRoaming: (membership, today, count) =>
      watchCollection(
        db,
        inCompany(membership, 'lines'),
        where('roamingUntil', '<', today),
        limit(count),
      ),
  },

  renameLine: (membership, input) =>
    client.call('renameLine', membership.id, input),
  setRoamingEnd: (membership, input) =>
    client.call('setRoamingEnd', membership.id, input),
});
