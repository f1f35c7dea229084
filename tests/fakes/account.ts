import { sessionStarted } from '../../src/store/slices/sessionSlice';

export function createTestSession(userOverrides = {}) {
  const user = { id: 'user-1', displayName: 'Test user 1', role: 'user', isSuspended: false };
  return { token: 'session-token', user: { ...user, ...userOverrides } };
}

/** An entry for the `actions` option of `renderApp` that starts the test signed in. */
export function createSignInAction(userOverrides = {}) {
  return sessionStarted(createTestSession(userOverrides));
}

/** The routes of the fake server with which "Sign in with a passkey" succeeds. */
export function createSignInRoutes(session = createTestSession()) {
  return {
    'GET /auth/methods': { isPasskeyEnabled: true, issuers: [] },
    'POST /auth/passkey/challenge': { challengeId: 'challenge-1', options: { challenge: 'abc' } },
    'POST /auth/passkey/verify': session,
    'GET /account': session.user,
  };
}

export function createFakeAccountServices() {
  const entries = new Map();
  return {
    secureStorage: {
      entries,
      getItem: async key => entries.get(key) ?? null,
      setItem: async (key, value) => void entries.set(key, value),
      removeItem: async key => void entries.delete(key),
    },
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: jest.fn(async () => ({ id: 'new-credential' })),
      getCredential: jest.fn(async () => ({ id: 'existing-credential' })),
    },
    oidc: { requestIdToken: jest.fn(async () => 'id-token') },
  };
}
