import { saoPauloDay } from './days.js';
import { textLength } from './text.js';
import { isAllowedVisitDate } from './visitDates.js';

const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 1000;

export const TICKET_CATEGORIES = {
  mobile: [
    'noSignal',
    'mobileData',
    'calls',
    'roaming',
    'sim',
    'billing',
    'other',
  ],
  fixed_phone: ['noDialTone', 'noise', 'calls', 'billing', 'other'],
  fixed_internet: ['noConnection', 'slow', 'equipment', 'billing', 'other'],
};

export const SERVICE_TYPES = Object.keys(TICKET_CATEGORIES);

export const isOpenTicket = status =>
  status !== 'resolved' && status !== 'cancelled';

/** The error code of each faulty field of the ticket form. */
export function ticketFaults(
  { serviceType, serviceRef, category, description, preferredDate },
  now,
) {
  const length = textLength(description);
  const isDateAllowed =
    !preferredDate ||
    (serviceType !== 'mobile' && isAllowedVisitDate(preferredDate, now));
  return {
    ...(!serviceRef && { serviceRef: 'serviceMissing' }),
    ...(!TICKET_CATEGORIES[serviceType].includes(category) && {
      category: 'categoryMissing',
    }),
    ...(length < MIN_DESCRIPTION_LENGTH && {
      description: 'descriptionTooShort',
    }),
    ...(length > MAX_DESCRIPTION_LENGTH && {
      description: 'descriptionTooLong',
    }),
    ...(!isDateAllowed && { preferredDate: 'visitDateInvalid' }),
  };
}

/** Upcoming visits first, soonest on top; then the rest, latest on top. */
export function sortVisits(visits, now) {
  const today = saoPauloDay(now);
  const slotOf = visit => `${visit.date} ${visit.period === 'morning' ? 0 : 1}`;
  const isUpcoming = visit =>
    visit.status === 'scheduled' && visit.date >= today;
  const inOrder = [...visits].sort((a, b) => (slotOf(a) < slotOf(b) ? -1 : 1));
  return [
    ...inOrder.filter(isUpcoming),
    ...inOrder.filter(visit => !isUpcoming(visit)).reverse(),
  ];
}
