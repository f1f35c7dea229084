import { readFile } from 'node:fs/promises';

import type { FeatureCollection } from 'geojson';
import { createOSMStream } from 'osm-pbf-parser-node';

import { getRealDataPath } from '../region';
import type { Coordinates } from '../sampleTown';
import {
  createFeature,
  createLine,
  createPoint,
  createPolygon,
  getRoadKind,
  type BaseMapFeature,
} from './features';

type Tags = Partial<Record<string, string>>;
type OsmElement =
  | ({ type: 'node'; id: number; tags?: Tags } & Coordinates)
  | { type: 'way'; refs: number[]; tags?: Tags }
  | { type?: 'relation' };

/** Covers the backdrop's coarse outline of the island. */
const SEA_OUTLINE: Coordinates[] = [
  { lat: 21.1, lon: -158.45 },
  { lat: 21.1, lon: -157.5 },
  { lat: 21.85, lon: -157.5 },
  { lat: 21.85, lon: -158.45 },
];

function createWayFeature(points: Coordinates[], tags: Tags): BaseMapFeature | undefined {
  const roadKind = getRoadKind(tags.highway ?? '');
  if (roadKind) return createLine(roadKind, points, tags.name);
  if (points[0] !== points.at(-1)) return undefined;
  if (tags.natural === 'water' || tags.waterway === 'riverbank')
    return createPolygon('water', points);
  const isPark =
    ['park', 'golf_course', 'nature_reserve'].includes(tags.leisure ?? '') ||
    ['grass', 'forest', 'cemetery'].includes(tags.landuse ?? '');
  return isPark ? createPolygon('park', points, tags.name) : undefined;
}

export async function readOahuFeatures(): Promise<BaseMapFeature[]> {
  const land = JSON.parse(await readFile(getRealDataPath('land'), 'utf8')) as FeatureCollection;
  const features = [
    createPolygon('sea', SEA_OUTLINE),
    ...land.features.map(({ geometry }) => createFeature('land', geometry)),
  ];
  const nodes = new Map<number, Coordinates>();
  for await (const element of createOSMStream(
    getRealDataPath('roads'),
  ) as AsyncIterable<OsmElement>) {
    if (element.type === 'node') {
      const point = { lat: Number(element.lat.toFixed(6)), lon: Number(element.lon.toFixed(6)) };
      nodes.set(element.id, point);
      const { place = '', name } = element.tags ?? {};
      if (name && ['city', 'town', 'village'].includes(place))
        features.push(createPoint('placeLabel', point, name));
    } else if (element.type === 'way') {
      const points = element.refs.flatMap(nodeId => nodes.get(nodeId) ?? []);
      const feature = points.length > 1 ? createWayFeature(points, element.tags ?? {}) : undefined;
      if (feature) features.push(feature);
    }
  }
  return features;
}
