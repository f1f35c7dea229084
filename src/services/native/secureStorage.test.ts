import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychainStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

test('returns the stored value', async () => {
  getGenericPassword.mockResolvedValue({ username: 'key', password: 'value' });

  expect(await keychainStorage.getItem('key')).toBe('value');
});

test('an entry that cannot be decrypted counts as absent', async () => {
  getGenericPassword.mockRejectedValue(new Error('The key was invalidated'));

  expect(await keychainStorage.getItem('key')).toBeNull();
});

test('a stalled keystore does not keep the app from opening', async () => {
  jest.useFakeTimers();
  getGenericPassword.mockReturnValue(new Promise(() => {}));

  const value = keychainStorage.getItem('key');
  jest.runAllTimers();

  expect(await value).toBeNull();
});

test('a value is stored for this device only', async () => {
  setGenericPassword.mockResolvedValue({});

  await keychainStorage.setItem('key', 'value');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('this device only');
});

test('a refused write rejects', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychainStorage.setItem('key', 'value')).rejects.toThrow('did not store');
});
