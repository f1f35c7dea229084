import type { ReactElement } from 'react';

import type { Coordinates } from '../../../src/domain/coordinates';
import type { MapViewProps } from '../../../src/services/mapView';
import { projectToScreen, type Viewport } from './viewport';

const USER_POSITION_COLOR = '#2563EB';

interface ShapeLayerProps extends Pick<MapViewProps, 'polygons' | 'polylines' | 'userPosition'> {
  viewport: Viewport;
}

export function ShapeLayer({
  viewport,
  polygons,
  polylines,
  userPosition,
}: ShapeLayerProps): ReactElement {
  function getPathData(points: Coordinates[]): string {
    const screenPoints = points.map(point => projectToScreen(viewport, point));
    return `M${screenPoints.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  }
  const userPoint = userPosition && projectToScreen(viewport, userPosition);

  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      style={{ position: 'absolute' }}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {polygons?.map(({ id, outline, holes = [], fillColor, strokeColor }) => (
        <path
          key={id}
          data-testid="map-polygon"
          d={[outline, ...holes].map(ring => `${getPathData(ring)}Z`).join('')}
          fill={fillColor}
          fillRule="evenodd"
          stroke={strokeColor}
          strokeWidth={2}
        />
      ))}
      {polylines?.map(({ id, points, color, width, isDashed }) => (
        <path
          key={id}
          data-testid="map-polyline"
          d={getPathData(points)}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeDasharray={isDashed ? `0.1 ${width * 2}` : undefined}
        />
      ))}
      {userPoint && (
        <g
          data-testid="map-user-position"
          transform={`translate(${userPoint.x} ${userPoint.y})`}
          fill={USER_POSITION_COLOR}
        >
          <circle r={21} opacity={0.2} />
          <circle r={8} stroke="white" strokeWidth={3} />
        </g>
      )}
    </svg>
  );
}
