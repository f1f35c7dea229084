import Config from 'react-native-config';

import { readApiBaseUrl } from './apiBaseUrl';

jest.mock('react-native-config', () => ({ __esModule: true, default: {} }));

function configureBuild(url, { isDevelopment }) {
  Config.API_BASE_URL = url;
  jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
}

afterEach(() => jest.restoreAllMocks());

test('a release build refuses a cleartext address', () => {
  configureBuild('http://192.168.1.2:8080', { isDevelopment: false });

  expect(readApiBaseUrl).toThrow('API_BASE_URL must start with https://');
});

test('a development build accepts a cleartext address', () => {
  configureBuild('http://localhost:8080', { isDevelopment: true });

  expect(readApiBaseUrl()).toBe('http://localhost:8080');
});

test('a trailing slash is removed', () => {
  configureBuild('https://nearhaven.example.org/', { isDevelopment: false });

  expect(readApiBaseUrl()).toBe('https://nearhaven.example.org');
});
