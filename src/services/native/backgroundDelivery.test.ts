import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee from 'react-native-notify-kit';
import validateAndroidNotification from 'react-native-notify-kit/dist/validators/validateAndroidNotification';

import { createNativeBackgroundDelivery, registerBackgroundTasks } from './backgroundDelivery';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

async function startDelivery(platform, appState) {
  jest.replaceProperty(Platform, 'OS', platform);
  AppState.currentState = appState;
  await createNativeBackgroundDelivery().start({ title: 'Title', body: 'Body' });
}

function registerTasks() {
  const gateway = { resume: jest.fn(async () => {}), fetchPendingDeliveries: jest.fn() };
  registerBackgroundTasks(gateway);
  return { gateway, runHeadlessTask: BackgroundFetch.registerHeadlessTask.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

test('Android starts a foreground service', async () => {
  await startDelivery('android', 'active');

  const { android } = notifee.displayNotification.mock.lastCall[0];
  expect(validateAndroidNotification(android).asForegroundService).toBe(true);
});

test.each([
  ['android', 'background'],
  ['ios', 'active'],
])('%s in the %s state starts no foreground service', async (platform, appState) => {
  await startDelivery(platform, appState);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('the foreground service resumes the socket', () => {
  const { gateway } = registerTasks();

  notifee.registerForegroundService.mock.lastCall[0]();

  expect(gateway.resume).toHaveBeenCalled();
});

test('a fetch task is finished even if its request fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { gateway, runHeadlessTask } = registerTasks();
  gateway.fetchPendingDeliveries.mockRejectedValue(new Error('Network Error'));

  await runHeadlessTask({ taskId: 'task-1', timeout: false });

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('a timed-out task is finished without a request', async () => {
  const { gateway, runHeadlessTask } = registerTasks();

  await runHeadlessTask({ taskId: 'task-1', timeout: true });

  expect(gateway.fetchPendingDeliveries).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
