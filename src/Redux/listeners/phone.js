import { ASLEEP_AFTER_MS, TICK_MS } from '../../Constants/clock';
import { clockTicked, launched } from '../events';
import {
  foregroundChanged,
  networkChanged,
  textScaleChanged,
} from '../slices/phoneSlice';
import { configReceived, languageChosen } from '../slices/preferencesSlice';

/** Follows the phone: its clock, network, language, text size, and whether the app is in front. */
export function listenForPhone(startListening, { api, device, i18n }) {
  const applyLanguage = state =>
    i18n.changeLanguage(state.preferences.language ?? device.language());

  startListening({
    actionCreator: languageChosen,
    effect: (_, { getState }) => applyLanguage(getState()),
  });

  startListening({
    actionCreator: launched,
    effect(_, { dispatch, getState }) {
      const connect = () =>
        getState().phone.isOnline ? api.reconnect() : api.disconnect();

      let timer;
      function tick({ hasWoken } = {}) {
        const now = Date.now();
        const hasSlept =
          Math.abs(now - getState().phone.now) >= ASLEEP_AFTER_MS;
        dispatch(clockTicked(now));
        if (hasWoken || hasSlept) {
          connect();
        }
        clearTimeout(timer);
        // On the half minute, so that a bill turns overdue at midnight sharp.
        timer = setTimeout(tick, TICK_MS - (now % TICK_MS));
      }

      tick();
      applyLanguage(getState());
      device.network.onChange(isOnline => {
        dispatch(networkChanged(isOnline));
        connect();
      });
      device.foreground.onChange(isForeground => {
        dispatch(foregroundChanged(isForeground));
        tick({ hasWoken: isForeground });
        applyLanguage(getState());
      });
      device.textScale.onChange(scale => dispatch(textScaleChanged(scale)));
      api.watchConfig({ onData: config => dispatch(configReceived(config)) });
    },
  });
}
