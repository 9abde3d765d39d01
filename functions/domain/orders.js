import { MINUTE_MS } from './days.js';

export const CARRIER_TIMEOUT_MS = 30 * 1000;
export const POLL_EVERY_MS = 30 * 1000;
export const ORDER_PATIENCE_MS = 10 * MINUTE_MS;
export const SLOW_POLL_EVERY_MS = 2 * MINUTE_MS;

export const orderIdOf = (userId, requestId) => `${userId}:${requestId}`;

export const isTakingLong = (createdAt, now) =>
  now - Date.parse(createdAt) >= ORDER_PATIENCE_MS;
