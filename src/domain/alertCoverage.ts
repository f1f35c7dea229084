import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';

import usBoundary from '../content/usBoundary.json';
import type { Coordinates } from './coordinates';

const US_BOUNDARY: MultiPolygon = { type: 'MultiPolygon', coordinates: usBoundary.coordinates };

/** Returns true in the 50 states, DC and the five inhabited territories, with territorial sea. */
export function isInsideAlertCoverage({ lat, lon }: Coordinates): boolean {
  return booleanPointInPolygon([lon, lat], US_BOUNDARY);
}
