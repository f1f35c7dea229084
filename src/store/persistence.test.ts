import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { z } from 'zod';

import { createFakeStorage } from '../../tests/fakes/core';
import { createTestStore, waitForRehydration } from '../../tests/renderApp';
import { createSlicePersister } from './persistence';
import { mapStyleChosen } from './slices/mapSlice';
import { preferencesChanged } from './slices/preferencesSlice';

/** Encodes `fields` as redux-persist stores them. */
function encodeEntry(fields, version = 1) {
  const entries = Object.entries({ ...fields, _persist: { version, rehydrated: true } });
  return JSON.stringify(
    Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

async function restoreState(storage) {
  return (await createTestStore({ services: { storage } })).store.getState();
}

test('state survives a restart', async () => {
  const { services, persistor } = await createTestStore({
    actions: [preferencesChanged({ themeMode: 'dark' })],
  });
  await persistor.flush();

  expect((await restoreState(services.storage)).preferences.themeMode).toBe('dark');
});

test('a corrupt entry resets only its own slice', async () => {
  const { services, persistor } = await createTestStore({
    actions: [preferencesChanged({ themeMode: 'dark' }), mapStyleChosen('satellite')],
  });
  await persistor.flush();
  services.storage.entries.set('persist:map', '{"stylePrefer');

  const state = await restoreState(services.storage);

  expect([state.preferences.themeMode, state.map.stylePreference]).toEqual(['dark', 'auto']);
});

test('an invalid field resets only that field', async () => {
  const storage = createFakeStorage({
    'persist:preferences': encodeEntry({ themeMode: 'sepia', language: 'es' }),
  });

  expect((await restoreState(storage)).preferences).toMatchObject({
    themeMode: 'system',
    language: 'es',
  });
});

test('an older version is migrated before it is validated', async () => {
  const storage = createFakeStorage({ 'persist:notes': encodeEntry({ note: 'water' }, 1) });
  const slice = createSlice({ name: 'notes', initialState: { notes: [] }, reducers: {} });
  const reducer = createSlicePersister({ storage }, jest.fn())(slice, {
    version: 2,
    migrations: { 2: ({ note, _persist }) => ({ notes: [note], _persist }) },
    schema: z.object({ notes: z.array(z.string()) }),
  });
  const store = configureStore({ reducer, middleware: () => [] });

  await waitForRehydration(persistStore(store));

  expect(store.getState().notes).toEqual(['water']);
});

test('an entry that could not be read is not overwritten', async () => {
  const entry = encodeEntry({ themeMode: 'dark' });
  const storage = createFakeStorage({ 'persist:preferences': entry });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  storage.getItem.mockRejectedValue(new Error('database is locked'));

  const { persistor } = await createTestStore({ services: { storage } });
  await persistor.flush();

  expect(storage.entries.get('persist:preferences')).toBe(entry);
});
