import { membershipsLost } from '../events';
import { listenersRestarted } from '../slices/copiesSlice';
import { signedOut, userChanged } from '../slices/sessionSlice';
import { whileWanted } from './whileWanted';

const missingFrom = (others, memberships) =>
  memberships.filter(
    ({ id, lineId }) =>
      !others.some(other => other.id === id && other.lineId === lineId),
  );

/** Follows the user's own document, since losing a membership ends no other listener. */
export function listenForAccount(startListening, { api }) {
  function follow(userId, { dispatch, getState }) {
    const expire = () => dispatch(signedOut('expired'));

    async function update(user) {
      const known = getState().session.user.memberships;
      const lost = missingFrom(user.memberships, known);
      const hasChanged =
        lost.length + missingFrom(known, user.memberships).length > 0;
      dispatch(userChanged(user));
      if (lost.length > 0) {
        dispatch(membershipsLost(lost));
      }

      const tokenLacksARole = async () => {
        const roles = await api.tokenRoles();
        return user.memberships.some(({ role }) => !roles.includes(role));
      };
      if (hasChanged || (await tokenLacksARole())) {
        await api.refreshToken();
        if (!(await tokenLacksARole())) {
          dispatch(listenersRestarted());
        }
      }
    }

    return api.watchUser(userId)({
      // A refresh that the network stops is tried again with the next snapshot.
      onData: user => (user ? update(user).catch(() => {}) : expire()),
      onError: ({ code }) => code === 'forbidden' && expire(),
    });
  }

  whileWanted(startListening, {
    inputs: [
      ({ session, phone }) =>
        phone.now !== null && !session.isSigningIn && session.user?.id,
    ],
    keys: userId => (userId ? [userId] : []),
    start: follow,
  });
}
