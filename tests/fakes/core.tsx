import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

export const DEVICE_POSITION = { lat: 21.3069, lon: -157.8583 };

export function createFakeStorage(initialEntries = {}) {
  const entries = new Map<string, string>(Object.entries(initialEntries));
  return {
    entries,
    getItem: jest.fn(async key => entries.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void entries.set(key, value)),
    removeItem: jest.fn(async key => void entries.delete(key)),
  };
}

/** Storage that can be read but rejects every write. */
export function createFullStorage(initialEntries = {}) {
  const storage = createFakeStorage(initialEntries);
  storage.setItem.mockRejectedValue(new Error('database or disk is full'));
  return storage;
}

export function createFakeLocation({ permission = 'granted', position = DEVICE_POSITION } = {}) {
  const listeners = new Set();
  return {
    checkPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    getCurrentPosition: jest.fn(async () => position),
    watchPosition(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    moveTo: nextPosition => listeners.forEach(listener => listener(nextPosition)),
  };
}

export function createFakeNetworkStatus({ isOnline = true } = {}) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** Renders markers as buttons and exposes its props on the element with the test id `map`. */
function FakeMapView({ ref, markers = [], onReady, ...props }) {
  useImperativeHandle(ref, () => ({
    moveToRegion: region => props.onRegionChange?.(region, false),
    fitToPoints: () => {},
  }));
  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => void reportReady(), []);

  return (
    <View testID="map" {...props}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          testID="marker"
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        />
      ))}
    </View>
  );
}

export function createFakeCoreServices() {
  return {
    apiBaseUrl: 'http://127.0.0.1',
    initialWindowMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
    storage: createFakeStorage(),
    location: createFakeLocation(),
    networkStatus: createFakeNetworkStatus(),
    systemLinks: {
      shareText: jest.fn(async () => {}),
      dialPhone: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    deviceLocale: { getLanguageTags: () => ['en-US'], usesMetricSystem: () => false },
    MapView: FakeMapView,
  };
}
