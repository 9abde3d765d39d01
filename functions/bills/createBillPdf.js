import { z } from 'zod';
import { bearerToken } from '../access/transport.js';
import { id } from '../carrier/contract/fields.js';
import { companyPath } from '../company/paths.js';
import { LANGUAGES, Refusal } from '../domain/index.js';
import { readDocument } from '../firestore/documents.js';
import { billPath, readChargeRows } from './charges.js';

export function createBillPdf({ db, auth, clock, guard }) {
  const draw = guard({
    roles: ['manager'],
    rate: 'pdf',
    input: z.object({
      billId: id,
      form: z.enum(['simple', 'detailed']),
      language: z.enum(LANGUAGES),
    }),

    async run({ caller: { companyId }, input: { billId, form, language } }) {
      const [bill, company] = await Promise.all([
        readDocument(db, billPath(companyId, billId)),
        readDocument(db, companyPath(companyId)),
      ]);
      if (!bill || !company) {
        throw new Refusal('notFound');
      }
      const rows =
        form === 'detailed' &&
        (await readChargeRows(db, companyId, { ...bill, id: billId }));
      if (rows === null) {
        throw new Refusal('billChanged');
      }
      // Loaded here so that the other functions start without pdfkit.
      const { drawBill } = await import('./pdf/drawBill.js');
      return drawBill({ bill, company, rows, language, now: clock.now() });
    },
  });

  return async (request, response) => {
    const { membershipId, ...input } = request.query;
    const pdf = await draw({
      token: await bearerToken(auth, request),
      data: { membershipId, input },
    });
    response
      .set({ 'content-type': 'application/pdf', 'cache-control': 'no-store' })
      .send(pdf);
  };
}
