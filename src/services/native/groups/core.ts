import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Config from 'react-native-config';
import { getLocales, usesMetricSystem } from 'react-native-localize';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { CoreServices } from '../../groups/core';
import { GoogleMapView } from '../GoogleMapView';
import { createNativeLocation } from '../location';
import { nativeSystemLinks } from '../systemLinks';

function readApiBaseUrl(): string {
  if (!Config.API_BASE_URL) {
    throw new Error('API_BASE_URL is not set in .env');
  }
  return Config.API_BASE_URL.replace(/\/$/, '');
}

export function createNativeCoreServices(): CoreServices {
  // The default reachability probe calls a third-party host and times out on weak connections.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiBaseUrl: readApiBaseUrl(),
    initialWindowMetrics,
    storage: createAsyncStorage('nearhaven'),
    location: createNativeLocation(),
    networkStatus: {
      subscribe: listener =>
        NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    },
    systemLinks: nativeSystemLinks,
    deviceLocale: {
      getLanguageTags: () => getLocales().map(locale => locale.languageTag),
      usesMetricSystem,
    },
    MapView: GoogleMapView,
  };
}
