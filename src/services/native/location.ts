import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';

import type { Coordinates } from '../../domain/coordinates';
import type { LocationPermission, LocationService } from '../location';

const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 60_000;
const WATCH_DISTANCE_METERS = 50;

const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

/** Any grant is sufficient, because Android users can allow the approximate location alone. */
function toLocationPermission(results: Record<string, PermissionStatus>): LocationPermission {
  const statuses = Object.values(results);
  if (statuses.includes(RESULTS.GRANTED) || statuses.includes(RESULTS.LIMITED)) {
    return 'granted';
  }
  return statuses.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
}

function toCoordinates({ coords }: GeolocationResponse): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

function requestFix(enableHighAccuracy: boolean): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      response => resolve(toCoordinates(response)),
      error =>
        reject(new Error(`getCurrentPosition failed with code ${error.code}: ${error.message}`)),
      { enableHighAccuracy, timeout: FIX_TIMEOUT_MS, maximumAge: MAX_FIX_AGE_MS },
    );
  });
}

export function createNativeLocation(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'auto',
  });

  return {
    checkPermission: async () => toLocationPermission(await checkMultiple(LOCATION_PERMISSIONS)),
    requestPermission: async () =>
      toLocationPermission(await requestMultiple(LOCATION_PERMISSIONS)),
    // A network fix is fast and works indoors; GPS still works when the network is down.
    getCurrentPosition: () => requestFix(false).catch(() => requestFix(true)),
    watchPosition(listener) {
      const startWatch = (
        enableHighAccuracy: boolean,
        onError?: (error: GeolocationError) => void,
      ): number =>
        Geolocation.watchPosition(response => listener(toCoordinates(response)), onError, {
          enableHighAccuracy,
          distanceFilter: WATCH_DISTANCE_METERS,
        });
      // Android refuses the GPS provider when only the approximate location is granted.
      let watchId = startWatch(true, error => {
        if (Platform.OS === 'android' && error.code === error.POSITION_UNAVAILABLE) {
          Geolocation.clearWatch(watchId);
          watchId = startWatch(false);
        }
      });
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
