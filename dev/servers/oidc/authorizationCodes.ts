import { createHash, randomUUID } from 'node:crypto';

export interface Grant {
  displayName: string;
  nonce: string;
  codeChallenge: string;
}

/** Single-use authorization codes, each bound to a PKCE S256 challenge. */
export class AuthorizationCodes {
  private readonly grants = new Map<string, Grant>();

  issueCode(grant: Grant): string {
    const code = randomUUID();
    this.grants.set(code, grant);
    return code;
  }

  /** Returns undefined when `code` is unknown or `codeVerifier` does not match its challenge. */
  redeemCode(code: string, codeVerifier: string): Grant | undefined {
    const grant = this.grants.get(code);
    this.grants.delete(code);
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    return grant?.codeChallenge === codeChallenge ? grant : undefined;
  }
}
