import { COLUMN_COUNT, getGridCoordinates, type Coordinates, type GridPoint } from './grid';
import type { Random } from './random';
import { planStreets, type PlannedStreet, type RoadClass } from './streetPlan';
import { isInPark, isNearRiver } from './terrain';

export interface StreetNode extends Coordinates {
  /** A positive integer. Streets that meet have a node with the same id. */
  id: number;
}

export interface Street {
  id: number;
  name: string;
  roadClass: RoadClass;
  nodes: StreetNode[];
}

const DOWNTOWN: GridPoint = { column: 28, row: 9 };

function getMidpoint(start: GridPoint, end: GridPoint): GridPoint {
  return { column: (start.column + end.column) / 2, row: (start.row + end.row) / 2 };
}

/** Numbers the points of a half-block grid, which holds both the intersections and the midpoints between them. */
function createNode(point: GridPoint): StreetNode {
  return {
    id: 1 + point.row * 2 * COLUMN_COUNT * 2 + point.column * 2,
    ...getGridCoordinates(point),
  };
}

/** Main roads are continuous. Residential streets stop at water and parks, and have more gaps away from downtown. */
function isSegmentBuilt(
  roadClass: RoadClass,
  start: GridPoint,
  end: GridPoint,
  random: Random,
): boolean {
  if (roadClass !== 'residential') return true;
  const midpoint = getMidpoint(start, end);
  if ([start, midpoint, end].some(isNearRiver) || isInPark(midpoint)) return false;
  const blockDistance = Math.hypot(midpoint.column - DOWNTOWN.column, midpoint.row - DOWNTOWN.row);
  const gapProbability = 0.05 + (blockDistance / 46) ** 2;
  return !random.getBoolean(start.column === end.column ? gapProbability + 0.16 : gapProbability);
}

function splitStreet(
  { name, roadClass, intersections }: PlannedStreet,
  random: Random,
): Omit<Street, 'id'>[] {
  const pieces: GridPoint[][] = [];
  intersections.slice(1).forEach((end, index) => {
    const start = intersections[index];
    if (!isSegmentBuilt(roadClass, start, end, random)) return;
    const lastPiece = pieces.at(-1);
    if (lastPiece?.at(-1) === start) lastPiece.push(getMidpoint(start, end), end);
    else pieces.push([start, getMidpoint(start, end), end]);
  });
  return pieces.map(points => ({ name, roadClass, nodes: points.map(createNode) }));
}

/** Drops the residential pieces that have no connection to a main road. */
function selectConnectedStreets(streets: Street[]): Street[] {
  const connectedStreets = new Set(streets.filter(street => street.roadClass !== 'residential'));
  let previousCount = 0;
  while (connectedStreets.size > previousCount) {
    previousCount = connectedStreets.size;
    const nodeIds = new Set(
      [...connectedStreets].flatMap(street => street.nodes.map(node => node.id)),
    );
    for (const street of streets) {
      if (street.nodes.some(node => nodeIds.has(node.id))) connectedStreets.add(street);
    }
  }
  return streets.filter(street => connectedStreets.has(street));
}

export function createStreets(random: Random): Street[] {
  const pieces = planStreets().flatMap(street => splitStreet(street, random));
  return selectConnectedStreets(pieces.map((piece, index) => ({ id: index + 1, ...piece })));
}
