import { createRequire } from 'node:module';

import type { MultiPolygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { createFeature, type BaseMapFeature } from './features';

type Atlas<Name extends string> = Topology<Record<Name, GeometryCollection<{ name: string }>>>;

const require = createRequire(import.meta.url);
const USA_COUNTRY_ID = '840';

/** The atlases are spherical. On a flat map, a ring must continue past 180° instead of wrapping. */
function unwrapRing(ring: Position[]): Position[] {
  let previousLon = ring[0][0];
  return ring.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [Number(previousLon.toFixed(3)), Number(lat.toFixed(3))];
  });
}

function getPolygons(geometry: GeoJSON.Geometry): MultiPolygon['coordinates'] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

/** Coarse land and borders for the whole world, from Natural Earth and the US Census Bureau. */
export function createBackdropFeatures(): BaseMapFeature[] {
  const world = require('world-atlas/countries-50m.json') as Atlas<'countries'>;
  const usa = require('us-atlas/states-10m.json') as Atlas<'states'>;
  const countries = feature(world, world.objects.countries).features.filter(
    ({ id }) => id !== USA_COUNTRY_ID,
  );
  const states = feature(usa, usa.objects.states).features;

  const land = [...countries, ...states].map(({ geometry }) =>
    createFeature('coarseLand', {
      type: 'MultiPolygon',
      coordinates: getPolygons(geometry).map(rings => rings.map(unwrapRing)),
    }),
  );
  const stateLabels = states.map(({ geometry, properties }) => {
    const [largestPolygon] = getPolygons(geometry).sort(
      (left, right) => right[0].length - left[0].length,
    );
    return createFeature(
      'stateLabel',
      { type: 'Polygon', coordinates: largestPolygon },
      properties.name,
    );
  });
  const borders = [
    mesh(world, world.objects.countries, (left, right) => left !== right),
    mesh(usa, usa.objects.states, (left, right) => left !== right),
  ].map(geometry => createFeature('border', geometry));
  return [...land, ...borders, ...stateLabels];
}
