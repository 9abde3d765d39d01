import {
  DAY_MS,
  isoTime,
  notActiveFault,
  refuseIf,
} from '../../functions/domain/index.js';
import { planOf, publishAllowance } from './allowance.js';
import { lineOf } from './lines.js';

export function purchase(world, order) {
  const { id: orderId, companyId, requesterId } = order;
  const { lineId, offerId, priceCents } = order.params;
  const offer = world.get('catalog', 'packageOffer', offerId);
  refuseIf(notActiveFault(lineOf(world, order)));
  refuseIf(!offer && 'offerUnavailable');
  refuseIf(offer.priceCents !== priceCents && 'priceChanged');

  const now = world.clock.now();
  const expiresAt = now + offer.validityDays * DAY_MS;
  const plan = planOf(world, companyId, lineId);
  plan.packages.push({
    orderId,
    kind: offer.kind,
    amount: offer.amount,
    expiresAt,
  });
  world.ledger.push({
    orderId,
    companyId,
    lineId,
    description: `Pacote ${offer.name}`,
    amountCents: priceCents,
  });

  return [
    world.put(companyId, 'purchase', orderId, {
      ...offer,
      lineId,
      offerId,
      buyerId: requesterId,
      status: 'active',
      createdAt: isoTime(now),
      expiresAt: isoTime(expiresAt),
    }),
    publishAllowance(world, plan),
  ];
}

export function reversePurchase(world, orderId) {
  const charge = world.ledger.find(entry => entry.orderId === orderId);
  if (!charge) {
    return [];
  }
  const plan = planOf(world, charge.companyId, charge.lineId);
  plan.packages = plan.packages.filter(each => each.orderId !== orderId);
  world.ledger.push({
    ...charge,
    billed: false,
    description: `Estorno: ${charge.description}`,
    amountCents: -charge.amountCents,
  });
  return [
    world.patch(charge.companyId, 'purchase', orderId, { status: 'reversed' }),
    publishAllowance(world, plan),
  ];
}
