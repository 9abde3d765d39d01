import Clipboard from '@react-native-clipboard/clipboard';
import { AppState, Dimensions, Linking } from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import { getLocales } from 'react-native-localize';
import { createDevice } from '../../../src/Device/createDevice';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: storage => ({ storage }),
}));
jest.mock('react-native-biometrics', () => jest.fn());
jest.mock('react-native-blob-util', () => require('./fakeBlobUtil').blobUtil);
jest.mock('react-native-device-info', () => ({ getVersion: () => '2.3.4' }));
jest.mock('react-native-encrypted-storage', () => ({ setItem: jest.fn() }));
jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));
jest.mock('react-native-share', () => ({}));

const device = createDevice();

test('tells the installed version and the platform', () => {
  expect(device).toMatchObject({ version: '2.3.4', platform: 'ios' });
});

test.each([
  [['pt'], 'pt-BR'],
  [['en', 'pt'], 'en'],
  [['es', 'pt', 'en'], 'pt-BR'],
  [['ja'], 'en'],
])('a phone set to %j gets %s', (codes, language) => {
  getLocales.mockReturnValue(codes.map(languageCode => ({ languageCode })));
  expect(device.language()).toBe(language);
});

test('keeps the sign-in encrypted, apart from the saved copies', async () => {
  await device.authPersistence.storage.setItem('user', 'token');
  await device.storage.setItem('bills', '[]');
  expect(EncryptedStorage.setItem.mock.calls).toEqual([['user', 'token']]);
  expect(await device.storage.getAllKeys()).toEqual(['bills']);
});

test('copies text', async () => {
  await device.clipboard.copy('84670000');
  expect(Clipboard.setString).toHaveBeenCalledWith('84670000');
});

test('tells the text size, and each change of it', () => {
  const setScale = fontScale =>
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const handler = jest.fn();
  setScale(1.15);
  device.textScale.onChange(handler);
  setScale(1.8);
  expect(handler.mock.calls.flat()).toEqual([1.15, 1.8]);
});

test('a system prompt over the app is not a move to the background', () => {
  const handler = jest.fn();
  device.foreground.onChange(handler);
  const [, emit] = AppState.addEventListener.mock.lastCall;
  emit('inactive');
  expect(handler).not.toHaveBeenCalled();
  emit('background');
  emit('active');
  expect(handler.mock.calls.flat()).toEqual([false, true]);
});

test.each([
  ['alinha://bills', ['alinha://bills', 'alinha://lines']],
  [null, ['alinha://lines']],
])('launched by %s, it passes on %j', async (initial, links) => {
  const handler = jest.fn();
  Linking.getInitialURL.mockResolvedValue(initial);
  device.links.onOpen(handler);
  await new Promise(setImmediate);
  Linking.addEventListener.mock.lastCall[1]({ url: 'alinha://lines' });
  expect(handler.mock.calls.flat()).toEqual(links);
});
