import {
  addDays,
  isBusinessDay,
  isOpenTicket,
  isoTime,
  visitDateRange,
} from '../../functions/domain/index.js';

const NOTES = {
  in_progress: 'Nossa equipe técnica está analisando o caso.',
  visit_scheduled: 'Agendamos a visita de um técnico.',
  resolved: 'Serviço normalizado.',
  cancelled: 'Chamado cancelado a pedido do cliente.',
};
const VISIT_STATUS_WHEN_CLOSED = { resolved: 'done', cancelled: 'cancelled' };

const businessDayFrom = day =>
  isBusinessDay(day) ? day : businessDayFrom(addDays(day, 1));

export const ticket = (world, { id, companyId, requesterId, params }) => [
  world.put(companyId, 'ticket', id, {
    ...params,
    requesterId,
    status: 'open',
    history: [{ status: 'open', at: params.createdAt, note: null }],
  }),
];

function scheduleVisit(
  world,
  companyId,
  moved,
  { at, date, period = 'morning' },
) {
  const { fixedServices } = world.get(companyId, 'company', companyId);
  world.put(companyId, 'visit', moved.id, {
    ticketId: moved.id,
    requesterId: moved.requesterId,
    lineId: moved.serviceType === 'mobile' ? moved.serviceRef : null,
    date:
      date ?? moved.preferredDate ?? businessDayFrom(visitDateRange(at).first),
    period,
    status: 'scheduled',
    address:
      fixedServices.find(each => each.id === moved.serviceRef)?.address ??
      'Sede da empresa',
  });
}

/** Without a `ticketId`, moves the company's latest open ticket. A ticket's visit shares its id. */
export function moveTicket(
  world,
  {
    companyId,
    ticketId,
    status,
    note = NOTES[status],
    at = world.clock.now(),
    ...visit
  },
) {
  const id =
    ticketId ??
    world.list(companyId, 'ticket').findLast(each => isOpenTicket(each.status))
      ?.id;
  const moved = world.get(companyId, 'ticket', id);
  if (!moved) {
    return;
  }
  if (status === 'visit_scheduled') {
    scheduleVisit(world, companyId, { ...moved, id }, { at, ...visit });
  } else if (
    !isOpenTicket(status) &&
    world.get(companyId, 'visit', id)?.status === 'scheduled'
  ) {
    world.patch(companyId, 'visit', id, {
      status: VISIT_STATUS_WHEN_CLOSED[status],
    });
  }
  world.patch(companyId, 'ticket', id, {
    status,
    history: [...moved.history, { status, at: isoTime(at), note }],
  });
}
