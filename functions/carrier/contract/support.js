import { z } from 'zod';
import { day, id, name, note, recordId, time } from './fields.js';

const status = z.enum([
  'open',
  'in_progress',
  'visit_scheduled',
  'resolved',
  'cancelled',
]);

const ticketRequest = z.object({
  protocol: z.string().regex(/^\d{6,24}$/),
  serviceType: z.enum(['mobile', 'fixed_phone', 'fixed_internet']),
  serviceRef: id.describe('The id of the line or fixed service.'),
  category: name,
  description: note,
  preferredDate: day.nullable(),
  createdAt: time,
});

export const ticket = ticketRequest
  .extend({
    requesterId: id.nullable().describe("The requester's subject."),
    status,
    history: z
      .array(z.object({ status, at: time, note: note.nullable() }))
      .max(50),
  })
  .describe("One that an order opened has the order's id.");

export const visit = z.object({
  ticketId: recordId,
  requesterId: id.nullable().describe('As on the ticket.'),
  lineId: id
    .nullable()
    .describe("The ticket's line; null for a fixed service."),
  date: day,
  period: z.enum(['morning', 'afternoon']),
  status: z.enum(['scheduled', 'done', 'missed', 'cancelled']),
  address: name,
});

export const supportOrders = { ticket: ticketRequest };
