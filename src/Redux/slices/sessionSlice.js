import {
  mustUpdate,
  resolveLink,
  SIGN_IN_LASTS_MS,
} from '@alinha/functions/domain';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { userForgotten } from '../events';

const initialState = {
  user: null,
  signedInAt: null,
  membershipId: null,
  // This phone's own setting, so that turning it on elsewhere locks nobody out here.
  unlocksWithBiometrics: false,
  isUnlocked: false,
  isSigningIn: false,
  offersBiometrics: false,
  hasExpired: false,
};

function setUser(state, user) {
  state.user = user;
  if (user.memberships.length === 1) {
    state.membershipId = user.memberships[0].id;
  }
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signInStarted: state => ({
      ...state,
      isSigningIn: true,
      hasExpired: false,
    }),
    signInFailed: state => ({ ...state, isSigningIn: false }),
    signedIn(state, { payload: { user, now } }) {
      setUser(state, user);
      Object.assign(state, {
        signedInAt: now,
        isSigningIn: false,
        isUnlocked: true,
        offersBiometrics: !state.unlocksWithBiometrics,
      });
    },
    signedOut: (state, { payload }) => ({
      ...state,
      hasExpired:
        payload === 'expired' && (state.hasExpired || state.user !== null),
    }),
    userChanged: (state, { payload }) => setUser(state, payload),
    membershipChosen: (state, { payload }) => ({
      ...state,
      membershipId: payload,
    }),
    unlocked: state => ({ ...state, isUnlocked: true }),
    biometricsChosen: (state, { payload }) => ({
      ...state,
      unlocksWithBiometrics: payload,
      isUnlocked: true,
      offersBiometrics: false,
    }),
  },
  extraReducers: builder =>
    builder.addCase(userForgotten, ({ isSigningIn, hasExpired }) => ({
      ...initialState,
      isSigningIn,
      hasExpired,
    })),
});

export const {
  signedOut,
  userChanged,
  membershipChosen,
  unlocked,
  biometricsChosen,
} = sessionSlice.actions;

export const signIn =
  credentials =>
  async (dispatch, getState, { api }) => {
    const { signInStarted, signInFailed, signedIn } = sessionSlice.actions;
    dispatch(signInStarted());
    try {
      const user = await api.signIn(credentials);
      const lockedUser = getState().session.user;
      if (lockedUser && lockedUser.id !== user.id) {
        dispatch(userForgotten());
      }
      dispatch(signedIn({ user, now: Date.now() }));
    } catch (error) {
      dispatch(signInFailed());
      throw error;
    }
  };

export const selectMembership = createSelector(
  [state => state.session.user, state => state.session.membershipId],
  (user, id) => {
    const membership = user?.memberships.find(each => each.id === id);
    return membership ? { ...membership, userId: user.id } : null;
  },
);

export const selectHasLapsed = ({ session, phone }) =>
  session.user !== null && phone.now >= session.signedInAt + SIGN_IN_LASTS_MS;

/** Which part of the app shows. */
export function selectStage(state) {
  const { session, phone, preferences } = state;
  if (phone.now === null) {
    return 'launching';
  }
  if (mustUpdate(phone.version, preferences.config.minSupportedVersion)) {
    return 'outdated';
  }
  if (!session.user || selectHasLapsed(state)) {
    return 'signedOut';
  }
  if (session.unlocksWithBiometrics && !session.isUnlocked) {
    return 'locked';
  }
  if (session.user.memberships.length === 0) {
    return 'unlinked';
  }
  return selectMembership(state) ? 'ready' : 'picking';
}

export const selectIsInside = state =>
  ['picking', 'ready'].includes(selectStage(state));

/** Where the waiting link leads. It waits through sign-in, unlock and the picker. */
export const selectLinkTarget = createSelector(
  [
    state => selectIsInside(state) && state.phone.link,
    selectMembership,
    state => state.session.user,
  ],
  (link, current, user) =>
    link ? resolveLink(link, { current, memberships: user.memberships }) : null,
);
