import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import { AuthorizationCodes } from './authorizationCodes';
import { SIGN_IN_PAGE } from './signInPage';
import { getIdentityClaims } from './testUsers';

export const ISSUER_ID = 'test';
export const CLIENT_ID = 'nearhaven-development';

export interface OidcStandIn {
  url: string;
  /** The variables that make the server trust this issuer. */
  environment: Record<string, string>;
  stop(): Promise<void>;
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, {
    'content-type': 'application/json',
    'access-control-allow-origin': '*',
  });
  response.end(JSON.stringify(body));
}

function sendHtml(response: ServerResponse, html: string): void {
  response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(html);
}

/**
 * Starts a loopback OpenID Connect issuer with the authorization code flow and PKCE.
 * The server keys accounts by issuer URL, so pass a fixed `port` to keep them across restarts.
 */
export async function startOidcIssuer({ port = 0 }: { port?: number } = {}): Promise<OidcStandIn> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const keyHeader = { alg: 'RS256', kid: randomUUID() };
  const codes = new AuthorizationCodes();

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) =>
      sendJson(response, 400, { error: 'invalid_request', error_description: String(error) }),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  function sendCode(query: URLSearchParams, form: URLSearchParams, response: ServerResponse): void {
    const code = codes.issueCode({
      displayName: form.get('displayName') ?? '',
      nonce: query.get('nonce') ?? '',
      codeChallenge: query.get('code_challenge') ?? '',
    });
    if (query.get('response_mode') === 'web_message') {
      return sendHtml(response, `<script>opener.postMessage({ code: '${code}' }, '*')</script>`);
    }
    const location = new URL(query.get('redirect_uri') ?? '');
    location.searchParams.set('code', code);
    location.searchParams.set('state', query.get('state') ?? '');
    response.writeHead(303, { location: location.href }).end();
  }

  async function sendTokens(form: URLSearchParams, response: ServerResponse): Promise<void> {
    const grant = codes.redeemCode(form.get('code') ?? '', form.get('code_verifier') ?? '');
    if (!grant) {
      return sendJson(response, 400, { error: 'invalid_grant' });
    }
    const idToken = await new SignJWT({
      ...getIdentityClaims(grant.displayName),
      nonce: grant.nonce,
    })
      .setProtectedHeader(keyHeader)
      .setIssuer(url)
      .setAudience(CLIENT_ID)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    sendJson(response, 200, {
      token_type: 'Bearer',
      access_token: randomUUID(),
      expires_in: 300,
      id_token: idToken,
    });
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname, searchParams } = new URL(request.url ?? '/', url);
    const form = new URLSearchParams(await text(request));
    switch (`${request.method} ${pathname}`) {
      case 'GET /.well-known/openid-configuration':
        return sendJson(response, 200, {
          issuer: url,
          authorization_endpoint: `${url}/authorize`,
          token_endpoint: `${url}/token`,
          jwks_uri: `${url}/jwks`,
          response_types_supported: ['code'],
          subject_types_supported: ['public'],
          id_token_signing_alg_values_supported: ['RS256'],
          code_challenge_methods_supported: ['S256'],
        });
      case 'GET /jwks':
        return sendJson(response, 200, {
          keys: [{ ...(await exportJWK(publicKey)), ...keyHeader, use: 'sig' }],
        });
      case 'GET /authorize':
        return sendHtml(response, SIGN_IN_PAGE);
      case 'POST /authorize':
        return sendCode(searchParams, form, response);
      case 'POST /token':
        return sendTokens(form, response);
      default:
        return sendJson(response, 404, { error: 'not_found' });
    }
  }

  return {
    url,
    environment: {
      OIDC_ISSUERS: JSON.stringify([
        { id: ISSUER_ID, name: 'Test accounts', issuer: url, clientId: CLIENT_ID },
      ]),
      // Every sample and test account signs up from the loopback address.
      SIGN_UP_LIMIT_PER_HOUR: '100000',
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
