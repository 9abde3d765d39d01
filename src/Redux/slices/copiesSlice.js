import { DAY_MS } from '@alinha/functions/domain';
import { createSlice } from '@reduxjs/toolkit';
import { ASLEEP_AFTER_MS } from '../../Constants/clock';
import {
  clockTicked,
  launched,
  membershipsLost,
  userForgotten,
} from '../events';
import { networkChanged } from './phoneSlice';

export const copyKey = ({ id, lineId }, read) =>
  JSON.stringify([id, lineId, ...read]);

export function parseCopyKey(key) {
  const [membershipId, , name, ...args] = JSON.parse(key);
  return { membershipId, name, args };
}

/** A live copy is right as of now, unless the app has been asleep since it last said so. */
function confirmIfLive(state, key, now) {
  if (
    state.live[key] &&
    Math.abs(now - state.confirmedAt[key]) < ASLEEP_AFTER_MS
  ) {
    state.confirmedAt[key] = now;
  } else {
    delete state.live[key];
  }
}

function endLive(state, key, now) {
  confirmIfLive(state, key, now);
  delete state.live[key];
}

function drop(state, shouldDrop) {
  for (const key of Object.keys(state.confirmedAt).filter(shouldDrop)) {
    delete state.confirmedAt[key];
    delete state.data[key];
    delete state.live[key];
  }
}

function passTime(state, now) {
  Object.keys(state.live).forEach(key => confirmIfLive(state, key, now));
  drop(state, key => Math.abs(now - state.confirmedAt[key]) >= DAY_MS);
}

const NO_COPIES = { data: {}, confirmedAt: {}, live: {}, errors: {} };

export const copiesSlice = createSlice({
  name: 'copies',
  initialState: { ...NO_COPIES, readers: {}, attempt: 0 },
  reducers: {
    copyWanted(state, { payload: key }) {
      state.readers[key] = (state.readers[key] ?? 0) + 1;
    },
    copyReleased(state, { payload: { key, now } }) {
      if (--state.readers[key] === 0) {
        delete state.readers[key];
        delete state.errors[key];
        endLive(state, key, now);
      }
    },
    copyRestored(state, { payload: { key, data } }) {
      if (key in state.confirmedAt && !(key in state.data)) {
        state.data[key] = data;
      }
    },
    copyConfirmed(state, { payload: { key, data, now } }) {
      state.data[key] = data;
      state.confirmedAt[key] = now;
      state.live[key] = true;
      delete state.errors[key];
    },
    copyDisconnected: (state, { payload: { key, now } }) =>
      endLive(state, key, now),
    copyFailed(state, { payload: { key, code } }) {
      state.errors[key] = code;
      delete state.live[key];
      drop(state, each => each === key && code === 'forbidden');
    },
    /** A denied listener never resumes by itself. */
    listenersRestarted(state) {
      state.attempt += 1;
      state.errors = {};
      state.live = {};
    },
  },
  extraReducers: builder =>
    builder
      .addCase(launched, (state, { payload }) => passTime(state, payload.now))
      .addCase(clockTicked, (state, { payload }) => passTime(state, payload))
      .addCase(networkChanged, state => ({ ...state, live: {} }))
      .addCase(membershipsLost, (state, { payload: lost }) =>
        drop(state, key =>
          lost.some(({ id }) => id === parseCopyKey(key).membershipId),
        ),
      )
      .addCase(userForgotten, state => ({ ...state, ...NO_COPIES })),
});

export const {
  copyWanted,
  copyReleased,
  copyRestored,
  copyConfirmed,
  copyDisconnected,
  copyFailed,
  listenersRestarted,
} = copiesSlice.actions;
