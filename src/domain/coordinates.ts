import { z } from 'zod';

/** A WGS 84 position in degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** A map viewport: its centre and its full height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns a region centred on `center` that spans `spanDegrees` on both axes. */
export function createRegion(center: Coordinates, spanDegrees: number): MapRegion {
  return { lat: center.lat, lon: center.lon, latDelta: spanDegrees, lonDelta: spanDegrees };
}

/** Formats a position to about a metre, in the order that map apps and dispatchers expect. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
