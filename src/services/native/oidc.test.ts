import { Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';

import { nativeOidc } from './oidc';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const REQUEST = {
  issuer: 'https://issuer.test',
  clientId: 'android-app',
  iosClientId: 'ios-app',
  nonce: 'server-nonce',
};

test.each([
  ['ios', 'ios-app'],
  ['android', 'android-app'],
])('%s sends the client id %s and the nonce of the server', async (platform, clientId) => {
  jest.replaceProperty(Platform, 'OS', platform);
  authorize.mockResolvedValue({ idToken: 'id-token' });

  expect(await nativeOidc.requestIdToken(REQUEST)).toBe('id-token');
  expect(authorize.mock.lastCall[0]).toMatchObject({
    clientId,
    additionalParameters: { nonce: 'server-nonce' },
    dangerouslyAllowInsecureHttpRequests: false,
  });
});

test.each([
  ['authentication_error', 'User cancelled flow', 'cancelled'],
  ['authentication_failed', 'No se pudo. (org.openid.appauth.general error -3.)', 'cancelled'],
  ['access_denied', 'The user denied the request', 'cancelled'],
  ['browser_not_found', '', 'no_browser'],
  ['authentication_failed', '(org.openid.appauth.general error -5.)', 'failed'],
])('the error %s "%s" means %s', async (code, message, reason) => {
  authorize.mockRejectedValue({ code, message });

  await expect(nativeOidc.requestIdToken(REQUEST)).rejects.toMatchObject({ reason });
});
