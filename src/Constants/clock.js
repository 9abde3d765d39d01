export const TICK_MS = 30 * 1000;

/** A longer gap between ticks means that the app was suspended, or the clock was set. */
export const ASLEEP_AFTER_MS = 3 * TICK_MS;
