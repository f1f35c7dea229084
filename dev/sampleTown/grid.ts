/**
 * The town is laid out on a grid of street intersections. Column 0 is the west edge and row 0 follows the shore.
 * `getGridCoordinates` bends that grid, so straight grid lines become curving streets.
 */

export interface Coordinates {
  lat: number;
  lon: number;
}

/** A position on the grid. Fractional values lie between intersections. */
export interface GridPoint {
  column: number;
  row: number;
}

export const COLUMN_COUNT = 57;
export const ROW_COUNT = 47;

/** The middle of row 0, on the Gulf coast of Jackson County, Mississippi. */
const ORIGIN: Coordinates = { lat: 30.36, lon: -88.74 };
const METERS_PER_DEGREE = 111_195;
const BLOCK_WIDTH_METERS = 125;
const BLOCK_HEIGHT_METERS = 105;

const roundDegrees = (degrees: number): number => Number(degrees.toFixed(6));

export function getGridCoordinates({ column, row }: GridPoint): Coordinates {
  // The sine terms vary the block size.
  const east =
    (column - (COLUMN_COUNT - 1) / 2 + 0.3 * Math.sin(column * 0.9)) * BLOCK_WIDTH_METERS;
  const north = (row + 0.28 * Math.sin(row * 1.1)) * BLOCK_HEIGHT_METERS;
  const shoreOffset =
    (300 * Math.cos(east / 950) + 70 * Math.sin(east / 370)) * Math.exp(-Math.max(north, 0) / 1500);
  const x =
    east +
    0.2 * north +
    170 * Math.sin(north / 720 + east / 1500) +
    45 * Math.sin(north / 260 + east / 640);
  const y = north - 0.14 * east + shoreOffset + 120 * Math.sin(east / 760 + north / 1100);
  return {
    lat: roundDegrees(ORIGIN.lat + y / METERS_PER_DEGREE),
    lon: roundDegrees(
      ORIGIN.lon + x / (METERS_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)),
    ),
  };
}

/** Returns `start`, `start + step` and so on, up to and including `end`. */
export function createRange(start: number, end: number, step = 1): number[] {
  return Array.from(
    { length: Math.floor((end - start) / step) + 1 },
    (_, index) => start + index * step,
  );
}
