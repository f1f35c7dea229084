import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { Services } from '..';
import { createAlertsServices } from '../push/alertsServices';
import { readApiBaseUrl } from './apiBaseUrl';
import { createNativeBackgroundDelivery } from './backgroundDelivery';
import { nativeDeviceLocale } from './deviceLocale';
import { GoogleMapView } from './GoogleMapView';
import { createNativeLocation } from './location';
import { nativeMediaCompressor } from './mediaCompressor';
import { nativeMediaFileStore } from './mediaFileStore';
import { nativeMediaPicker } from './mediaPicker';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { createNavigationLauncher } from './navigationLauncher';
import { createNativeNetworkStatus } from './networkStatus';
import { createNativeNotifications } from './notifications';
import { nativeOidc } from './oidc';
import { nativePasskeys } from './passkeys';
import { keychainStorage } from './secureStorage';
import { nativeSystemLinks } from './systemLinks';

export function createNativeServices(): Services {
  const alertsDependencies = {
    apiBaseUrl: readApiBaseUrl(),
    storage: createAsyncStorage('nearhaven'),
    networkStatus: createNativeNetworkStatus(),
  };
  const alertsServices = createAlertsServices(alertsDependencies, {
    notifications: createNativeNotifications(),
    backgroundDelivery: createNativeBackgroundDelivery(),
  });

  return {
    ...alertsDependencies,
    ...alertsServices,
    initialWindowMetrics,
    deviceLocale: nativeDeviceLocale,
    location: createNativeLocation(),
    systemLinks: nativeSystemLinks,
    navigationLauncher: createNavigationLauncher(
      Platform.OS === 'ios' ? 'ios' : 'android',
      Linking,
    ),
    secureStorage: keychainStorage,
    passkeys: nativePasskeys,
    oidc: nativeOidc,
    mediaPicker: nativeMediaPicker,
    mediaCompressor: nativeMediaCompressor,
    mediaFileStore: nativeMediaFileStore,
    MapView: GoogleMapView,
    VideoPlayer: NativeVideoPlayer,
  };
}
