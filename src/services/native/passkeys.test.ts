import { Platform } from 'react-native';
import { Passkey } from 'react-native-passkey';

import { nativePasskeys } from './passkeys';

jest.mock('react-native-passkey', () => ({
  Passkey: { createPlatformKey: jest.fn(), getPlatformKey: jest.fn() },
}));

test.each([
  ['15.8', false],
  ['16.0', true],
])('on iOS %s, passkey support is %s', (version, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(nativePasskeys.isSupported()).toBe(expected);
});

test('a registration is reduced to the fields that the server verifies', async () => {
  const response = { clientDataJSON: 'data', attestationObject: 'attestation' };
  Passkey.createPlatformKey.mockResolvedValue({
    id: 'id',
    response: { ...response, transports: ['hybrid'] },
    clientExtensionResults: { largeBlob: { supported: false } },
  });

  const credential = await nativePasskeys.createCredential({});

  expect(credential).toEqual({ id: 'id', rawId: 'id', type: 'public-key', response });
});

test('an assertion without rawId and type is completed', async () => {
  const response = { clientDataJSON: 'data', authenticatorData: 'flags', signature: 'signature' };
  Passkey.getPlatformKey.mockResolvedValue({ id: 'id', response });

  const credential = await nativePasskeys.getCredential({});

  expect(credential).toEqual({ id: 'id', rawId: 'id', type: 'public-key', response });
});

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'no_passkey'],
  ['NoCreateOption', 'no_passkey_provider'],
  ['BadConfiguration', 'failed'],
])('the error %s means %s', async (error, reason) => {
  Passkey.getPlatformKey.mockRejectedValue({ error, message: '' });

  await expect(nativePasskeys.getCredential({})).rejects.toMatchObject({ reason });
});
