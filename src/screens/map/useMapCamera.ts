import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapRegion } from '../../domain/coordinates';
import type { WithDistance } from '../../domain/nearestShelters';
import { getRegionAround, WORLD_REGION } from '../../domain/viewport';
import type { ListOrigin } from '../../hooks/useListOrigin';
import type { MapViewHandle } from '../../services/mapView';

const FRAMED_SHELTER_COUNT = 4;
const MIN_RADIUS_METERS = 500;
const DEFAULT_RADIUS_METERS = 2000;

/** Returns a radius that shows the nearest shelters. It moves in steps, so that the zoom is steady. */
function getFramingRadius(nearest: WithDistance<unknown>[]): number {
  const farthestFramed = nearest.slice(0, FRAMED_SHELTER_COUNT).at(-1);
  if (farthestFramed === undefined) {
    return DEFAULT_RADIUS_METERS;
  }
  const radiusMeters = Math.max(MIN_RADIUS_METERS, farthestFramed.distanceMeters * 1.05);
  return 2 ** (Math.ceil(Math.log2(radiusMeters) * 4) / 4);
}

export interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  region: MapRegion;
  /** True until the user moves the map: the camera then frames the origin and its nearest shelters. */
  isFollowing: boolean;
  followOrigin(): void;
  zoomTo(region: MapRegion): void;
  handleReady(): void;
  handleRegionChange(region: MapRegion, isGesture: boolean): void;
}

/** `layoutKey` changes whenever the map's padded area does, which requires framing again. */
export function useMapCamera(
  origin: ListOrigin | null,
  nearest: WithDistance<unknown>[],
  layoutKey: string,
): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const isAnimated = !useReducedMotion();
  const [readyCount, setReadyCount] = useState(0);
  const [isFollowing, setIsFollowing] = useState(true);

  const radiusMeters = getFramingRadius(nearest);
  const framedRegion = useMemo(
    () => origin && getRegionAround(origin, radiusMeters),
    [origin, radiusMeters],
  );
  const [region, setRegion] = useState(framedRegion ?? WORLD_REGION);

  useEffect(() => {
    if (readyCount > 0 && isFollowing && framedRegion) {
      mapRef.current?.moveToRegion(framedRegion, isAnimated);
    }
  }, [framedRegion, isAnimated, isFollowing, layoutKey, readyCount]);

  const zoomTo = useCallback(
    (nextRegion: MapRegion) => {
      setIsFollowing(false);
      mapRef.current?.moveToRegion(nextRegion, isAnimated);
    },
    [isAnimated],
  );

  return {
    mapRef,
    region,
    isFollowing,
    zoomTo,
    followOrigin: () => setIsFollowing(true),
    handleReady: () => setReadyCount(count => count + 1),
    handleRegionChange(nextRegion, isGesture) {
      setRegion(nextRegion);
      if (isGesture) {
        setIsFollowing(false);
      }
    },
  };
}
