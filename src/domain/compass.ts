import type { Coordinates } from './coordinates';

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
  const [fromLat, toLat, lonDelta] = [from.lat, to.lat, to.lon - from.lon].map(
    degrees => (degrees * Math.PI) / 180,
  );
  const bearingRadians = Math.atan2(
    Math.sin(lonDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta),
  );
  const count = COMPASS_DIRECTIONS.length;
  return COMPASS_DIRECTIONS[(Math.round((bearingRadians / (2 * Math.PI)) * count) + count) % count];
}
