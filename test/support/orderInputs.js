export const FIRST_PURCHASE = {
  offerId: 'data-1gb',
  shownPriceCents: 1490,
  lastPurchaseId: null,
};

export const ticketFor = lineId => ({
  serviceType: 'mobile',
  serviceRef: lineId,
  category: 'other',
  description: 'Nothing works here',
});
