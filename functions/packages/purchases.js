import { z } from 'zod';
import { cents, id, recordId } from '../carrier/contract/fields.js';
import { companyPath } from '../company/paths.js';
import {
  notActiveFault,
  ORDER_PATIENCE_MS,
  refuseIf,
} from '../domain/index.js';
import { updateLine } from '../lines/lineDocuments.js';
import { lineOrderKind } from '../lines/lineOrderKind.js';

export const offerPath = offerId => `packageOffers/${offerId}`;

const purchasePath = (companyId, purchaseId) =>
  companyPath(companyId, 'purchases', purchaseId);

const shownStatus = carrierStatus =>
  carrierStatus === 'reversed' ? 'failed' : 'active';

export const purchaseRecordType = {
  path: record => purchasePath(record.feedId, record.id),

  toDocument({ data }, before) {
    // Only its order ends "pending", and a failed one is being voided, whatever the feed says meanwhile.
    const orderDecides = ['pending', 'failed'].includes(before?.status);
    return {
      ...before,
      ...data,
      carrierStatus: data.status,
      status: orderDecides ? before.status : shownStatus(data.status),
    };
  },
};

export const purchase = lineOrderKind({
  slot: 'purchase',
  slotTakenCode: 'purchasePending',
  roles: ['employee'],
  deadlineMs: ORDER_PATIENCE_MS,
  input: z.object({
    offerId: id,
    shownPriceCents: cents,
    lastPurchaseId: recordId.nullable(),
  }),

  async open(
    docs,
    { line, order, input: { offerId, shownPriceCents, lastPurchaseId } },
  ) {
    refuseIf(notActiveFault(line));
    // The slot alone would let a rival request through as soon as a quick carrier had freed it.
    refuseIf(line.lastPurchaseId !== lastPurchaseId && 'purchaseJustMade');
    const offer = await docs.get(offerPath(offerId));
    refuseIf(!offer && 'offerUnavailable');
    refuseIf(offer.priceCents !== shownPriceCents && 'priceChanged');

    const { name, kind, amount, priceCents, validityDays } = offer;
    docs.set(purchasePath(order.companyId, order.id), {
      offerId,
      name,
      kind,
      amount,
      priceCents,
      validityDays,
      lineId: line.id,
      buyerId: order.userId,
      status: 'pending',
      createdAt: order.createdAt,
      deadlineAt: order.deadlineAt,
      expiresAt: null,
    });
    await updateLine(docs, order.companyId, line.id, () => ({
      lastPurchaseId: order.id,
    }));
    return { offerId, name, priceCents };
  },

  async settle(docs, order) {
    const path = purchasePath(order.companyId, order.id);
    const stored = await docs.get(path);
    if (stored) {
      const status =
        order.status === 'done' ? shownStatus(stored.carrierStatus) : 'failed';
      docs.set(path, { ...stored, status, reason: order.reason });
    }
  },
});
