import { feedNotice } from '../carrier/contract/operations.js';
import { isSignedWebhook } from '../carrier/signature.js';
import { Refusal } from '../domain/index.js';

export const createWebhook =
  ({ settings, clock, mirror }) =>
  async (request, response) => {
    const signed = {
      secret: settings.webhookSecret,
      headers: request.headers,
      body: request.rawBody ?? '',
    };
    if (!isSignedWebhook(signed, clock.now())) {
      throw new Refusal('badSignature');
    }
    const notice = feedNotice.safeParse(request.body);
    if (!notice.success) {
      throw new Refusal('invalidInput');
    }
    await mirror.requestIfFollowed(notice.data.feedId);
    response.status(202).end();
  };
