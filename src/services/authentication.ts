export type AuthenticationFailure =
  'cancelled' | 'no_passkey' | 'no_passkey_provider' | 'no_browser' | 'failed';

/** What the passkey and OIDC services reject with. */
export class AuthenticationError extends Error {
  constructor(
    readonly reason: AuthenticationFailure,
    cause?: unknown,
  ) {
    super(`Authentication did not complete: ${reason}`, { cause });
  }
}

/** Options and credentials are in WebAuthn's JSON form, which the app relays without reading. */
export interface PasskeyService {
  isSupported(): boolean;
  createCredential(options: object): Promise<object>;
  getCredential(options: object): Promise<object>;
}

export interface IdTokenRequest {
  issuer: string;
  clientId: string;
  /** Replaces `clientId` on iOS. */
  iosClientId: string | null;
  nonce: string;
}

export interface OidcService {
  /** Runs the authorization code flow with PKCE in the system browser. */
  requestIdToken(request: IdTokenRequest): Promise<string>;
}
