import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';

import { createNativeLocation } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  ...jest.requireActual('react-native-permissions/mock'),
  requestMultiple: jest.fn(),
}));

test.each([
  [{ fine: 'blocked', coarse: 'granted' }, 'granted'],
  [{ fine: 'denied', coarse: 'denied' }, 'denied'],
  [{ fine: 'blocked', coarse: 'blocked' }, 'blocked'],
  [{ whenInUse: 'unavailable' }, 'blocked'],
])('the results %j mean %s', async (results, expected) => {
  requestMultiple.mockResolvedValue(results);

  expect(await createNativeLocation().requestPermission()).toBe(expected);
});

test('falls back to GPS when there is no network fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation((resolve, reject, options) =>
    options.enableHighAccuracy
      ? resolve({ coords: { latitude: 1, longitude: 2 } })
      : reject({ code: 2, message: 'no provider' }),
  );

  expect(await createNativeLocation().getCurrentPosition()).toEqual({ lat: 1, lon: 2 });
});

test('rejects when no provider has a fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_, reject) =>
    reject({ code: 3, message: 'timed out' }),
  );

  await expect(createNativeLocation().getCurrentPosition()).rejects.toThrow('code 3: timed out');
});

test('on Android, a refused GPS watch continues with the approximate position', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createNativeLocation().watchPosition(jest.fn());
  const [, reportError] = Geolocation.watchPosition.mock.lastCall;

  reportError({ code: 2, POSITION_UNAVAILABLE: 2 });

  expect(Geolocation.watchPosition.mock.lastCall[2].enableHighAccuracy).toBe(false);
});
