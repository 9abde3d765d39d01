import { Refusal } from '../domain/index.js';
import { writeHistory } from './history.js';
import { requireLine, updateLine } from './lineDocuments.js';

/**
 * An order kind that holds one of a line's slots while it is pending.
 * `open(docs, {line, order, input})` checks the rule and returns its params.
 */
export const lineOrderKind = ({
  slot,
  slotTakenCode = 'changePending',
  open,
  settle,
  ...kind
}) => ({
  ...kind,

  async open(docs, order, input, caller) {
    const line = await requireLine(
      docs,
      order.companyId,
      caller.lineId ?? input.lineId,
    );
    if (line.pending[slot]) {
      throw new Refusal(slotTakenCode);
    }
    const params = {
      ...(await open(docs, { line, order, input })),
      lineId: line.id,
      msisdn: line.msisdn,
    };
    const held = {
      orderId: order.id,
      kind: order.kind,
      createdAt: order.createdAt,
      enabled: params.enabled ?? null,
    };
    await updateLine(docs, order.companyId, line.id, ({ pending }) => ({
      pending: { ...pending, [slot]: held },
    }));
    await writeHistory(docs, { ...order, params });
    return params;
  },

  async settle(docs, order) {
    await updateLine(
      docs,
      order.companyId,
      order.params.lineId,
      ({ pending }) => ({ pending: { ...pending, [slot]: null } }),
    );
    await writeHistory(docs, order);
    await settle?.(docs, order);
  },
});
