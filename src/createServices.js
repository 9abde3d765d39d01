import { createApi } from './Api/createApi';
import { createI18n } from './locales/createI18n';
import { createStore } from './Redux/store';

export function createServices({ device, settings }) {
  const api = createApi({
    settings,
    authPersistence: device.authPersistence,
    files: device.files,
  });
  const i18n = createI18n(device.language());
  const store = createStore({ api, device, i18n });
  return { api, device, i18n, store };
}
