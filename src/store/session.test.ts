import { waitFor } from '@testing-library/react-native';

import { createSignInAction, createTestSession } from '../../tests/fakes/account';
import { createProblem } from '../../tests/fakes/server';
import { createTestStore } from '../../tests/renderApp';
import { deleteAccount, refreshAccount, signOut } from './accountThunks';
import { selectCurrentUser, selectSessionToken, sessionStarted } from './slices/sessionSlice';

const STORAGE_KEY = 'persist:session';

function createSignedInStore(routes = {}) {
  return createTestStore({ routes, actions: [createSignInAction()] });
}

test('the session is restored from the keychain', async () => {
  const { services, persistor } = await createSignedInStore();
  await persistor.flush();

  const { store } = await createTestStore({ services: { secureStorage: services.secureStorage } });

  expect(selectSessionToken(store.getState())).toBe('session-token');
});

test('the session is not written to unencrypted storage', async () => {
  const { services, persistor } = await createSignedInStore();

  await persistor.flush();

  expect(await services.storage.getItem(STORAGE_KEY)).toBeNull();
});

test('signing out without a connection still removes the token from the keychain', async () => {
  const { store, services, persistor } = await createSignedInStore();
  await persistor.flush();

  await store.dispatch(signOut());
  await persistor.flush();

  expect(await services.secureStorage.getItem(STORAGE_KEY)).not.toContain('session-token');
});

test('a failed deletion keeps the session', async () => {
  const { store } = await createSignedInStore();

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network' });

  expect(selectSessionToken(store.getState())).toBe('session-token');
});

test('a refresh picks up a new role', async () => {
  const { user } = createTestSession({ role: 'moderator' });
  const { store, server } = await createSignedInStore({ 'GET /account': user });

  await store.dispatch(refreshAccount());

  expect(server.requests[0].headers.Authorization).toBe('Bearer session-token');
  expect(selectCurrentUser(store.getState())).toEqual(user);
});

test('a rejected token ends the session', async () => {
  const routes = { 'GET /account': createProblem(401, 'sign_in_required') };
  const { store } = await createSignedInStore(routes);

  await store.dispatch(refreshAccount());

  expect(selectCurrentUser(store.getState())).toBeNull();
});

test('a late rejection of an earlier token keeps the new session', async () => {
  let respond;
  const { store } = await createSignedInStore({
    'GET /account': () => new Promise(resolve => (respond = resolve)),
  });
  const refresh = store.dispatch(refreshAccount());
  await waitFor(() => expect(respond).toBeDefined());

  store.dispatch(sessionStarted({ ...createTestSession(), token: 'new-token' }));
  respond(createProblem(401, 'sign_in_required'));
  await refresh;

  expect(selectSessionToken(store.getState())).toBe('new-token');
});
