import { isPastLastDay } from '@alinha/functions/domain';
import { useAction } from './useAction';
import { useMembership } from './useMembership';
import { useNow } from './usePhone';
import { joinReads, useRead } from './useRead';
import { useServices } from './useServices';

export const useRedemptions = () => useRead('redemptions');

export function useBenefits() {
  const now = useNow();
  return joinReads(
    [useRead('benefitOffers'), useRedemptions()],
    (offers, redemptions) =>
      offers
        .filter(offer => !isPastLastDay(offer.expiresAt, now))
        .map(offer => ({
          ...offer,
          redemption: redemptions.find(({ id }) => id === offer.id),
        })),
  );
}

export const useBenefit = offerId =>
  joinReads(
    [useBenefits()],
    offers => offers.find(({ id }) => id === offerId) ?? null,
  );

export function useRedeem(offerId) {
  const { api } = useServices();
  const membership = useMembership();
  return useAction(() => api.redeemBenefit(membership, { offerId }));
}
