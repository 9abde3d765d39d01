import { createGuard } from './access/createGuard.js';
import { createSignIn } from './access/createSignIn.js';
import { createThrottle } from './access/createThrottle.js';
import { access } from './access/index.js';
import { assistant } from './assistant/index.js';
import { benefits } from './benefits/index.js';
import { bills } from './bills/index.js';
import { createCarrier } from './carrier/createCarrier.js';
import { company } from './company/index.js';
import { POLL_EVERY_MS } from './domain/index.js';
import { lines } from './lines/index.js';
import { createDerived } from './mirror/createDerived.js';
import { createMirror } from './mirror/createMirror.js';
import { createRecords } from './mirror/createRecords.js';
import { createWebhook } from './mirror/createWebhook.js';
import { createOrders } from './orders/createOrders.js';
import { orderEndpoints } from './orders/orderEndpoints.js';
import { packages } from './packages/index.js';
import { support } from './support/index.js';
import { usage } from './usage/index.js';

// Refreshers run in this order, so access comes first.
const SUBJECTS = [
  access,
  company,
  lines,
  support,
  bills,
  usage,
  packages,
  benefits,
  assistant,
];

/**
 * Joins the subjects to the two mechanisms. A subject may declare `recordTypes`,
 * `refreshers`, `orderKinds`, `endpoints`, `httpHandlers` and `onSweep(orders)`.
 */
export function createBackend({ db, auth, settings, clock, log }) {
  const carrier = createCarrier({ settings, clock, log });
  const throttle = createThrottle({ db, clock });
  const guard = createGuard({ db, clock, throttle });
  const tools = { db, auth, settings, clock, log, carrier, throttle, guard };

  const subjects = SUBJECTS.map(create =>
    create({ ...tools, refresh: feedId => derived.tryRefresh(feedId) }),
  );
  const all = part =>
    Object.assign({}, ...subjects.map(subject => subject[part]));

  const orderKinds = all('orderKinds');
  const records = createRecords({ ...tools, recordTypes: all('recordTypes') });
  const derived = createDerived({
    ...tools,
    refreshers: subjects.flatMap(subject =>
      Object.entries(subject.refreshers ?? {}),
    ),
  });
  const mirror = createMirror({ ...tools, records, derived });
  const orders = createOrders({ ...tools, records, derived, orderKinds });
  const endpoints = {
    ...all('endpoints'),
    ...orderEndpoints({ orders, orderKinds }),
  };

  const sweep = () =>
    Promise.all([
      orders.sweep(),
      ...subjects.map(subject => subject.onSweep?.(orders)),
    ]);

  return {
    callables: {
      signIn: createSignIn({ ...tools, records, mirror }),
      ...Object.fromEntries(
        Object.entries(endpoints).map(([name, endpoint]) => [
          name,
          guard(endpoint),
        ]),
      ),
    },
    httpHandlers: {
      ...all('httpHandlers'),
      carrierWebhook: createWebhook({ ...tools, mirror }),
    },
    syncFeed: mirror.sync,
    requestAllFeeds: mirror.requestAll,
    sweep,
    /** A minute is Cloud Scheduler's shortest period. */
    sweepForAMinute: () =>
      Promise.all([sweep(), clock.wait(POLL_EVERY_MS).then(sweep)]),
  };
}
