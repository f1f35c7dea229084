import { createHash, randomUUID } from 'node:crypto';

import { execa } from 'execa';

import { CLIENT_ID, ISSUER_ID } from './index';
import { TEST_MODERATOR_NAME } from './testUsers';

export interface TestSession {
  token: string;
  user: { id: string; displayName: string; role: 'user' | 'moderator'; isSuspended: boolean };
}

interface SignInOptions {
  apiUrl: string;
  issuer: { url: string };
  displayName: string;
}

interface ModeratorOptions extends Omit<SignInOptions, 'displayName'> {
  displayName?: string;
  serverBinary: string;
  /** The server's environment; `set-role` reads `DATABASE_URL` from it. */
  environment: Record<string, string | undefined>;
}

async function postForJson<Result>(url: string, init: RequestInit = {}): Promise<Result> {
  const response = await fetch(url, { method: 'POST', ...init });
  if (!response.ok) {
    throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Result;
}

/** Runs the authorization code flow as a user who chooses `displayName` would. */
async function requestIdToken(
  issuerUrl: string,
  displayName: string,
  nonce: string,
): Promise<string> {
  const codeVerifier = randomUUID();
  const query = new URLSearchParams({
    client_id: CLIENT_ID,
    redirect_uri: issuerUrl,
    nonce,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
  const redirect = await fetch(`${issuerUrl}/authorize?${query}`, {
    method: 'POST',
    body: new URLSearchParams({ displayName }),
    redirect: 'manual',
  });
  const code = new URL(redirect.headers.get('location') ?? '').searchParams.get('code') ?? '';
  const tokens = await postForJson<{ id_token: string }>(`${issuerUrl}/token`, {
    body: new URLSearchParams({ code, code_verifier: codeVerifier }),
  });
  return tokens.id_token;
}

/** Signs in through the server's ordinary federated endpoints. Each name is a distinct account. */
export async function signInTestUser({
  apiUrl,
  issuer,
  displayName,
}: SignInOptions): Promise<TestSession> {
  const { challengeId, nonce } = await postForJson<{ challengeId: string; nonce: string }>(
    `${apiUrl}/auth/federated/challenge`,
  );
  const idToken = await requestIdToken(issuer.url, displayName, nonce);
  return postForJson<TestSession>(`${apiUrl}/auth/federated`, {
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ issuerId: ISSUER_ID, challengeId, idToken }),
  });
}

/** Signs in and grants the moderator role with `set-role`, as an operator would. */
export async function promoteTestModerator({
  serverBinary,
  environment,
  displayName = TEST_MODERATOR_NAME,
  ...options
}: ModeratorOptions): Promise<TestSession> {
  const session = await signInTestUser({ ...options, displayName });
  await execa(serverBinary, ['set-role', session.user.id, 'moderator'], { env: environment });
  return { ...session, user: { ...session.user, role: 'moderator' } };
}
