import { randomIccid } from '../../dev/samples/identifiers.js';
import { addDays, saoPauloDay } from '../../functions/domain/index.js';
import { ticketFor } from '../support/orderInputs.js';

export const LINES_PER_COMPANY = 30;

/** A random request of this user, as `[function, input]`. */
export function randomRequest(
  { random, world },
  { role, lineId: ownLine, lastPurchaseId },
) {
  const lineId = `line-${random.between(1, LINES_PER_COMPANY)}`;
  const offer = random.pick(world.list('catalog', 'packageOffer'));
  const order = (kind, input) => [
    'placeOrder',
    { kind, input, requestId: random.digits(16) },
  ];
  const purchase = order('purchase', {
    offerId: offer.id,
    shownPriceCents: offer.priceCents,
    lastPurchaseId,
  });

  return random.pick(
    role === 'employee'
      ? [
          purchase,
          purchase,
          purchase,
          purchase,
          order('ticket', ticketFor(ownLine)),
          ['redeemBenefit', { offerId: 'cinema' }],
        ]
      : [
          order('roaming', { lineId, enabled: true }),
          order('roaming', { lineId, enabled: false }),
          order(random.chance(0.4) ? 'suspend' : 'reactivate', { lineId }),
          order('reactivate', { lineId }),
          order('simSwap', {
            lineId,
            iccid: randomIccid(random),
            reason: 'Lost',
          }),
          order('ticket', ticketFor(lineId)),
          ['renameLine', { lineId, label: `Line ${random.digits(4)}` }],
          [
            'setRoamingEnd',
            {
              lineId,
              lastDay: addDays(saoPauloDay(Date.now()), random.between(0, 3)),
            },
          ],
        ],
  );
}

/** Something that the carrier does by itself. */
export function carrierEvent({ random, world, controls }, companyId) {
  const recent = world.history(companyId).slice(-40);
  random.pick([
    () => controls.releaseOrders({ companyId }),
    () => controls.releaseOrders({ companyId, reason: 'creditLimit' }),
    () =>
      controls.finishSimSwaps({
        companyId,
        status: random.pick(['done', 'rejected']),
      }),
    () =>
      controls.moveTicket({
        companyId,
        status: random.pick(['in_progress', 'visit_scheduled', 'resolved']),
      }),
    () =>
      world.patch('catalog', 'packageOffer', 'data-1gb', {
        priceCents: random.between(1000, 2000),
      }),
    () =>
      world.publish(
        companyId,
        recent.filter(() => random.chance(0.3)).reverse(),
      ),
    () => {
      const lineId = `line-${random.between(1, LINES_PER_COMPANY)}`;
      [true, false].forEach(roamingEnabled =>
        world.patch(companyId, 'line', lineId, { roamingEnabled }),
      );
      world.publish(companyId, world.history(companyId).splice(-2).reverse());
    },
  ])();
}
