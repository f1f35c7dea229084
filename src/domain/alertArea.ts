import polyline from '@mapbox/polyline';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Alert } from '../api/generated/api';
import type { Coordinates, MapRegion } from './coordinates';

const REGION_MARGIN_FACTOR = 1.3;

export interface AreaPolygon {
  outline: Coordinates[];
  holes: Coordinates[][];
}

function decodeRing(encodedRing: string): Coordinates[] {
  return polyline.decode(encodedRing).map(([lat, lon]) => ({ lat, lon }));
}

export function decodeAlertArea(area: Alert['area']): AreaPolygon[] {
  return area.map(rings => {
    const [outline = [], ...holes] = rings.map(decodeRing);
    return { outline, holes };
  });
}

function getRange(values: number[]): { center: number; span: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { center: (min + max) / 2, span: max - min };
}

/** Returns a viewport that contains all `polygons`, or null if there are none. */
export function getAreaRegion(polygons: Pick<AreaPolygon, 'outline'>[]): MapRegion | null {
  const points = polygons.flatMap(polygon => polygon.outline);
  if (points.length === 0) {
    return null;
  }
  const lat = getRange(points.map(point => point.lat));
  // Positive longitudes are shifted, so that the Aleutians form one range across the antimeridian.
  const lon = getRange(points.map(point => (point.lon > 0 ? point.lon - 360 : point.lon)));
  return {
    lat: lat.center,
    lon: lon.center < -180 ? lon.center + 360 : lon.center,
    latDelta: lat.span * REGION_MARGIN_FACTOR,
    lonDelta: lon.span * REGION_MARGIN_FACTOR,
  };
}

/** Returns a function that tests whether a point is in the area of any of `alerts`. */
export function createAreaTest(alerts: Pick<Alert, 'area'>[]): (point: Coordinates) => boolean {
  const coordinates = alerts
    .flatMap(alert => alert.area)
    .map(rings => rings.map(ring => polyline.decode(ring).map(([lat, lon]) => [lon, lat])));
  return ({ lat, lon }) => booleanPointInPolygon([lon, lat], { type: 'MultiPolygon', coordinates });
}
