import { act, render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../tests/fakes';
import { createFakeStorage } from '../tests/fakes/core';
import { installFakeServer } from '../tests/fakes/server';
import storedStateV1 from '../tests/fixtures/storedState.v1.json';
import { renderApp } from '../tests/renderApp';
import { App } from './App';
import { preferencesChanged } from './store/slices/preferencesSlice';

const SPANISH_LOCALE = { getLanguageTags: () => ['es-MX'], usesMetricSystem: () => true };

// <App> owns its store, so a test cannot cancel the cache timers of RTK Query.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('opens on the map without signing in', async () => {
  installFakeServer();

  await render(<App services={createFakeServices()} />);

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

test('shows the offline banner when the connection drops', async () => {
  const { services } = await renderApp();

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByText('Offline – data may be outdated.')).toBeOnTheScreen();
});

test('follows the device language', async () => {
  await renderApp({ services: { deviceLocale: SPANISH_LOCALE } });

  expect(await screen.findByRole('tab', { name: 'Mapa' })).toBeOnTheScreen();
});

test('a language preference overrides the device language at once', async () => {
  const { store } = await renderApp({ services: { deviceLocale: SPANISH_LOCALE } });

  await act(() => store.dispatch(preferencesChanged({ language: 'en' })));

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

test('opens when every stored entry is corrupt', async () => {
  const entries = Object.keys(storedStateV1).map(key => [key, '{"trunc']);

  await renderApp({ services: { storage: createFakeStorage(Object.fromEntries(entries)) } });

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
