import { MINUTE_MS } from '../../functions/domain/index.js';

/** Stands in for Cloud Scheduler, and lets the simulated carrier's time pass. */
export function startTicker({ backend, standIns }) {
  const every = (minutes, task) =>
    setInterval(() => task()?.catch(console.error), minutes * MINUTE_MS);
  const timers = [
    every(1, backend.sweepForAMinute),
    every(1, standIns.controls.catchUp),
    every(15, backend.requestAllFeeds),
  ];
  backend.sweepForAMinute().catch(console.error);
  return () => timers.forEach(clearInterval);
}
