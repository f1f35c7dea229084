import { COLUMN_COUNT, createRange, ROW_COUNT, type GridPoint } from './grid';

/** Values of OpenStreetMap's `highway` tag. */
export type RoadClass = 'trunk' | 'primary' | 'secondary' | 'residential' | 'footway';

/** A street before the terrain and the random gaps cut it into pieces. */
export interface PlannedStreet {
  name: string;
  roadClass: RoadClass;
  intersections: GridPoint[];
}

const MAIN_ROWS: Record<number, [string, RoadClass]> = {
  0: ['Beach Boulevard', 'secondary'],
  8: ['Main Street', 'primary'],
  16: ['Market Street', 'secondary'],
  24: ['Bridge Road', 'primary'],
  32: ['Ridge Road', 'secondary'],
  41: ['County Line Road', 'secondary'],
};
const MAIN_COLUMNS: Record<number, [string, RoadClass]> = {
  6: ['Westgate Road', 'secondary'],
  15: ['Lighthouse Avenue', 'secondary'],
  22: ['College Avenue', 'secondary'],
  29: ['Harbor Avenue', 'primary'],
  36: ['Riverside Drive', 'secondary'],
  45: ['Ferry Road', 'primary'],
  53: ['Eastgate Road', 'secondary'],
};

const AVENUE_NAMES = (
  'Acacia Alder Ash Aspen Azalea Bayberry Beech Birch Camellia Cedar Cherry Chestnut Clover Cypress Dogwood Elm ' +
  'Fern Fig Gardenia Hawthorn Hazel Hickory Holly Iris Ivy Jasmine Juniper Laurel Lilac Linden Magnolia Maple ' +
  'Mimosa Mulberry Myrtle Oak Oleander Olive Palm Palmetto Pecan Persimmon Pine Poplar Redbud Rose Sage ' +
  'Sassafras Spruce Sumac Sycamore Tupelo Violet Walnut Willow Wisteria Yucca'
).split(' ');
const ORDINAL_SUFFIXES: Record<string, string> = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ordinalRules = new Intl.PluralRules('en-US', { type: 'ordinal' });

export function getRowName(row: number): string {
  return MAIN_ROWS[row]?.[0] ?? `${row}${ORDINAL_SUFFIXES[ordinalRules.select(row)]} Street`;
}

function planDiagonal(
  name: string,
  roadClass: RoadClass,
  start: GridPoint,
  end: GridPoint,
): PlannedStreet {
  const rowStep = (end.row - start.row) / (end.column - start.column);
  const intersections = createRange(start.column, end.column).map((column, index) => ({
    column,
    row: start.row + index * rowStep,
  }));
  return { name, roadClass, intersections };
}

export function planStreets(): PlannedStreet[] {
  const columns = createRange(0, COLUMN_COUNT - 1);
  const rows = createRange(0, ROW_COUNT - 1);
  return [
    ...rows.map((row): PlannedStreet => ({
      name: getRowName(row),
      roadClass: MAIN_ROWS[row]?.[1] ?? 'residential',
      intersections: columns.map(column => ({ column, row })),
    })),
    ...columns.map((column): PlannedStreet => ({
      name: MAIN_COLUMNS[column]?.[0] ?? `${AVENUE_NAMES[column]} Avenue`,
      roadClass: MAIN_COLUMNS[column]?.[1] ?? 'residential',
      intersections: rows.map(row => ({ column, row })),
    })),
    planDiagonal('Coastal Highway', 'trunk', { column: 2, row: 46 }, { column: 48, row: 0 }),
    planDiagonal('Old Depot Road', 'secondary', { column: 1, row: 1 }, { column: 15, row: 15 }),
    planDiagonal('Heron Park Trail', 'footway', { column: 23, row: 12 }, { column: 26, row: 15 }),
    planDiagonal('Live Oak Trail', 'footway', { column: 9, row: 22 }, { column: 14, row: 17 }),
    planDiagonal('River Footbridge', 'footway', { column: 36, row: 20 }, { column: 45, row: 20 }),
  ];
}
