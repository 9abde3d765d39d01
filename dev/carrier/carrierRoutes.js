import { randomBytes } from 'node:crypto';
import express from 'express';
import { OPERATIONS } from '../../functions/carrier/contract/operations.js';
import { addDays, saoPauloDay } from '../../functions/domain/index.js';
import { chargesOf } from './billing.js';
import { answerTo, receiveOrder, voidOrder } from './orderDesk.js';
import { checkPassword } from './people.js';

const neverAnswer = () => {};
const hangUp = response => response.socket?.destroy();

/** What each fault does to a call: whether the carrier acts on it, and how it replies. */
const FAULTS = {
  none: {},
  refuse: { reason: 'overdueBill' },
  hold: { holds: true },
  stall: { holds: true, reply: neverAnswer },
  drop: { reply: hangUp },
  lose: { ignores: true, reply: hangUp },
  down: { ignores: true, reply: response => response.sendStatus(503) },
  error: { reply: response => response.sendStatus(500) },
  garble: { reply: response => response.type('json').send('{"status": "do') },
};

function redeem(world, { redemptionId }, _, { reason }) {
  if (reason) {
    return { status: 'refused', reason };
  }
  if (!world.redemptions.has(redemptionId)) {
    world.redemptions.set(redemptionId, {
      status: 'done',
      code: `ALN-${randomBytes(4).toString('hex').toUpperCase()}`,
      validUntil: addDays(saoPauloDay(world.clock.now()), 30),
    });
  }
  return world.redemptions.get(redemptionId);
}

const HANDLERS = {
  checkPassword: (world, _, body) => checkPassword(world, body),
  readFeed: (world, { feedId, cursor }) => world.page(feedId, cursor),
  readCharges: chargesOf,
  sendOrder: (world, { orderId }, body, fault) =>
    receiveOrder(world, { ...body, id: orderId }, fault),
  readOrder: (world, { orderId }) => answerTo(world, orderId),
  voidOrder: (world, { orderId }) => voidOrder(world, orderId),
  redeem,
};

/** The carrier's API. `faultFor(operation, params)` may answer `{fault, reason, delayMs}`. */
export function carrierRoutes({ world, key, faultFor, onChange }) {
  const router = express.Router();
  router.use((request, response, next) =>
    request.headers.authorization === `Bearer ${key}`
      ? next()
      : response.sendStatus(401),
  );

  for (const [name, { method, path, body }] of Object.entries(OPERATIONS)) {
    router[method](
      path.replace(/\{(\w+)\}/g, ':$1'),
      async (request, response) => {
        const params = { ...request.query, ...request.params };
        const chosen = await faultFor(name, params);
        const fault = { ...FAULTS[chosen?.fault], ...chosen };
        const result = fault.ignores
          ? null
          : HANDLERS[name](world, params, body?.parse(request.body), fault);
        setTimeout(
          () => (fault.reply ? fault.reply(response) : response.json(result)),
          fault.delayMs,
        );
        onChange();
      },
    );
  }
  return router;
}
