import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { GoogleMapView } from './GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));

const REGION = { lat: 52, lon: 179, latDelta: 4, lonDelta: 4 };

async function renderMap(props) {
  await render(
    <GoogleMapView accessibilityLabel="Map" initialRegion={REGION} mapStyle="light" {...props} />,
  );
  return screen.getByLabelText('Map');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports a load error when no tiles arrive', async () => {
  const onLoadError = jest.fn();
  await renderMap({ onLoadError });

  await act(() => jest.advanceTimersByTime(20_000));

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test('reports no load error once the tiles have loaded', async () => {
  const onLoadError = jest.fn();
  await fireEvent(await renderMap({ onLoadError }), 'mapLoaded');

  await act(() => jest.advanceTimersByTime(20_000));

  expect(onLoadError).not.toHaveBeenCalled();
});

test('reports a positive width across the antimeridian', async () => {
  const onRegionChange = jest.fn();
  const nativeRegion = { latitude: 52, longitude: 179, latitudeDelta: 4, longitudeDelta: -356 };

  await fireEvent(await renderMap({ onRegionChange }), 'regionChangeComplete', nativeRegion, {
    isGesture: true,
  });

  expect(onRegionChange).toHaveBeenCalledWith(REGION, true);
});

test('withholds the padding until the map is ready', async () => {
  const padding = { top: 10, right: 0, bottom: 300, left: 0 };
  const map = await renderMap({ padding });
  expect(map.props.mapPadding).toBeUndefined();

  await fireEvent(map, 'mapReady');

  expect(map.props.mapPadding).toEqual(padding);
});
