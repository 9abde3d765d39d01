const POLL_EVERY_MS = 1000;

/** A PushService that delivers what the `sendPush` control queues. It runs in the app. */
export function createLocalPush(standInsUrl) {
  let token = null;

  async function takeMessages() {
    const response = await fetch(`${standInsUrl}/control/takePushes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{}',
    });
    return response.json();
  }

  return {
    async register() {
      token = 'local-device';
    },
    getToken: async () => token,
    onMessage(handler) {
      const timer = setInterval(
        () =>
          token &&
          takeMessages().then(
            messages => messages.forEach(each => handler(each)),
            () => {},
          ),
        POLL_EVERY_MS,
      );
      return () => clearInterval(timer);
    },
  };
}
