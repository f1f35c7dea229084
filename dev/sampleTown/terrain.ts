import {
  COLUMN_COUNT,
  createRange,
  getGridCoordinates,
  ROW_COUNT,
  type Coordinates,
  type GridPoint,
} from './grid';

export interface Area {
  name: string;
  /** The outline, without a repeated closing point. */
  outline: Coordinates[];
}

export interface Terrain {
  land: Area;
  sea: Area;
  waters: Area[];
  parks: Area[];
}

interface Block {
  name: string;
  west: number;
  south: number;
  east: number;
  north: number;
}

const PARKS: Block[] = [
  { name: 'Heron Park', west: 23, south: 12, east: 26, north: 15 },
  { name: 'Courthouse Square', west: 30, south: 7, east: 31, north: 8 },
  { name: 'Live Oak Commons', west: 9, south: 17, east: 14, north: 22 },
  { name: 'Pine Ridge Preserve', west: 16, south: 33, east: 22, north: 39 },
  { name: 'Riverside Fields', west: 33, south: 18, east: 36, north: 21 },
  { name: 'Egret Meadow', west: 47, south: 10, east: 50, north: 14 },
  { name: 'Fairgrounds', west: 47, south: 26, east: 52, north: 30 },
  { name: 'Dune Green', west: 16, south: 3, east: 18, north: 5 },
  { name: 'Mill Green', west: 31, south: 26, east: 33, north: 28 },
];
const POND: Block = { name: 'Mirror Pond', west: 17.6, south: 34.6, east: 20.4, north: 37.2 };

/** How far land and sea extend beyond the streets, in blocks. */
const MARGIN = 40;

const getRiverColumn = (row: number): number =>
  40.5 + 1.7 * Math.sin(row / 3.4) + 0.6 * Math.sin(row / 1.5 + 1);
const getRiverHalfWidth = (row: number): number => 0.24 + 1.1 * Math.exp(-Math.max(row + 2, 0) / 5);
const getShoreRow = (column: number): number =>
  -1.3 + 0.45 * Math.sin(column / 2.3) + 0.16 * Math.sin(column * 1.3);

export function isNearRiver({ column, row }: GridPoint): boolean {
  return Math.abs(column - getRiverColumn(row)) < getRiverHalfWidth(row) + 0.4;
}

export function isInPark({ column, row }: GridPoint): boolean {
  return PARKS.some(
    park => column > park.west && column < park.east && row > park.south && row < park.north,
  );
}

function createArea(name: string, points: GridPoint[]): Area {
  return { name, outline: points.map(getGridCoordinates) };
}

/** Fits a superellipse in `block`. An `exponent` of 1 gives an ellipse; smaller values approach the rectangle. */
function createRoundedArea(block: Block, exponent: number): Area {
  const applyExponent = (value: number): number => Math.sign(value) * Math.abs(value) ** exponent;
  const points = createRange(0, 2 * Math.PI, Math.PI / 48).map(angle => ({
    column:
      (block.west + block.east + (block.east - block.west - 0.2) * applyExponent(Math.cos(angle))) /
      2,
    row:
      (block.south +
        block.north +
        (block.north - block.south - 0.2) * applyExponent(Math.sin(angle))) /
      2,
  }));
  return createArea(block.name, points);
}

function createRiver(name: string, extraHalfWidth: number, firstRow: number): Area {
  const rows = createRange(firstRow, ROW_COUNT + MARGIN, 0.25);
  const getBank = (side: number): GridPoint[] =>
    rows.map(row => ({
      column: getRiverColumn(row) + side * (getRiverHalfWidth(row) + extraHalfWidth),
      row,
    }));
  return createArea(name, [...getBank(-1), ...getBank(1).reverse()]);
}

export function createTerrain(): Terrain {
  const getShore = (west: number, east: number): GridPoint[] =>
    createRange(west, east, 0.25).map(column => ({ column, row: getShoreRow(column) }));
  const closeAtRow = (edge: GridPoint[], row: number): GridPoint[] => [
    ...edge,
    ...edge.map(({ column }) => ({ column, row })).reverse(),
  ];
  const shore = getShore(-MARGIN, COLUMN_COUNT + MARGIN);
  return {
    land: createArea('Sample Bay', closeAtRow(shore, ROW_COUNT + MARGIN)),
    sea: createArea('Mississippi Sound', closeAtRow(shore, -MARGIN)),
    waters: [createRiver('Sample River', 0, -2.5), createRoundedArea(POND, 0.9)],
    parks: [
      ...PARKS.map(park => createRoundedArea(park, 0.3)),
      createArea('Beach Park', closeAtRow(getShore(12, 35), -0.2)),
      createRiver('River Greenway', 0.3, 0.5),
    ],
  };
}
