import { useState, type ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { createAppStore } from './store/createAppStore';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  const [{ store, persistor }] = useState(() => createAppStore(services));

  return (
    <AppProviders services={services} store={store} persistor={persistor}>
      <RootNavigator />
    </AppProviders>
  );
}
