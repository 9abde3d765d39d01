import { browserLocalPersistence } from 'firebase/auth';
import { version } from '../../package.json';
import { createStorage } from '../../src/Device/storage.js';
import { createBrowserFiles } from './createBrowserFiles.js';
import { followTextSize } from './followTextSize.js';
import { phone } from './public/phone.js';
import {
  clearSystemNotices,
  showSystemNotice,
  showSystemSheet,
} from './systemSheets.js';

/** The browser's versions of what `src/Device` gives on a phone. */
export const createBrowserDevice = () => ({
  version,
  platform: 'android',
  language: () => (navigator.language.startsWith('pt') ? 'pt-BR' : 'en'),
  storage: createStorage(),
  authPersistence: browserLocalPersistence,
  files: createBrowserFiles(),
  clipboard: { copy: text => navigator.clipboard.writeText(text) },
  textScale: { onChange: followTextSize },

  // Not navigator.onLine, which is false on a machine that has only loopback.
  network: {
    onChange(handler) {
      handler(!phone.get('offline'));
      return phone.watch('offline', offline => handler(!offline));
    },
  },

  foreground: {
    onChange: handler =>
      document.addEventListener('visibilitychange', () =>
        handler(!document.hidden),
      ),
  },

  biometrics: {
    isAvailable: async () => Boolean(phone.get('sensor')),
    confirm: async ({ message, cancel }) =>
      (await showSystemSheet({
        title: message,
        buttons: ['Touch the sensor', cancel],
      })) === 'Touch the sensor',
  },

  links: {
    open: async url => window.open(url, '_blank', 'noopener'),
    onOpen(handler) {
      const initial = new URLSearchParams(location.search).get('link');
      if (initial) {
        handler(initial);
      }
      return phone.watch('link', handler);
    },
  },

  notices: {
    requestPermission: async () => !phone.get('noticesRefused'),
    async show({ title, body, link }) {
      if (!phone.get('noticesRefused')) {
        showSystemNotice({
          title,
          body,
          onPress: () => phone.set('noticePressed', link),
        });
      }
    },
    clear: async () => clearSystemNotices(),
    onPress: handler =>
      phone.watch('noticePressed', link => link && handler(link)),
  },
});
