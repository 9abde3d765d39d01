import { FieldValue } from 'firebase-admin/firestore';
import { DOCUMENT_FORMAT, MINUTE_MS, RATES, Refusal } from '../domain/index.js';
import { hashedId } from '../firestore/hashedId.js';

/**
 * `throttle(rate, key)` counts a try before it runs, so simultaneous ones cannot
 * pass the limit. It returns a function that takes the try back.
 */
export const createThrottle =
  ({ db, clock }) =>
  async (rate, key) => {
    const { limit, windowMs } = RATES[rate];
    const now = clock.now();
    const windowEnd = (Math.floor(now / windowMs) + 1) * windowMs;
    const ref = db.doc(`throttles/${hashedId(`${rate} ${windowEnd} ${key}`)}`);
    const add = count =>
      ref.set(
        {
          count: FieldValue.increment(count),
          expireAt: new Date(windowEnd),
          format: DOCUMENT_FORMAT,
        },
        { merge: true },
      );

    await add(1);
    if ((await ref.get()).get('count') > limit) {
      await add(-1);
      throw new Refusal('tooManyRequests', {
        minutes: Math.ceil((windowEnd - now) / MINUTE_MS),
      });
    }
    return () => add(-1);
  };
