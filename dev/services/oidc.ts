import { base64url } from 'jose';

import { AuthenticationError, type OidcService } from '../../src/services/authentication';

const CLOSE_POLL_INTERVAL_MS = 200;

/** Resolves with the code that the issuer's page posts, or rejects when the user closes it. */
function waitForCode(popup: Window): Promise<string> {
  const controller = new AbortController();
  return new Promise<string>((resolve, reject) => {
    const timer = setInterval(
      () => popup.closed && reject(new AuthenticationError('cancelled')),
      CLOSE_POLL_INTERVAL_MS,
    );
    controller.signal.addEventListener('abort', () => clearInterval(timer));
    window.addEventListener(
      'message',
      (event: MessageEvent<{ code: string }>) => event.source === popup && resolve(event.data.code),
      { signal: controller.signal },
    );
  }).finally(() => {
    controller.abort();
    popup.close();
  });
}

/** Signs in at the development issuer, in a popup that stands in for the system browser. */
export const browserOidc: OidcService = {
  async requestIdToken({ issuer, clientId, nonce }) {
    const codeVerifier = crypto.randomUUID();
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
    const query = new URLSearchParams({
      client_id: clientId,
      response_mode: 'web_message',
      nonce,
      code_challenge: base64url.encode(new Uint8Array(digest)),
    });
    const popup = window.open(`${issuer}/authorize?${query}`, '_blank', 'width=400,height=560');
    if (popup === null) {
      throw new AuthenticationError('no_browser');
    }
    const response = await fetch(`${issuer}/token`, {
      method: 'POST',
      body: new URLSearchParams({ code: await waitForCode(popup), code_verifier: codeVerifier }),
    });
    return ((await response.json()) as { id_token: string }).id_token;
  },
};
