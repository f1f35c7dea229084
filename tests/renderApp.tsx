import { NavigationContainer } from '@react-navigation/native';
import { cleanup, render } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { Linking } from 'react-native';

import { baseApi } from '../src/api/baseApi';
import { AppProviders } from '../src/AppProviders';
import { DeviceEffects } from '../src/effects/DeviceEffects';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { createAppStore } from '../src/store/createAppStore';
import { createFakeServices } from './fakes';
import { installFakeServer } from './fakes/server';

const stores = [];

/** Cancels the requests and the 60 s cache timers of RTK Query, which keep the test process alive. */
async function stopQueries(store) {
  store.dispatch(baseApi.util.resetApiState());
  // A thunk that was waiting for a cancelled request can start another.
  await setImmediate();
  store.dispatch(baseApi.util.resetApiState());
}

afterEach(async () => {
  await cleanup();
  await Promise.all(stores.splice(0).map(stopQueries));
});

export function waitForRehydration(persistor) {
  return new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
}

/** Creates a rehydrated store on fake services and a fake server, then dispatches `actions`. */
export async function createTestStore({
  services: overrides = {},
  routes = {},
  actions = [],
} = {}) {
  const services = createFakeServices(overrides);
  const server = installFakeServer(routes);
  const { store, persistor } = createAppStore(services);
  stores.push(store);
  await waitForRehydration(persistor);
  actions.forEach(action => store.dispatch(action));
  return { services, server, store, persistor };
}

async function renderInProviders(element, options) {
  const context = await createTestStore(options);
  const { services, store, persistor } = context;
  const { unmount } = await render(
    <AppProviders services={services} store={store} persistor={persistor}>
      {element}
    </AppProviders>,
  );
  return { ...context, unmount };
}

/** Renders the whole app. It takes the options of `createTestStore` and the launching `url`. */
export function renderApp({ url = null, ...options } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return renderInProviders(<RootNavigator />, options);
}

/** Renders one component inside the app's providers. It takes the options of `createTestStore`. */
export function renderWithProviders(element, options = {}) {
  return renderInProviders(
    <NavigationContainer>
      <DeviceEffects />
      {element}
    </NavigationContainer>,
    options,
  );
}
