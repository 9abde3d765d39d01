import { setTimeout as wait } from 'node:timers/promises';

export const systemClock = {
  now: () => Date.now(),
  wait: ms => wait(ms),
  timeout: ms => AbortSignal.timeout(ms),
};
