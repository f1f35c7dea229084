import { decode } from '@mapbox/polyline';

import type { RouteResponse } from '../../api/generated/api';
import { getDistanceMeters, type Coordinates } from '../../domain/coordinates';
import type { MapPolyline } from '../../services/mapView';
import { routeColors } from '../../theme/routeColors';

const LINE_WIDTH = 5;
const OUTLINE_WIDTH = 9;
/** A shorter gap is hidden under the pin or the position dot. */
const MIN_GAP_METERS = 20;

/** Dashed and grey, so that it cannot be taken for a road. */
export function createStraightLine(id: string, from: Coordinates, to: Coordinates): MapPolyline {
  return { id, points: [from, to], color: routeColors.offRoad, width: 3, isDashed: true };
}

/** Returns the route's layers, lowest first: the gap to the destination, outline, line, congestion. */
export function createRoutePolylines(
  route: RouteResponse,
  destination: Coordinates,
): MapPolyline[] {
  const points = decode(route.polyline).map(([lat, lon]) => ({ lat, lon }));
  const roadEnd = points.at(-1) ?? destination;
  const hasGap = getDistanceMeters(roadEnd, destination) >= MIN_GAP_METERS;

  return [
    ...(hasGap ? [createStraightLine('gap', roadEnd, destination)] : []),
    { id: 'outline', points, color: routeColors.outline, width: OUTLINE_WIDTH },
    { id: 'route', points, color: routeColors.clear, width: LINE_WIDTH },
    ...(route.traffic?.congestedStretches ?? []).map(({ startIndex, endIndex, level }) => ({
      id: `congestion-${startIndex}`,
      points: points.slice(startIndex, endIndex + 1),
      color: routeColors[level],
      width: LINE_WIDTH,
    })),
  ];
}
