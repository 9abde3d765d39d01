import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotices } from '../../../src/Device/notices';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MESSAGE = {
  title: 'P&D',
  body: '<b>Ana</b>\nSales',
  link: 'alinha://lines/1',
  channelName: 'Notices',
};
const NOTICE = { id: 'first', data: { link: MESSAGE.link } };

const settle = () => new Promise(setImmediate);
const shown = () => notifee.displayNotification.mock.lastCall[0];
const emit = (listen, type, notification) =>
  listen.mock.lastCall[0]({ type, detail: { notification } });

function listenForPresses(notices = createNotices()) {
  const onLink = jest.fn();
  notices.onPress(onLink);
  return onLink;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('reads the permission %s as %s', async (status, isAllowed) => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await createNotices().requestPermission()).toBe(isAllowed);
});

test('escapes text on Android, which reads it as HTML', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createNotices().show(MESSAGE);
  const text = '&lt;b&gt;Ana&lt;/b&gt;<br>Sales';
  expect(shown()).toMatchObject({
    title: 'P&amp;D',
    body: text,
    data: { link: MESSAGE.link },
    android: { smallIcon: 'ic_notice', style: { text } },
  });
});

test('leaves text as it is on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await createNotices().show(MESSAGE);
  expect(shown()).toMatchObject({ title: MESSAGE.title, body: MESSAGE.body });
});

test('leaves out the empty values that notifee refuses', async () => {
  await createNotices().show({ ...MESSAGE, body: '', link: undefined });
  expect(shown().data).toStrictEqual({});
  expect(shown().android).not.toHaveProperty('style');
});

test('keeps a press that comes before the app listens', async () => {
  const notices = createNotices();
  emit(notifee.onBackgroundEvent, EventType.PRESS, NOTICE);
  const onLink = listenForPresses(notices);
  await settle();
  expect(onLink.mock.calls).toEqual([[MESSAGE.link]]);
});

test('follows the press that launched the app once, and later ones too', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTICE });
  const onLink = listenForPresses();
  await settle();
  expect(onLink.mock.calls).toEqual([[MESSAGE.link]]);

  await emit(notifee.onBackgroundEvent, EventType.PRESS, NOTICE);
  expect(onLink).toHaveBeenCalledTimes(1);

  const next = { ...NOTICE, id: 'second' };
  await emit(notifee.onForegroundEvent, EventType.PRESS, next);
  expect(onLink).toHaveBeenCalledTimes(2);
});

test('ignores a dismissal, and a notice with no link', async () => {
  const onLink = listenForPresses();
  await emit(notifee.onForegroundEvent, EventType.DISMISSED, NOTICE);
  await emit(notifee.onForegroundEvent, EventType.PRESS, { id: 'plain' });
  expect(onLink).not.toHaveBeenCalled();
});
