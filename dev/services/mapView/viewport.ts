/** Web Mercator arithmetic, with MapLibre's zoom levels. */
import type { Coordinates, MapRegion } from '../../../src/domain/coordinates';
import type { MapPadding } from '../../../src/services/mapView';

export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  width: number;
  height: number;
  padding: MapPadding;
}

export interface Camera {
  /** The coordinates at the centre of the padded area. */
  center: Coordinates;
  zoom: number;
}

export type Viewport = Frame & Camera;

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_LATITUDE = 85;
const MAX_ZOOM = 19;

const clampNumber = (value: number, minimum: number, maximum: number): number =>
  Math.min(Math.max(value, minimum), maximum);

/** Projects onto the unit square. */
function projectToWorld({ lat, lon }: Coordinates): Point {
  const radians = (clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function unprojectFromWorld({ x, y }: Point): Coordinates {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return {
    lat: clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE),
    lon: (x - Math.floor(x) - 0.5) * 360,
  };
}

const getWorldSize = (zoom: number): number => WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;

function getPaddedArea({ width, height, padding }: Frame): {
  center: Point;
  width: number;
  height: number;
} {
  return {
    center: {
      x: (width + padding.left - padding.right) / 2,
      y: (height + padding.top - padding.bottom) / 2,
    },
    width: Math.max(width - padding.left - padding.right, 1),
    height: Math.max(height - padding.top - padding.bottom, 1),
  };
}

export function projectToScreen(viewport: Viewport, coordinates: Coordinates): Point {
  const point = projectToWorld(coordinates);
  const origin = projectToWorld(viewport.center);
  const { center } = getPaddedArea(viewport);
  const worldSize = getWorldSize(viewport.zoom);
  const deltaX = point.x - origin.x;
  return {
    x: center.x + (deltaX - Math.round(deltaX)) * worldSize,
    y: center.y + (point.y - origin.y) * worldSize,
  };
}

export function unprojectFromScreen(viewport: Viewport, { x, y }: Point): Coordinates {
  const origin = projectToWorld(viewport.center);
  const { center } = getPaddedArea(viewport);
  const worldSize = getWorldSize(viewport.zoom);
  return unprojectFromWorld({
    x: origin.x + (x - center.x) / worldSize,
    y: origin.y + (y - center.y) / worldSize,
  });
}

export function panCamera(viewport: Viewport, offset: Point): Camera {
  const { center } = getPaddedArea(viewport);
  return {
    zoom: viewport.zoom,
    center: unprojectFromScreen(viewport, { x: center.x - offset.x, y: center.y - offset.y }),
  };
}

export function zoomCamera({ center, zoom }: Camera, zoomDelta: number): Camera {
  return { center, zoom: clampNumber(zoom + zoomDelta, 0, MAX_ZOOM) };
}

export function fitCameraToPoints(frame: Frame, points: Coordinates[], margin: number): Camera {
  const worldPoints = points.map(projectToWorld);
  const xs = worldPoints.map(point => point.x);
  const ys = worldPoints.map(point => point.y);
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const { width, height } = getPaddedArea(frame);
  const worldSize = Math.min(
    Math.max(width - 2 * margin, 1) / (right - left),
    Math.max(height - 2 * margin, 1) / (bottom - top),
  );
  return {
    center: unprojectFromWorld({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: clampNumber(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0), 0, MAX_ZOOM),
  };
}

export function fitCameraToRegion(
  frame: Frame,
  { lat, lon, latDelta, lonDelta }: MapRegion,
): Camera {
  const corners = [-0.5, 0.5].map(side => ({
    lat: lat + side * latDelta,
    lon: lon + side * lonDelta,
  }));
  return { center: { lat, lon }, zoom: fitCameraToPoints(frame, corners, 0).zoom };
}

export function getVisibleRegion(viewport: Viewport): MapRegion {
  const { center, width, height } = getPaddedArea(viewport);
  const north = unprojectFromScreen(viewport, { x: center.x, y: center.y - height / 2 });
  const south = unprojectFromScreen(viewport, { x: center.x, y: center.y + height / 2 });
  const lonDelta = Math.min((360 * width) / getWorldSize(viewport.zoom), 360);
  return { ...viewport.center, latDelta: north.lat - south.lat, lonDelta };
}
