import type { Feature, Geometry, Position } from 'geojson';

import type { Coordinates } from '../sampleTown';

export type FeatureKind =
  | 'coarseLand'
  | 'border'
  | 'sea'
  | 'land'
  | 'park'
  | 'water'
  | 'path'
  | 'minorRoad'
  | 'majorRoad'
  | 'highway'
  | 'stateLabel'
  | 'placeLabel';

export type BaseMapFeature = Feature<Geometry, { kind: FeatureKind; name?: string }>;

const ROAD_CLASSES: [FeatureKind, RegExp][] = [
  ['highway', /^(motorway|trunk)(_link)?$/],
  ['majorRoad', /^(primary|secondary|tertiary)(_link)?$/],
  ['minorRoad', /^(residential|unclassified|living_street)$/],
  ['path', /^(footway|path|pedestrian)$/],
];

/** Maps a value of OpenStreetMap's `highway` tag to a feature kind, if the map draws it. */
export function getRoadKind(roadClass: string): FeatureKind | undefined {
  return ROAD_CLASSES.find(([, pattern]) => pattern.test(roadClass))?.[0];
}

export function createFeature(
  kind: FeatureKind,
  geometry: Geometry,
  name?: string,
): BaseMapFeature {
  return { type: 'Feature', properties: { kind, name }, geometry };
}

const getPosition = ({ lat, lon }: Coordinates): Position => [lon, lat];

export function createPoint(kind: FeatureKind, point: Coordinates, name: string): BaseMapFeature {
  return createFeature(kind, { type: 'Point', coordinates: getPosition(point) }, name);
}

export function createLine(
  kind: FeatureKind,
  points: Coordinates[],
  name?: string,
): BaseMapFeature {
  return createFeature(kind, { type: 'LineString', coordinates: points.map(getPosition) }, name);
}

export function createPolygon(
  kind: FeatureKind,
  outline: Coordinates[],
  name?: string,
): BaseMapFeature {
  const ring = [...outline, outline[0]].map(getPosition);
  return createFeature(kind, { type: 'Polygon', coordinates: [ring] }, name);
}
