import { LANGUAGES } from '@alinha/functions/domain';
import Clipboard from '@react-native-clipboard/clipboard';
import { getReactNativePersistence } from 'firebase/auth';
import { AppState, Dimensions, Linking, Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import { createBiometrics } from './biometrics';
import { createFiles } from './files';
import { createNetwork } from './network';
import { createNotices } from './notices';
import { createSecrets } from './secrets';
import { createStorage } from './storage';

const phoneLanguage = () =>
  getLocales()
    .map(({ languageCode }) =>
      LANGUAGES.find(tag => tag.split('-')[0] === languageCode),
    )
    .find(Boolean) ?? 'en';

/** The phone's services. An entry may add `push`; see PushService.js. */
export const createDevice = () => ({
  version: getVersion(),
  platform: Platform.OS,
  language: phoneLanguage,
  storage: createStorage(),
  authPersistence: getReactNativePersistence(createSecrets()),
  files: createFiles(),
  network: createNetwork(),
  biometrics: createBiometrics(),
  notices: createNotices(),
  clipboard: { copy: async text => Clipboard.setString(text) },

  foreground: {
    // iOS is "inactive" under a system prompt, while the app is still in view.
    onChange: handler =>
      AppState.addEventListener(
        'change',
        state => state !== 'inactive' && handler(state === 'active'),
      ),
  },

  textScale: {
    onChange(handler) {
      handler(Dimensions.get('window').fontScale);
      Dimensions.addEventListener('change', ({ window }) =>
        handler(window.fontScale),
      );
    },
  },

  links: {
    open: url => Linking.openURL(url),
    onOpen(handler) {
      Linking.getInitialURL().then(url => url && handler(url));
      Linking.addEventListener('url', ({ url }) => handler(url));
    },
  },
});
