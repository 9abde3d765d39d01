import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { launched } from './events';
import { listenForAccount } from './listeners/account';
import { listenForCopies } from './listeners/copies';
import { listenForLinks } from './listeners/links';
import { listenForOrders } from './listeners/orders';
import { listenForOutcomes } from './listeners/outcomes';
import { listenForPhone } from './listeners/phone';
import { listenForPush } from './listeners/push';
import { listenForSignOut } from './listeners/signOut';
import { persisted } from './persistence';
import { copiesSlice } from './slices/copiesSlice';
import { draftsSlice } from './slices/draftsSlice';
import { ordersSlice } from './slices/ordersSlice';
import { phoneSlice } from './slices/phoneSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice } from './slices/sessionSlice';

const SLICES = [
  copiesSlice,
  draftsSlice,
  ordersSlice,
  phoneSlice,
  preferencesSlice,
  sessionSlice,
];

const LISTENERS = [
  listenForPhone,
  listenForSignOut,
  listenForAccount,
  listenForCopies,
  listenForOrders,
  listenForOutcomes,
  listenForLinks,
  listenForPush,
];

export function createStore({ api, device, i18n }) {
  const extra = { api, device, i18n, flush: () => persistor.flush() };
  const { middleware, startListening } = createListenerMiddleware({ extra });
  LISTENERS.forEach(listen => listen(startListening, extra));

  const store = configureStore({
    reducer: Object.fromEntries(
      SLICES.map(slice => [slice.name, persisted(slice, device.storage)]),
    ),
    // The two checks walk every saved copy on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
  const persistor = persistStore(store, null, () =>
    store.dispatch(launched({ now: Date.now(), version: device.version })),
  );
  return store;
}
