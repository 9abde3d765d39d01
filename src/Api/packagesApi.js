import { limit, orderBy, where } from 'firebase/firestore';
import { inCompany, watchCollection } from './watch';

export function packagesApi({ db }) {
  const ownPurchases = (membership, ...constraints) =>
    watchCollection(
      db,
      inCompany(membership, 'purchases'),
      where('buyerId', '==', membership.userId),
      where('lineId', '==', membership.lineId),
      ...constraints,
    );

  return {
    reads: {
      packageOffers: () =>
        watchCollection(db, ['packageOffers'], orderBy('amount')),
      purchases: (membership, count) =>
        ownPurchases(membership, orderBy('createdAt', 'desc'), limit(count)),
      packagesValidSince: (membership, day) =>
        ownPurchases(
          membership,
          where('expiresAt', '>=', day),
          orderBy('expiresAt'),
        ),
    },
  };
}
