import { getDistanceMeters, type Coordinates } from './coordinates';

const NEAREST_COUNT = 20;
const NEARBY_RADIUS_METERS = 50_000;
const WIDENED_RADIUS_METERS = 200_000;

export interface WithDistance<Item> {
  shelter: Item;
  distanceMeters: number;
}

export function sortByDistance<Item extends Coordinates>(
  shelters: Item[],
  origin: Coordinates,
): WithDistance<Item>[] {
  return shelters
    .map(shelter => ({ shelter, distanceMeters: getDistanceMeters(origin, shelter) }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
}

/** Returns the 20 nearest shelters within 50 km or, if there are none, within 200 km. */
export function findNearest<Item extends Coordinates>(
  shelters: Item[],
  origin: Coordinates,
): WithDistance<Item>[] {
  const nearest = sortByDistance(shelters, origin).slice(0, NEAREST_COUNT);
  const radiusMeters = isFarAway(nearest) ? WIDENED_RADIUS_METERS : NEARBY_RADIUS_METERS;
  return nearest.filter(entry => entry.distanceMeters <= radiusMeters);
}

export function isFarAway(nearest: WithDistance<unknown>[]): boolean {
  return nearest[0] !== undefined && nearest[0].distanceMeters > NEARBY_RADIUS_METERS;
}
