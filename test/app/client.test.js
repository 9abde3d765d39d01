import { httpsCallableFromURL } from 'firebase/functions';
import { createClient } from '../../src/Api/client';

jest.mock('firebase/functions', () => ({ httpsCallableFromURL: jest.fn() }));

function clientWhere({ token = async () => 'token', call }) {
  const auth = {
    authStateReady: async () => {},
    currentUser: { getIdToken: token },
  };
  const client = createClient({ auth });
  const onExpired = jest.fn();
  client.onSessionExpired(onExpired);
  httpsCallableFromURL.mockReturnValue(() => call(auth));
  return { onExpired, result: client.call('renameLine') };
}

const failing = error => () => Promise.reject(error);

test.each([
  [
    'a token refresh with no network',
    { token: failing({ code: 'auth/network-request-failed' }) },
    'noReply',
  ],
  [
    'a call with no network',
    { call: failing({ code: 'functions/internal' }) },
    'noReply',
  ],
  [
    'a named refusal',
    { call: failing({ details: { code: 'lineCancelled' } }) },
    'lineCancelled',
  ],
  [
    'a refused token',
    { call: failing({ code: 'functions/unauthenticated' }) },
    'sessionExpired',
  ],
  [
    'a revoked sign-in',
    { token: failing({ code: 'auth/user-token-expired' }) },
    'sessionExpired',
  ],
])('%s', async (_, behaviour, code) => {
  const { result, onExpired } = clientWhere(behaviour);
  await expect(result).rejects.toMatchObject({ code });
  expect(onExpired).toHaveBeenCalledTimes(code === 'sessionExpired' ? 1 : 0);
});

test("an earlier user's late refusal does not sign out the next", async () => {
  const { result, onExpired } = clientWhere({
    call(auth) {
      auth.currentUser = {};
      return Promise.reject({ code: 'functions/unauthenticated' });
    },
  });
  await expect(result).rejects.toMatchObject({ code: 'sessionExpired' });
  expect(onExpired).not.toHaveBeenCalled();
});
