import { z } from 'zod';
import { userPath } from '../access/people.js';
import { id } from '../carrier/contract/fields.js';
import {
  audiencesOf,
  isoTime,
  isPastLastDay,
  refuseIf,
  ROLES,
} from '../domain/index.js';
import { readDocument } from '../firestore/documents.js';
import { transact } from '../firestore/transact.js';

const offerPath = offerId => `benefitOffers/${offerId}`;

const redeemBenefit = ({ db, clock, carrier }) => ({
  roles: ROLES,
  input: z.object({ offerId: id }),

  async run({ caller: { userId, role }, input: { offerId } }) {
    const path = `${userPath(userId)}/redemptions/${offerId}`;
    const [redeemed, offer] = await Promise.all([
      readDocument(db, path),
      readDocument(db, offerPath(offerId)),
    ]);
    if (redeemed) {
      return;
    }
    refuseIf(
      !audiencesOf(role).includes(offer?.audience) && 'offerUnavailable',
    );
    refuseIf(isPastLastDay(offer.expiresAt, clock.now()) && 'offerExpired');

    const answer = await carrier.redeem(
      { redemptionId: `${userId}:${offerId}` },
      { offerId, subject: userId },
    );
    refuseIf(answer.reason);
    await transact(db, async docs => {
      if (!(await docs.get(path))) {
        const { code, validUntil } = answer;
        docs.set(path, {
          title: offer.title,
          code,
          validUntil,
          createdAt: isoTime(clock.now()),
        });
      }
    });
  },
});

export const benefits = tools => ({
  recordTypes: { benefitOffer: { path: record => offerPath(record.id) } },
  endpoints: { redeemBenefit: redeemBenefit(tools) },
});
