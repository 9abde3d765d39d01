import { z } from 'zod';
import { billPath } from '../bills/charges.js';
import { day, id } from '../carrier/contract/fields.js';
import {
  cleanText,
  refuseIf,
  ROLES,
  SERVICE_TYPES,
  ticketFaults,
} from '../domain/index.js';
import { issueProtocol } from './protocols.js';
import { serviceLabel } from './serviceLabel.js';
import { openTicket, recordDelivery } from './ticketDocuments.js';

export const ticketOrder = {
  roles: ROLES,
  rate: 'ticket',
  input: z.object({
    serviceType: z.enum(SERVICE_TYPES),
    serviceRef: id,
    category: z.string(),
    description: z.string(),
    preferredDate: day.nullable().default(null),
    charge: z.object({ billId: id, chargeId: id }).nullable().default(null),
  }),

  async open(docs, order, { charge, ...form }, caller) {
    const isOwnLine =
      form.serviceType === 'mobile' && form.serviceRef === caller.lineId;
    refuseIf(
      caller.role === 'employee' && (!isOwnLine || charge) && 'forbidden',
    );
    refuseIf(Object.values(ticketFaults(form, order.createdAt))[0]);
    const label = await serviceLabel(docs, order.companyId, form);
    refuseIf(!label && 'serviceUnknown');
    refuseIf(
      charge &&
        !(await docs.get(billPath(order.companyId, charge.billId))) &&
        'notFound',
    );

    const params = {
      ...form,
      description: cleanText(form.description),
      protocol: await issueProtocol(docs, order),
      createdAt: order.createdAt,
    };
    openTicket(docs, order, { ...params, charge, serviceLabel: label });
    return params;
  },

  settle: recordDelivery,
};
