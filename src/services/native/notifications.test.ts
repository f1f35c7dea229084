import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit';
import validateAndroidChannel from 'react-native-notify-kit/dist/validators/validateAndroidChannel';
import validateAndroidNotification from 'react-native-notify-kit/dist/validators/validateAndroidNotification';
import validateIOSNotification from 'react-native-notify-kit/dist/validators/validateIOSNotification';
import { requestNotifications } from 'react-native-permissions';

import { createNativeNotifications } from './notifications';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const TARGET = { type: 'alert', id: 'alert-1' };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { data: TARGET } } };

async function displayOnChannel(urgency, title = 'Title') {
  const channel = { urgency, name: 'Channel' };
  await createNativeNotifications().display({
    id: '1',
    title,
    body: 'Body',
    channel,
    target: TARGET,
  });
  return {
    channel: notifee.createChannel.mock.lastCall[0],
    notification: notifee.displayNotification.mock.lastCall[0],
  };
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));
afterEach(() => jest.restoreAllMocks());

test.each(['critical', 'high', 'moderate', 'low'])(
  "the library's validators accept a %s notification",
  async urgency => {
    const { channel, notification } = await displayOnChannel(urgency);

    expect(validateAndroidChannel(channel).id).toBe(`alerts-${urgency}`);
    expect(validateAndroidNotification(notification.android).channelId).toBe(channel.id);
    expect(() => validateIOSNotification(notification.ios)).not.toThrow();
  },
);

test('a critical notification has the highest priority and a sound', async () => {
  const { channel, notification } = await displayOnChannel('critical');

  expect(channel).toMatchObject({ importance: AndroidImportance.HIGH, sound: 'default' });
  expect(notification.ios).toEqual({ interruptionLevel: 'timeSensitive', sound: 'default' });
});

test('a low notification is silent', async () => {
  const { channel, notification } = await displayOnChannel('low');

  expect(channel).toMatchObject({ importance: AndroidImportance.LOW, vibration: false });
  expect(notification.ios).toEqual({ interruptionLevel: 'passive' });
});

test('markup in a place label stays text on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const { notification } = await displayOnChannel('high', '<b>Mom & Dad');

  expect(notification.title).toBe('&lt;b>Mom &amp; Dad');
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
])('the permission status %s is reported as %s', async (status, expected) => {
  requestNotifications.mockResolvedValueOnce({ status, settings: {} });

  expect(await createNativeNotifications().requestPermission()).toBe(expected);
});

test('a press that launched the app is reported', async () => {
  notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
  const listener = jest.fn();

  createNativeNotifications().subscribeToPresses(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(TARGET));
});

test('a press before the app mounts is reported once it subscribes', async () => {
  const notifications = createNativeNotifications();
  const listener = jest.fn();

  await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);
  notifications.subscribeToPresses(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(TARGET));
});

test('a dismissal is not a press', () => {
  const listener = jest.fn();
  createNativeNotifications().subscribeToPresses(listener);

  notifee.onForegroundEvent.mock.lastCall[0]({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});
