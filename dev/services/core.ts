import type { CoreServices } from '../../src/services/groups/core';
import type { PreviewOptions } from '../preview/options';
import { recordDeviceAction } from './deviceActions';
import { browserLocation, createFixedLocation } from './location';
import { BrowserMapView } from './mapView/BrowserMapView';

function subscribeToNetworkStatus(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  const reportStatus = (): void => listener(navigator.onLine);
  window.addEventListener('online', reportStatus, { signal: controller.signal });
  window.addEventListener('offline', reportStatus, { signal: controller.signal });
  reportStatus();
  return () => controller.abort();
}

export function createBrowserCoreServices(options: PreviewOptions): CoreServices {
  return {
    apiBaseUrl: options.apiUrl,
    initialWindowMetrics: null,
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    location: options.fixedPosition ? createFixedLocation(options.fixedPosition) : browserLocation,
    networkStatus: { subscribe: subscribeToNetworkStatus },
    systemLinks: {
      shareText: message => recordDeviceAction('shareText', message),
      dialPhone: phoneNumber => recordDeviceAction('dialPhone', phoneNumber),
      openUrl: url => recordDeviceAction('openUrl', url),
      openAppSettings: () => recordDeviceAction('openAppSettings'),
    },
    deviceLocale: {
      getLanguageTags: () => options.languageTags ?? [...navigator.languages],
      usesMetricSystem: () => new Intl.Locale(navigator.language).maximize().region !== 'US',
    },
    MapView: BrowserMapView,
  };
}
