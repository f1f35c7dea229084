import type { Coordinates } from '../../src/domain/coordinates';
import type { LocationPermission, LocationService } from '../../src/services/location';

const POSITION_TIMEOUT_MS = 15_000;
const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

function getCoordinates({ coords }: GeolocationPosition): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

async function checkPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSIONS[state];
}

function getCurrentPosition(): Promise<Coordinates> {
  return new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      timeout: POSITION_TIMEOUT_MS,
      maximumAge: Infinity,
    }),
  ).then(getCoordinates);
}

export const browserLocation: LocationService = {
  checkPermission,
  getCurrentPosition,
  // A browser prompts on the first request for a position.
  requestPermission: () => getCurrentPosition().then(() => 'granted', checkPermission),
  watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition(position =>
      listener(getCoordinates(position)),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};

export function createFixedLocation(position: Coordinates): LocationService {
  return {
    checkPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getCurrentPosition: async () => position,
    watchPosition: () => () => undefined,
  };
}
