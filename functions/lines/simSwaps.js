import { z } from 'zod';
import { id } from '../carrier/contract/fields.js';
import { companyPath } from '../company/paths.js';
import {
  cleanText,
  newIccidFault,
  parseIccid,
  readOnlyFault,
  refuseIf,
  swapReasonFault,
} from '../domain/index.js';
import { noteSwapStatus } from './history.js';
import { lineOrderKind } from './lineOrderKind.js';

export const simSwapRecordType = {
  path: record => companyPath(record.feedId, 'simSwaps', record.id),

  async toDocument(record, _, docs) {
    await noteSwapStatus(docs, record.feedId, {
      ...record.data,
      id: record.id,
    });
    return record.data;
  },
};

export const simSwap = ({ db }) =>
  lineOrderKind({
    slot: 'sim',
    slotTakenCode: 'swapAlreadyRequested',
    roles: ['manager'],
    input: z.object({ lineId: id, iccid: z.string(), reason: z.string() }),

    async open(docs, { line, order, input }) {
      refuseIf(
        readOnlyFault(line) ??
          newIccidFault(input.iccid, line) ??
          swapReasonFault(input.reason),
      );
      const requested = await docs.query(
        db
          .collection(companyPath(order.companyId, 'simSwaps'))
          .where('lineId', '==', line.id)
          .where('status', '==', 'requested'),
      );
      refuseIf(requested.length > 0 && 'swapAlreadyRequested');
      return {
        newIccid: parseIccid(input.iccid).value,
        reason: cleanText(input.reason),
      };
    },
  });
