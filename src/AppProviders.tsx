import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Persistor } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { AppErrorBoundary } from './components/common/AppErrorBoundary';
import { OfflineFrame } from './components/common/OfflineFrame';
import { ToastHost } from './components/common/ToastHost';
import { LanguageProvider } from './i18n/LanguageProvider';
import type { Services } from './services';
import { ServicesContext } from './services/ServicesContext';
import type { AppStore } from './store/createAppStore';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  persistor: Persistor;
  children: ReactNode;
}

export function AppProviders({
  services,
  store,
  persistor,
  children,
}: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <LanguageProvider>
                <ThemeProvider>
                  <AppErrorBoundary>
                    <OfflineFrame>{children}</OfflineFrame>
                  </AppErrorBoundary>
                  <ToastHost />
                </ThemeProvider>
              </LanguageProvider>
            </PersistGate>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
