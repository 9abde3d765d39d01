import {
  SIGNATURE_HEADER,
  signWebhook,
  TIMESTAMP_HEADER,
} from '../../functions/carrier/signature.js';

export function webhookRequest({ secret, feedId, now }) {
  const body = JSON.stringify({ feedId });
  const timestamp = String(Math.floor(now / 1000));
  return {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      [TIMESTAMP_HEADER]: timestamp,
      [SIGNATURE_HEADER]: signWebhook({ secret, timestamp, body }),
    },
  };
}

/** Calls the webhook for each feed that changed. A lost call is left to the schedule, as in production. */
export const createNotifier =
  ({ world, url, secret }) =>
  () => {
    for (const feedId of url ? world.takeChangedFeeds() : []) {
      fetch(url, webhookRequest({ secret, feedId, now: Date.now() })).catch(
        () => {},
      );
    }
  };
