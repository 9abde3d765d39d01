import { audiencesOf } from '@alinha/functions/domain';
import { orderBy, where } from 'firebase/firestore';
import { watchCollection } from './watch';

export const benefitsApi = ({ db, client }) => ({
  reads: {
    benefitOffers: ({ role }) =>
      watchCollection(
        db,
        ['benefitOffers'],
        where('audience', 'in', audiencesOf(role)),
      ),
    redemptions: ({ userId }) =>
      watchCollection(
        db,
        ['users', userId, 'redemptions'],
        orderBy('createdAt', 'desc'),
      ),
  },

  redeemBenefit: (membership, input) =>
    client.call('redeemBenefit', membership.id, input),
});
