import { randomUUID } from 'node:crypto';
import { connectAdmin } from '../../dev/stack/connectAdmin.js';
import { startStandIns } from '../../dev/standIns/startStandIns.js';
import { companyPath } from '../../functions/company/paths.js';
import { createBackend } from '../../functions/createBackend.js';
import { readDocument, readRows } from '../../functions/firestore/documents.js';
import { createManualClock } from './createManualClock.js';

const NOON_IN_SAO_PAULO = Date.parse('2027-03-24T15:00:00Z');

/** The real backend in this process, with an emulator project, a carrier and a clock of its own. */
export async function startScene({
  clock = createManualClock(NOON_IN_SAO_PAULO),
} = {}) {
  const { db, auth, close } = connectAdmin(`demo-${randomUUID().slice(0, 8)}`);
  const standIns = await startStandIns({ clock });
  const logs = [];
  const keep = (message, fields) => logs.push({ message, ...fields });
  const tools = {
    db,
    auth,
    clock,
    settings: standIns.settings,
    log: { warn: keep, error: keep },
  };
  const backend = createBackend(tools);
  await backend.syncFeed('catalog');

  function callerOf(token, membershipId, callables) {
    const call = (name, input) =>
      callables[name]({ token, data: { membershipId, input } });
    return {
      token,
      call,
      order: (kind, input, requestId = randomUUID()) =>
        call('placeOrder', { kind, input, requestId }),
      as: otherMembershipId => callerOf(token, otherMembershipId, callables),
      /** The same caller, on a backend with some of its tools replaced. */
      through: replaced =>
        callerOf(
          token,
          membershipId,
          createBackend({ ...tools, ...replaced }).callables,
        ),
    };
  }

  async function signIn({ identifier, password, role, companyId }) {
    const { user } = await backend.callables.signIn({
      data: { identifier, password },
      address: randomUUID(),
    });
    const token = {
      uid: user.id,
      auth_time: Math.floor(clock.now() / 1000),
      ...(await auth.getUser(user.id)).customClaims,
    };
    return callerOf(token, `${role}:${companyId}`, backend.callables);
  }

  /** An imported company, with its manager and employee signed in. */
  async function addCompany(options) {
    const logins = standIns.controls.addCompany({
      id: `c${standIns.world.version()}`,
      ...options,
    });
    const { companyId } = logins;
    await backend.syncFeed(companyId);
    return {
      companyId,
      logins,
      manager: await signIn(logins.manager),
      employee: await signIn(logins.employee),
      sync: () => backend.syncFeed(companyId),
      doc: (...path) => readDocument(db, companyPath(companyId, ...path)),
      rows: (...path) =>
        readRows(db.collection(companyPath(companyId, ...path))),
      patchAtCarrier: (type, id, fields) =>
        standIns.world.patch(companyId, type, id, fields),
    };
  }

  return {
    ...tools,
    backend,
    logs,
    signIn,
    addCompany,
    world: standIns.world,
    carrier: standIns.controls,
    sweepAfter(ms) {
      clock.advance(ms);
      return backend.sweep();
    },
    stop: () => Promise.all([standIns.stop(), close()]),
  };
}

/** A fresh scene for each test of the calling file. */
export function sceneForEachTest() {
  const scene = {};
  beforeEach(async () => {
    Object.assign(scene, await startScene());
  });
  afterEach(() => scene.stop());
  return scene;
}

/** A database on which the function dies after storing its order: "before" the carrier call, or "after" it. */
export function dyingDatabase(db, when) {
  let transactions = 0;
  async function runTransaction(...args) {
    const result = ++transactions === 1 && (await db.runTransaction(...args));
    if (when === 'before' || !result) {
      throw new Error('The function died');
    }
    return result;
  }
  return {
    doc: path => db.doc(path),
    collection: path => db.collection(path),
    batch: () => db.batch(),
    runTransaction,
  };
}
