import { Platform } from 'react-native';
import { authorize, type AppAuthError } from 'react-native-app-auth';

import {
  AuthenticationError,
  type AuthenticationFailure,
  type OidcService,
} from '../authentication';

/** The scheme matches `appAuthRedirectScheme` in android/app/build.gradle. */
const REDIRECT_URL = 'org.nearhaven.app:/oauth2redirect';

/**
 * AppAuth has no code for a closed browser. Android reports it in the message, or as a result
 * without data; iOS as error -3 of its general domain, in a localized sentence.
 */
const CANCELLATION_PATTERN = /user cancelled|data intent is null|appauth\.general\D*-3\b/i;

function classifyError({ code, message }: AppAuthError): AuthenticationFailure {
  if (code === 'access_denied' || CANCELLATION_PATTERN.test(message)) {
    return 'cancelled';
  }
  return code === 'browser_not_found' ? 'no_browser' : 'failed';
}

export const nativeOidc: OidcService = {
  async requestIdToken({ issuer, clientId, iosClientId, nonce }) {
    const { idToken } = await authorize({
      issuer,
      clientId: Platform.OS === 'ios' ? (iosClientId ?? clientId) : clientId,
      redirectUrl: REDIRECT_URL,
      scopes: ['openid', 'profile', 'email'],
      additionalParameters: { nonce, prompt: 'select_account' },
      // The server accepts an issuer without TLS only on the loopback interface.
      dangerouslyAllowInsecureHttpRequests: issuer.startsWith('http:'),
    }).catch((error: AppAuthError) => {
      throw new AuthenticationError(classifyError(error), error);
    });
    return idToken;
  },
};
