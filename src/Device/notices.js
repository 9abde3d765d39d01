import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';

export const createNotices = () => ({
  requestPermission: async () =>
    (await notifee.requestPermission()).authorizationStatus >=
    AuthorizationStatus.AUTHORIZED,

  async show({ title, body, link, channelName }) {
    const channelId = await notifee.createChannel({
      id: 'notices',
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      title,
      body,
      data: link ? { link } : {},
      android: {
        channelId,
        smallIcon: 'ic_notice',
        pressAction: { id: 'default' },
      },
    });
  },

  clear: () => notifee.cancelAllNotifications(),

  onPress(handler) {
    const follow = notification =>
      notification?.data?.link && handler(notification.data.link);
    const onEvent = async ({ type, detail }) =>
      type === EventType.PRESS && follow(detail.notification);
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    notifee
      .getInitialNotification()
      .then(initial => follow(initial?.notification));
  },
});
