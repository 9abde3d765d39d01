import {
  isoTime,
  notActiveFault,
  notSuspendedFault,
  readOnlyFault,
  refuseIf,
} from '../../functions/domain/index.js';

export function lineOf(world, { companyId, params }) {
  const line = world.get(companyId, 'line', params.lineId);
  refuseIf(!line && 'serviceUnknown');
  return line;
}

const change = (faultOf, fieldsOf) => (world, order) => {
  refuseIf(faultOf(lineOf(world, order), order.params));
  return [
    world.patch(
      order.companyId,
      'line',
      order.params.lineId,
      fieldsOf(order.params),
    ),
  ];
};

export const lineOrders = {
  roaming: change(
    (line, { enabled }) => (enabled ? notActiveFault(line) : null),
    ({ enabled }) => ({ roamingEnabled: enabled }),
  ),
  suspend: change(notActiveFault, () => ({ status: 'suspended' })),
  reactivate: change(notSuspendedFault, () => ({ status: 'active' })),

  simSwap(world, order) {
    refuseIf(readOnlyFault(lineOf(world, order)));
    const swap = {
      ...order.params,
      status: 'requested',
      createdAt: isoTime(world.clock.now()),
    };
    return [world.put(order.companyId, 'simSwap', order.id, swap)];
  },
};

export function finishSimSwaps(world, { companyId, status }) {
  for (const swap of world
    .list(companyId, 'simSwap')
    .filter(each => each.status === 'requested')) {
    if (status === 'done') {
      world.patch(companyId, 'line', swap.lineId, { iccid: swap.newIccid });
    }
    world.patch(companyId, 'simSwap', swap.id, { status });
  }
}
