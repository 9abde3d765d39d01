import { DAY_MS, startOfSaoPauloDay } from './days.js';

export const purchaseStatus = ({ status, expiresAt }, now) =>
  status === 'active' && Date.parse(expiresAt) <= now ? 'expired' : status;

/** The cheapest data offer that is large enough and stays valid until the reset. */
export const cheapestCovering = (offers, { gapMb, resetsOn }, now) =>
  offers
    .filter(
      offer =>
        offer.kind === 'data' &&
        offer.amount >= gapMb &&
        now + offer.validityDays * DAY_MS >= startOfSaoPauloDay(resetsOn),
    )
    .sort((a, b) => a.priceCents - b.priceCents || b.amount - a.amount)[0] ??
  null;
