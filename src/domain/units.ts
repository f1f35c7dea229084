export const DISTANCE_UNITS = ['km', 'mi'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };
const METERS_PER_FOOT = 0.3048;

function roundToTen(value: number): number {
  return Math.round(value / 10) * 10;
}

/** Formats a distance with the precision that a phone's position supports: "80 m", "1.2 km", "35 km". */
export function formatDistance(meters: number, unit: DistanceUnit): string {
  const distance = meters / METERS_PER_UNIT[unit];
  if (distance < 0.1) {
    return unit === 'km' ? `${roundToTen(meters)} m` : `${roundToTen(meters / METERS_PER_FOOT)} ft`;
  }
  return `${distance.toFixed(distance < 9.95 ? 1 : 0)} ${unit}`;
}
