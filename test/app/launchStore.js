import { createI18n } from '../../src/locales/createI18n';
import { createStore } from '../../src/Redux/store';

export const settle = () => jest.advanceTimersByTimeAsync(50);

export function memoryStorage(values = {}) {
  const storage = {
    values: { ...values },
    isFull: false,
    getItem: async key => storage.values[key] ?? null,
    getAllKeys: async () => Object.keys(storage.values),
    setItem: (key, value) => storage.setMany({ [key]: value }),
    setMany: async entries =>
      storage.isFull
        ? Promise.reject(new Error('Full'))
        : Object.assign(storage.values, entries),
    removeMany: async keys => keys.forEach(key => delete storage.values[key]),
  };
  return storage;
}

/** The real store on an api whose listeners the test drives. Needs fake timers. */
export async function launchStore(storage) {
  const listeners = new Set();
  const listen = name => handlers => {
    const listener = { name, ...handlers };
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const spies = (...names) =>
    Object.fromEntries(
      names.map(name => [name, jest.fn(() => new Promise(() => {}))]),
    );

  const api = {
    ...spies(
      'signOut',
      'onSignedInUser',
      'onSessionExpired',
      'reconnect',
      'disconnect',
      'watchConfig',
      'placeOrder',
      'lookUpOrder',
      'tokenRoles',
      'refreshToken',
    ),
    reads: new Proxy({}, { get: (_, name) => () => listen(name) }),
    watchUser: () => listen('user'),
    watchOrder: () => listen('order'),
  };
  const device = {
    storage,
    version: '1.0.0',
    language: () => 'en',
    network: spies('onChange'),
    foreground: spies('onChange'),
    textScale: spies('onChange'),
    links: spies('onOpen'),
    files: spies('remove'),
    notices: spies('onPress', 'clear', 'show', 'requestPermission'),
  };
  const store = createStore({ api, device, i18n: createI18n('en') });
  await settle();
  return {
    ...store,
    api,
    device,
    listenersOf: name =>
      [...listeners].filter(listener => listener.name === name),
  };
}
