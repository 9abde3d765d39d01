import { offerPath, purchase, purchaseRecordType } from './purchases.js';

export const packages = () => ({
  recordTypes: {
    packageOffer: { path: ({ id }) => offerPath(id) },
    purchase: purchaseRecordType,
  },
  orderKinds: { purchase },
});
