import { AuthenticationError, type PasskeyService } from '../../src/services/authentication';

async function serializeCredential(request: Promise<Credential | null>): Promise<object> {
  try {
    return ((await request) as PublicKeyCredential).toJSON();
  } catch (error) {
    // Browsers report a dismissed prompt and a missing passkey alike.
    const isCancelled = error instanceof DOMException && error.name === 'NotAllowedError';
    throw new AuthenticationError(isCancelled ? 'cancelled' : 'failed', error);
  }
}

export const browserPasskeys: PasskeyService = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as PublicKeyCredentialCreationOptionsJSON,
    );
    return serializeCredential(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as PublicKeyCredentialRequestOptionsJSON,
    );
    return serializeCredential(navigator.credentials.get({ publicKey }));
  },
};
