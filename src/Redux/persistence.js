import { createMigrate, persistReducer } from 'redux-persist';

/** The format of the phone's store. To change it, raise this and add the slice's `migrations`. */
const STORE_FORMAT = 1;

const isObject = value => typeof value === 'object' && value !== null;
const isText = value => typeof value === 'string';
const every = (map, test) => isObject(map) && Object.values(map).every(test);

const SAVED = {
  preferences: {
    fields: ['language', 'config'],
    isSound: ({ language, config }) =>
      (language === null || isText(language)) && isObject(config),
  },
  session: {
    fields: ['user', 'signedInAt', 'membershipId', 'unlocksWithBiometrics'],
    isSound: ({ user }) =>
      user === null ||
      (isText(user?.id) &&
        Array.isArray(user.memberships) &&
        every(user.memberships, isObject)),
  },
  copies: {
    fields: ['confirmedAt'],
    isSound: ({ confirmedAt }) => every(confirmedAt, Number.isFinite),
  },
  orders: {
    fields: ['intents'],
    isSound: ({ intents }) => every(intents, intent => isObject(intent?.input)),
  },
  drafts: {
    fields: ['tickets'],
    isSound: ({ tickets }) =>
      every(tickets, draft => isText(draft?.description)),
  },
};

export const USER_STORAGE_KEYS = Object.keys(SAVED)
  .filter(name => name !== 'preferences')
  .map(name => `persist:${name}`);

/** Each slice has a key of its own, so a damaged one costs only itself. */
export function persisted({ name, reducer }, storage) {
  if (!SAVED[name]) {
    return reducer;
  }
  const { fields, isSound, migrations = {} } = SAVED[name];
  return persistReducer(
    {
      key: name,
      version: STORE_FORMAT,
      storage,
      whitelist: fields,
      async migrate(saved, version) {
        const state = await createMigrate(migrations)(saved, version);
        return state && isSound(state) ? state : undefined;
      },
    },
    reducer,
  );
}
