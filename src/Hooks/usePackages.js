import { HOUR_MS, orderIdOf, purchaseStatus } from '@alinha/functions/domain';
import { useMembership } from './useMembership';
import { useOrder } from './useOrder';
import { usePagedRead } from './usePagedRead';
import { useNow } from './usePhone';
import { joinReads, useRead } from './useRead';
import { useLineWithUsage } from './useUsage';

const OUTCOME_SHOWN_MS = HOUR_MS;

export const useOwnLine = () => useLineWithUsage(useMembership().lineId);

export function useActivePackages(line) {
  const now = useNow();
  const { data = [] } = useRead('packagesValidSince', line.cycleStart);
  return data.filter(purchase => purchaseStatus(purchase, now) === 'active');
}

export const usePackages = () =>
  joinReads(
    [usePagedRead('purchases'), useRead('packageOffers'), useOwnLine()],
    (purchases, offers, own) => ({ purchases, offers, ...own }),
  );

function progressOf({ phase, intent, error }, latest, { userId, now }) {
  if (error) {
    return { step: 'failed', error };
  }
  if (phase === 'checking') {
    return { step: 'checking' };
  }
  // Until the list has this order, its newest entry is an earlier purchase.
  const isListBehind =
    intent && latest?.id !== orderIdOf(userId, intent.requestId);
  if (phase === 'sending' || isListBehind) {
    return { step: 'sending' };
  }
  const isWorthShowing =
    latest &&
    (latest.status === 'pending' ||
      now - Date.parse(latest.createdAt) < OUTCOME_SHOWN_MS);
  return isWorthShowing ? { step: latest.status, purchase: latest } : null;
}

/** Buys, and tells how the latest purchase stands. */
export function usePurchase(line, latest) {
  const { userId } = useMembership();
  const now = useNow();
  const order = useOrder(({ kind }) => kind === 'purchase');

  return {
    progress: progressOf(order, latest, { userId, now }),
    isUnsettled: Boolean(order.intent || line.pending.purchase),
    buy: offer =>
      order.place('purchase', {
        offerId: offer.id,
        shownPriceCents: offer.priceCents,
        lastPurchaseId: line.lastPurchaseId,
      }),
  };
}
