import { companyPath } from '../company/paths.js';
import { countOpenTickets, ticketRecordType } from './ticketDocuments.js';
import { ticketOrder } from './ticketOrder.js';

const visitRecordType = {
  path: ({ feedId, id }) => companyPath(feedId, 'visits', id),

  toDocument({ data }, before) {
    const hasMoved =
      before && (before.date !== data.date || before.period !== data.period);
    return {
      ...data,
      movedFrom: hasMoved
        ? { date: before.date, period: before.period }
        : before?.movedFrom ?? null,
    };
  },
};

export const support = ({ db }) => ({
  recordTypes: { ticket: ticketRecordType, visit: visitRecordType },
  refreshers: { openTickets: companyId => countOpenTickets(db, companyId) },
  orderKinds: { ticket: ticketOrder },
});
