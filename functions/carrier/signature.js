import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '../domain/index.js';

export const TIMESTAMP_HEADER = 'x-carrier-timestamp';
export const SIGNATURE_HEADER = 'x-carrier-signature';

const TOLERANCE_MS = 5 * MINUTE_MS;

export const signWebhook = ({ secret, timestamp, body }) =>
  createHmac('sha256', secret)
    .update(`${timestamp}.`)
    .update(body)
    .digest('hex');

export function isSignedWebhook({ secret, headers, body }, now) {
  const timestamp = headers[TIMESTAMP_HEADER];
  const signature = headers[SIGNATURE_HEADER];
  return (
    Math.abs(now - Number(timestamp) * 1000) <= TOLERANCE_MS &&
    /^[0-9a-f]{64}$/i.test(signature) &&
    timingSafeEqual(
      Buffer.from(signature, 'hex'),
      Buffer.from(signWebhook({ secret, timestamp, body }), 'hex'),
    )
  );
}
