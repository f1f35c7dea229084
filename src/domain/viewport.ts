import { toRadians, type Coordinates, type MapRegion } from './coordinates';

const METERS_PER_DEGREE = 111_195;
const TILE_SIZE = 256;

/** In degrees. `west` is greater than `east` across the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const WORLD_REGION: MapRegion = { lat: 25, lon: -80, latDelta: 90, lonDelta: 150 };

export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** Rounds to a multiple of 1 / `stepsPerDegree`, so that nearby positions give the same request. */
export function roundCoordinates({ lat, lon }: Coordinates, stepsPerDegree: number): Coordinates {
  const roundDegrees = (degrees: number): number =>
    Math.round(degrees * stepsPerDegree) / stepsPerDegree;
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

/** Returns the region that encloses a circle. */
export function getRegionAround({ lat, lon }: Coordinates, radiusMeters: number): MapRegion {
  const latDelta = (2 * radiusMeters) / METERS_PER_DEGREE;
  return {
    lat,
    lon,
    latDelta,
    lonDelta: Math.min(360, latDelta / Math.cos(toRadians(lat))),
  };
}

/** Returns the Web Mercator zoom level at which `region` is `width` points wide. */
export function getZoomLevel(region: MapRegion, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE * region.lonDelta));
}

/** Returns `region` with a margin, snapped outward to a grid so that a short pan changes nothing. */
export function getMarkerBounds(region: MapRegion): Bounds {
  const span = Math.max(region.latDelta, region.lonDelta);
  const step = 2 ** Math.floor(Math.log2(span / 4));
  const snapDown = (degrees: number): number => Math.floor(degrees / step) * step;
  const snapUp = (degrees: number): number => Math.ceil(degrees / step) * step;
  const west = snapDown(region.lon - region.lonDelta * 0.6);
  const east = snapUp(region.lon + region.lonDelta * 0.6);
  const coversAllLongitudes = east - west >= 360;

  return {
    south: Math.max(-90, snapDown(region.lat - region.latDelta * 0.6)),
    // The region excludes the strip behind the search box, where the map is still visible.
    north: Math.min(90, snapUp(region.lat + region.latDelta * 0.5 + span * 0.5)),
    west: coversAllLongitudes ? -180 : wrapLongitude(west),
    east: coversAllLongitudes ? 180 : wrapLongitude(east),
  };
}
