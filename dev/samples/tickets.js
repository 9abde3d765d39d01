import {
  DAY_MS,
  digitsOf,
  HOUR_MS,
  isoTime,
  saoPauloDay,
} from '../../functions/domain/index.js';
import { moveTicket, ticket } from '../carrier/support.js';

const MOBILE = { serviceType: 'mobile', serviceRef: 'line-6' };
const FIXED = { serviceType: 'fixed_internet', serviceRef: 'fibra-matriz' };

const STORIES = [
  {
    ...FIXED,
    category: 'slow',
    description: 'A internet da matriz cai várias vezes no período da tarde.',
    steps: ['in_progress', 'visit_scheduled'],
  },
  {
    ...MOBILE,
    category: 'roaming',
    description: 'O aparelho não registra na rede em Buenos Aires.',
    steps: ['in_progress'],
  },
  {
    ...MOBILE,
    category: 'calls',
    description: 'As ligações caem depois de poucos segundos.',
    steps: ['in_progress', 'resolved'],
  },
  {
    ...FIXED,
    category: 'equipment',
    description: 'O roteador reinicia sozinho desde a queda de energia.',
    steps: ['visit_scheduled', 'resolved'],
  },
];

export function addTickets(
  world,
  { companyId, ticketCount, fixedServices, requesterId, random },
) {
  const stories = STORIES.filter(
    story => story.serviceType === 'mobile' || fixedServices.length > 0,
  );
  for (let age = ticketCount - 1; age >= 0; age--) {
    const { steps, ...story } = stories[age % stories.length];
    const openedAt =
      world.clock.now() - DAY_MS - Math.round(Math.sqrt(age) * 9 * DAY_MS);
    const ticketId = `ticket-${age + 1}`;
    const protocol = digitsOf(saoPauloDay(openedAt)) + random.digits(8);
    ticket(world, {
      id: ticketId,
      companyId,
      requesterId,
      params: {
        ...story,
        protocol,
        preferredDate: null,
        createdAt: isoTime(openedAt),
      },
    });
    steps.forEach((status, index) => {
      const after =
        status === 'resolved' ? 7 * DAY_MS : (index + 1) * 11 * HOUR_MS;
      moveTicket(world, { companyId, ticketId, status, at: openedAt + after });
    });
  }
}
