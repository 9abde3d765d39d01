import { selectIsInside } from '../slices/sessionSlice';
import { whileWanted } from './whileWanted';

/** Shows a PushService's messages while someone is signed in, if the entry handed one in. */
export function listenForPush(
  startListening,
  { device: { push, notices }, i18n },
) {
  whileWanted(startListening, {
    inputs: [state => selectIsInside(state) && state.session.user.id],
    keys: userId => (userId && push ? [userId] : []),
    start() {
      push.register().catch(() => {}); // The app works fully without push.
      return push.onMessage(async message => {
        if (await notices.requestPermission()) {
          await notices.show({
            ...message,
            channelName: i18n.t('notices.channel'),
          });
        }
      });
    },
  });
}
