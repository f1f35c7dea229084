import Config from 'react-native-config';

import { readApiBaseUrl } from './apiBaseUrl';

jest.mock('react-native-config', () => ({ __esModule: true, default: {} }));

test.each(['http://192.168.1.2:8080', 'http://localhost.example.org'])('refuses %s', url => {
  Config.API_BASE_URL = url;

  expect(readApiBaseUrl).toThrow('API_BASE_URL must use HTTPS');
});

test('accepts cleartext to localhost', () => {
  Config.API_BASE_URL = 'http://localhost:8080';

  expect(readApiBaseUrl()).toBe('http://localhost:8080');
});

test('removes a trailing slash', () => {
  Config.API_BASE_URL = 'https://nearhaven.example.org/';

  expect(readApiBaseUrl()).toBe('https://nearhaven.example.org');
});
