import { createSecrets } from '../../../src/Device/secrets';

// As on iOS: a missing key reads as undefined and cannot be removed.
jest.mock('react-native-encrypted-storage', () => {
  const keychain = new Map();
  return {
    getItem: async key => keychain.get(key),
    setItem: async (key, value) => keychain.set(key, value),
    removeItem: async key =>
      keychain.delete(key) || Promise.reject(new Error('Not found')),
  };
});

const KEY = 'firebase:authUser:key:[DEFAULT]';
const secrets = createSecrets();

test('keeps a sign-in until it is removed', async () => {
  await secrets.setItem(KEY, 'token');
  expect(await secrets.getItem(KEY)).toBe('token');
  await secrets.removeItem(KEY);
  expect(await secrets.getItem(KEY)).toBeNull();
});

test('removing what is not there is no error', async () => {
  await expect(secrets.removeItem('missing')).resolves.toBeUndefined();
});
