import { createBackend } from '../../functions/createBackend.js';
import { systemClock } from '../../functions/systemClock.js';
import { localSettings, PROJECT_ID } from '../localSettings.js';
import { startStandIns } from '../standIns/startStandIns.js';
import { connectAdmin } from './connectAdmin.js';
import { HOST } from './listen.js';
import { requireFreePorts, requirePrograms } from './prerequisites.js';
import { startEmulators } from './startEmulators.js';

/** Every server that the app talks to, on loopback. */
export async function startStack({ ports, log, onLine, signal }) {
  requirePrograms();
  await requireFreePorts(ports);

  const appSettings = localSettings(HOST, ports);
  const standIns = await startStandIns({
    clock: systemClock,
    port: ports.standIns,
    webhookUrl: `${appSettings.functionsUrl}/carrierWebhook`,
  });
  const emulators = await startEmulators({
    ports,
    settings: standIns.settings,
    onLine,
    signal,
  }).catch(async error => {
    await standIns.stop();
    throw error;
  });

  // The emulator never fires schedules, so their handlers also run in this process.
  const admin = connectAdmin(PROJECT_ID);
  const backendOn = clock =>
    createBackend({ ...admin, settings: standIns.settings, clock, log });
  standIns.controls.sweep = ({ aheadMs = 0 } = {}) =>
    backendOn({ ...systemClock, now: () => Date.now() + aheadMs }).sweep();
  const backend = backendOn(systemClock);
  await backend.syncFeed('catalog');

  return {
    appSettings,
    standIns,
    backend,
    emulatorsPid: emulators.pid,
    stop: () =>
      Promise.allSettled([admin.close(), standIns.stop(), emulators.stop()]),
  };
}
