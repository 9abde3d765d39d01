// npm run soak -- [--seed 7] [--actions 2000]
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import pMap from 'p-map';
import { createRandom } from '../../dev/samples/createRandom.js';
import { connectAdmin } from '../../dev/stack/connectAdmin.js';
import { fromRoot } from '../../dev/stack/root.js';
import { DAY_MS, ORDER_PATIENCE_MS } from '../../functions/domain/index.js';
import { readDocument } from '../../functions/firestore/documents.js';
import { linePath } from '../../functions/lines/lineDocuments.js';
import { imported } from '../support/mirrored.js';
import { NO_DIFFERENCES, reconcile } from '../support/reconcile.js';
import { startTestStack } from '../support/startTestStack.js';
import { signInOverHttp } from '../support/wire.js';
import { carrierEvent, LINES_PER_COMPANY, randomRequest } from './actions.js';

const FAULTS = ['refuse', 'hold', 'drop', 'lose', 'error', 'garble'];
const USERS_AT_ONCE = 6;
const STALL_MS = 1000;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    actions: { type: 'string', default: '2000' },
  },
});
const stack = await startTestStack();
const { world, controls, restart } = stack.standIns;
const { db } = connectAdmin(stack.appSettings.projectId);
const companyIds = ['a', 'b', 'c'].map(
  letter => `soak-${values.seed}-${letter}`,
);

async function addUsers(companyId) {
  controls.addCompany({
    id: companyId,
    lineCount: LINES_PER_COMPANY,
    usageDays: 1,
  });
  const users = [];
  for (const [index, line] of world
    .list(companyId, 'line')
    .slice(0, 14)
    .entries()) {
    const membership =
      index % 2 === 0
        ? { role: 'employee', companyId, lineId: line.id }
        : { role: 'manager', companyId };
    const login = controls.addPerson({
      subject: `${companyId}-${index}`,
      name: line.holderLabel,
      phone: line.msisdn,
      password: 'soak',
    });
    controls.grant({ ...login, ...membership });
    users.push({
      ...membership,
      ...(await signInOverHttp({ ...login, ...membership })),
    });
  }
  await imported(db, companyId);
  return users;
}
const users = (await pMap(companyIds, addUsers, { concurrency: 1 })).flat();

const tally = { actions: 0, faults: 0, replies: {} };
const faultDice = createRandom(`faults ${values.seed}`);
let restarts = Promise.resolve();

// A stalled call ends when the carrier restarts, which cuts off every other call too.
const restartSoon = () => {
  restarts = restarts.then(() => world.clock.wait(STALL_MS)).then(restart);
};

controls.failWhen(() => {
  if (!faultDice.chance(0.3)) {
    return null;
  }
  tally.faults += 1;
  return faultDice.chance(0.03)
    ? { fault: 'stall', reply: restartSoon }
    : { fault: faultDice.pick(FAULTS) };
});

async function act(index) {
  const random = createRandom(`${values.seed} ${index}`);
  const user = random.pick(users);
  const line =
    user.lineId &&
    (await readDocument(db, linePath(user.companyId, user.lineId)));
  const [name, input] = randomRequest(
    { random, world },
    { ...user, lastPurchaseId: line?.lastPurchaseId ?? null },
  );

  // A double tap, or a phone that lost its connection and looks the order up.
  const echo =
    input.requestId &&
    random.chance(0.15) &&
    user.call(random.pick([name, 'lookUpOrder']), input);
  const [{ code, result }] = await Promise.all([user.call(name, input), echo]);
  const reply = `${input.kind ?? name} ${code ?? result?.status ?? 'done'}`;
  tally.replies[reply] = (tally.replies[reply] ?? 0) + 1;
  tally.actions += 1;

  if (random.chance(0.15)) {
    carrierEvent({ random, world, controls }, user.companyId);
  }
  if (random.chance(0.05)) {
    await controls.sweep({
      aheadMs: random.pick([0, 0, ORDER_PATIENCE_MS + index * 5000]),
    });
  }
}

await pMap(Array(Number(values.actions)).keys(), act, {
  concurrency: USERS_AT_ONCE,
});

controls.clearFaults();
await restarts;
controls.releaseOrders();
await controls.sweep({ aheadMs: DAY_MS });
await Promise.all(
  companyIds.map(companyId => stack.backend.syncFeed(companyId)),
);

const reports = await Promise.all(
  companyIds.map(companyId => reconcile({ db, world }, companyId)),
);
const differences = Object.keys(NO_DIFFERENCES).map(name => [
  name,
  reports.flatMap(report => report[name]),
]);
const result = {
  actions: tally.actions,
  faults: tally.faults,
  ...Object.fromEntries(differences.map(([name, ids]) => [name, ids.length])),
};
writeFileSync(
  fromRoot('test-results/soak.json'),
  `${JSON.stringify(result, null, 2)}\n`,
);

const found = differences.filter(([, ids]) => ids.length > 0);
console.table(Object.fromEntries(Object.entries(tally.replies).sort()));
found.forEach(([name, ids]) => console.log(name, ids));
console.log(result);
await stack.stop();
process.exit(found.length > 0 ? 1 : 0);
