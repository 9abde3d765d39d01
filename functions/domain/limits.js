import { HOUR_MS, MINUTE_MS } from './days.js';

export const MAX_LINES_PER_COMPANY = 20000;
export const MAX_REQUEST_BYTES = 32 * 1024;
export const MAX_PASSWORD_LENGTH = 256;

export const RATES = {
  signInPerAccount: { limit: 5, windowMs: 15 * MINUTE_MS },
  // Loose, because a carrier puts many phones behind one address.
  signInPerAddress: { limit: 300, windowMs: 15 * MINUTE_MS },
  pdf: { limit: 60, windowMs: HOUR_MS },
  ticket: { limit: 200, windowMs: HOUR_MS },
  assistant: { limit: 30, windowMs: HOUR_MS },
  other: { limit: 1000, windowMs: HOUR_MS },
};
