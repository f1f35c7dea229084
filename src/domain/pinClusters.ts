import Supercluster from 'supercluster';

import type { ShelterCluster } from '../api/generated/api';
import type { Coordinates } from './coordinates';
import type { Bounds } from './viewport';

export const MAX_MARKER_COUNT = 150;

const MAX_CLUSTER_ZOOM = 17;

/** About 12 m, which separates two pins beyond MAX_CLUSTER_ZOOM. */
const SPREAD_DEGREES = 0.00011;

export interface ClusteredPins<Pin> {
  pins: Pin[];
  clusters: ShelterCluster[];
}

function toFeature<Properties>({ lat, lon }: Coordinates, properties: Properties) {
  const geometry = { type: 'Point' as const, coordinates: [lon, lat] };
  return { type: 'Feature' as const, geometry, properties };
}

/** Moves pins that share a position, such as two halls of one school, onto a ring around it. */
function spreadCoincidentPins<Pin extends Coordinates>(pins: Pin[]): Pin[] {
  const groupsByPosition = new Map<string, Pin[]>();
  for (const pin of pins) {
    const position = `${Math.round(pin.lat * 1e4)}:${Math.round(pin.lon * 1e4)}`;
    const group = groupsByPosition.get(position) ?? [];
    group.push(pin);
    groupsByPosition.set(position, group);
  }
  return [...groupsByPosition.values()].flatMap(group =>
    group.length === 1
      ? group
      : group.map((pin, index) => {
          const angle = (2 * Math.PI * index) / group.length;
          return {
            ...pin,
            lat: pin.lat + SPREAD_DEGREES * Math.sin(angle),
            lon: pin.lon + SPREAD_DEGREES * Math.cos(angle),
          };
        }),
  );
}

/**
 * Indexes pins, and clusters that the server already formed. The returned function merges those that
 * would overlap at `zoom`, and merges further until at most MAX_MARKER_COUNT markers remain.
 */
export function createPinClusterer<Pin extends Coordinates>(
  source: ClusteredPins<Pin>,
): (bounds: Bounds, zoom: number) => ClusteredPins<Pin> {
  const index = new Supercluster<{ count: number; pin?: Pin }, { count: number }>({
    extent: 256,
    radius: 36,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ count }) => ({ count }),
    reduce: (total, { count }) => {
      total.count += count;
    },
  }).load([
    ...spreadCoincidentPins(source.pins).map(pin => toFeature(pin, { count: 1, pin })),
    ...source.clusters.map(cluster => toFeature(cluster, { count: cluster.count })),
  ]);

  return ({ west, south, east, north }, zoom) => {
    let clusterZoom = Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM + 1);
    let features = index.getClusters([west, south, east, north], clusterZoom);
    while (features.length > MAX_MARKER_COUNT && clusterZoom > 0) {
      clusterZoom -= 1;
      features = index.getClusters([west, south, east, north], clusterZoom);
    }

    const result: ClusteredPins<Pin> = { pins: [], clusters: [] };
    for (const { geometry, properties } of features) {
      if ('pin' in properties && properties.pin) {
        result.pins.push(properties.pin);
      } else {
        const [lon, lat] = geometry.coordinates as [number, number];
        result.clusters.push({ lat, lon, count: properties.count });
      }
    }
    return result;
  };
}
