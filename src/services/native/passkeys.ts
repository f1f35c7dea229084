import { Platform } from 'react-native';
import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';

import {
  AuthenticationError,
  type AuthenticationFailure,
  type PasskeyService,
} from '../authentication';

const FAILURES_BY_CODE: Record<string, AuthenticationFailure> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'no_passkey',
  NoCreateOption: 'no_passkey_provider',
  NotSupported: 'no_passkey_provider',
};

/** The library also accepts iOS 15, where passkeys were a preview behind a developer setting. */
const MIN_IOS_VERSION = 16;

function isPasskeySupported(): boolean {
  return Platform.OS === 'ios'
    ? Number.parseInt(Platform.Version, 10) >= MIN_IOS_VERSION
    : Passkey.isSupported();
}

function throwAuthenticationError(error: PasskeyError): never {
  throw new AuthenticationError(FAILURES_BY_CODE[error.error] ?? 'failed', error);
}

// Only the fields that the server verifies are relayed: the platforms omit `rawId` and `type` in
// some versions, and encode extension results differently from WebAuthn's JSON form.
export const nativePasskeys: PasskeyService = {
  isSupported: isPasskeySupported,

  async createCredential(options) {
    const { id, response } = await Passkey.createPlatformKey(options as PasskeyCreateRequest).catch(
      throwAuthenticationError,
    );
    const { clientDataJSON, attestationObject } = response;
    return { id, rawId: id, type: 'public-key', response: { clientDataJSON, attestationObject } };
  },

  async getCredential(options) {
    const { id, response } = await Passkey.getPlatformKey(options as PasskeyGetRequest).catch(
      throwAuthenticationError,
    );
    const { clientDataJSON, authenticatorData, signature } = response;
    return {
      id,
      rawId: id,
      type: 'public-key',
      response: { clientDataJSON, authenticatorData, signature },
    };
  },
};
