import { getDistanceMeters, type Coordinates } from './coordinates';

export const MAX_OCCUPANCY = 1_000_000;
const MAX_ARRIVAL_DISTANCE_METERS = 500;

export function isNearShelter(position: Coordinates | null, shelter: Coordinates): boolean {
  return position !== null && getDistanceMeters(position, shelter) <= MAX_ARRIVAL_DISTANCE_METERS;
}

export type ParsedOccupancy = { isValid: true; occupancy: number | null } | { isValid: false };

/** Accepts a whole number with optional thousands separators. Blank text means unknown. */
export function parseOccupancy(text: string): ParsedOccupancy {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { isValid: true, occupancy: null };
  }
  if (!/^(\d+|\d{1,3}(,\d{3})+)$/.test(trimmedText)) {
    return { isValid: false };
  }
  const occupancy = Number(trimmedText.replaceAll(',', ''));
  return occupancy <= MAX_OCCUPANCY ? { isValid: true, occupancy } : { isValid: false };
}
