import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../theme';

const HTML = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };

// On Android, notifee reads every text as HTML.
const literal = text =>
  Platform.OS === 'android'
    ? text.replace(/[&<>\n]/g, character => HTML[character])
    : text;

export function createNotices() {
  let setHandler;
  const handler = new Promise(resolve => {
    setHandler = resolve;
  });
  let lastPressedId;

  // The press that launches the app can arrive both as an event and as the initial notice.
  async function follow(notice) {
    if (notice?.data?.link && notice.id !== lastPressedId) {
      lastPressedId = notice.id;
      (await handler)(notice.data.link);
    }
  }

  // notifee drops an event that comes before its listener, so these cannot wait for `onPress`.
  const onEvent = async ({ type, detail }) =>
    type === EventType.PRESS && follow(detail.notification);
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  return {
    requestPermission: async () =>
      (await notifee.requestPermission()).authorizationStatus >=
      AuthorizationStatus.AUTHORIZED,

    async show({ title, body, link, channelName }) {
      const channelId = await notifee.createChannel({
        id: 'notices',
        name: channelName,
        importance: AndroidImportance.HIGH,
      });
      const text = literal(body);
      await notifee.displayNotification({
        title: literal(title),
        body: text,
        data: link ? { link } : {},
        android: {
          channelId,
          smallIcon: 'ic_notice',
          color: colors.primary,
          pressAction: { id: 'default' },
          // Without it Android cuts the body to one line.
          ...(text && { style: { type: AndroidStyle.BIGTEXT, text } }),
        },
      });
    },

    clear: () => notifee.cancelAllNotifications(),

    onPress(onLink) {
      setHandler(onLink);
      notifee
        .getInitialNotification()
        .then(initial => follow(initial?.notification));
    },
  };
}
