import {
  clockTicked,
  launched,
  membershipsLost,
  userForgotten,
} from '../events';
import { USER_STORAGE_KEYS } from '../persistence';
import { selectHasLapsed, signedOut } from '../slices/sessionSlice';

/** Ends a sign-in that is no longer good, and removes what it leaves behind. */
export function listenForSignOut(startListening, { api, device, flush }) {
  startListening({
    actionCreator: launched,
    effect(_, { dispatch, getState }) {
      // The iOS keychain outlives an uninstall, so a launch with no user clears it too.
      if (!getState().session.user) {
        dispatch(signedOut());
      }
      api.onSessionExpired(() => dispatch(signedOut('expired')));
      api.onSignedInUser(userId => {
        const { user, isSigningIn } = getState().session;
        if (user && user.id !== userId && !isSigningIn) {
          dispatch(signedOut('expired'));
        }
      });
    },
  });

  startListening({
    predicate: (action, state) =>
      clockTicked.match(action) && selectHasLapsed(state),
    effect: (_, { dispatch }) => dispatch(signedOut('expired')),
  });

  startListening({
    actionCreator: signedOut,
    async effect(_, { dispatch }) {
      dispatch(userForgotten());
      await api.signOut();
    },
  });

  startListening({
    actionCreator: userForgotten,
    effect: (_, { getState }) =>
      Promise.all([
        // Removing works even when the store is too full to be overwritten.
        flush().then(
          () =>
            getState().session.user ||
            device.storage.removeMany(USER_STORAGE_KEYS),
        ),
        device.files.remove(),
        device.notices.clear(),
      ]),
  });

  startListening({
    actionCreator: membershipsLost,
    effect: ({ payload: lost }) =>
      Promise.all(
        lost
          .filter(({ role }) => role === 'manager')
          .map(({ companyId }) => device.files.remove(companyId)),
      ),
  });
}
