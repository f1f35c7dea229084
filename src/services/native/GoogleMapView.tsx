import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, {
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';

import { getDistanceMeters, type Coordinates, type MapRegion } from '../../domain/coordinates';
import type { MapViewProps } from '../mapView';
import { GoogleMapMarker } from './GoogleMapMarker';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';

const CAMERA_ANIMATION_MS = 400;
const ANDROID_DASH_PIXELS = 8;
const IOS_DASH_AND_GAP_COUNT = 41;

/** The Google Maps SDK has no error event, so tiles that take longer count as a failure. */
const TILE_LOAD_TIMEOUT_MS = 20_000;

/** Google Maps measures a dash in meters on iOS and in pixels on Android. */
function getDashPattern([start, end]: Coordinates[]): number[] {
  const length =
    Platform.OS === 'ios' && start && end
      ? Math.max(1, getDistanceMeters(start, end) / IOS_DASH_AND_GAP_COUNT)
      : ANDROID_DASH_PIXELS;
  return [length, length];
}

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lonDelta };
}

function fromNativeRegion(region: Region): MapRegion {
  // Android reports a negative longitude delta for a viewport that crosses the antimeridian.
  const lonDelta = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return { lat: region.latitude, lon: region.longitude, latDelta: region.latitudeDelta, lonDelta };
}

export function GoogleMapView({
  ref,
  style,
  accessibilityLabel,
  initialRegion,
  mapStyle,
  padding,
  markers = [],
  polygons = [],
  polylines = [],
  userPosition,
  isInteractive = true,
  onReady,
  onRegionChange,
  onPress,
  onLoadError,
}: MapViewProps): ReactNode {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      moveToRegion(region, isAnimated) {
        mapRef.current?.animateToRegion(
          toNativeRegion(region),
          isAnimated ? CAMERA_ANIMATION_MS : 0,
        );
      },
      fitToPoints(points, margin, isAnimated) {
        const edgePadding = { top: margin, right: margin, bottom: margin, left: margin };
        mapRef.current?.fitToCoordinates(points.map(toLatLng), {
          edgePadding,
          animated: isAnimated,
        });
      },
    }),
    [],
  );

  const reportLoadError = useEffectEvent(() => onLoadError?.());
  const isAwaitingTiles = !hasLoadedTiles && onLoadError !== undefined;
  useEffect(() => {
    if (isAwaitingTiles) {
      const timer = setTimeout(() => reportLoadError(), TILE_LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isAwaitingTiles]);

  const reportReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    if (isReady) {
      reportReady();
    }
  }, [isReady]);

  return (
    <View style={style} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        provider={PROVIDER_GOOGLE}
        initialRegion={toNativeRegion(initialRegion)}
        mapType={mapStyle === 'satellite' ? 'hybrid' : 'standard'}
        customMapStyle={GOOGLE_MAP_STYLES[mapStyle]}
        // Android has no map object to pad until the ready event.
        mapPadding={isReady ? padding : undefined}
        paddingAdjustmentBehavior="never"
        showsUserLocation={Boolean(userPosition)}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={() => setHasLoadedTiles(true)}
        onRegionChangeComplete={(region, details) =>
          onRegionChange?.(fromNativeRegion(region), details.isGesture === true)
        }
        onPress={({ nativeEvent: { coordinate } }) =>
          onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
      >
        {polygons.map(polygon => (
          <Polygon
            key={polygon.id}
            coordinates={polygon.outline.map(toLatLng)}
            holes={polygon.holes?.map(hole => hole.map(toLatLng))}
            strokeColor={polygon.strokeColor}
            strokeWidth={2}
            fillColor={polygon.fillColor}
          />
        ))}
        {polylines.map((polyline, index) => (
          <Polyline
            key={polyline.id}
            coordinates={polyline.points.map(toLatLng)}
            strokeColor={polyline.color}
            strokeWidth={polyline.width}
            lineDashPattern={polyline.isDashed ? getDashPattern(polyline.points) : undefined}
            zIndex={index + 1}
          />
        ))}
        {markers.map(marker => (
          <GoogleMapMarker key={marker.id} marker={marker} />
        ))}
      </NativeMapView>
    </View>
  );
}
