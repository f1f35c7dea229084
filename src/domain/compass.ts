import { toRadians, type Coordinates } from './coordinates';

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** Returns the initial great-circle bearing from `from` to `to`, to the nearest of eight points. */
export function getCompassDirection(from: Coordinates, to: Coordinates): CompassDirection {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const bearingRadians = Math.atan2(
    Math.sin(lonDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta),
  );
  // Bearings west of north give a negative index, which counts from the end.
  const index = Math.round((bearingRadians / (2 * Math.PI)) * COMPASS_DIRECTIONS.length);
  return COMPASS_DIRECTIONS.at(index) ?? 'north';
}
