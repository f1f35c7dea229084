import type { CSSProperties, ReactElement } from 'react';

import type { MapMarker } from '../../../src/services/mapView';
import { projectToScreen, type Viewport } from './viewport';

const OFFSCREEN_MARGIN_PIXELS = 24;

interface MarkerProps {
  viewport: Viewport;
  marker: MapMarker;
}

function Marker({ viewport, marker }: MarkerProps): ReactElement | null {
  const { x, y } = projectToScreen(viewport, marker.coordinates);
  const offscreenDistance = Math.max(-x, -y, x - viewport.width, y - viewport.height);
  if (offscreenDistance > OFFSCREEN_MARGIN_PIXELS) return null;

  const style: CSSProperties = {
    position: 'absolute',
    left: x,
    top: y,
    display: 'flex',
    width: 'max-content',
    translate: marker.anchor === 'center' ? '-50% -50%' : '-50% -100%',
    padding: 0,
    border: 0,
    background: 'none',
    cursor: 'pointer',
  };
  return marker.onPress ? (
    <button
      type="button"
      aria-label={marker.accessibilityLabel}
      style={style}
      onClick={marker.onPress}
    >
      {marker.content}
    </button>
  ) : (
    <div
      role="img"
      aria-label={marker.accessibilityLabel}
      style={{ ...style, pointerEvents: 'none' }}
    >
      {marker.content}
    </div>
  );
}

export function MarkerLayer({
  viewport,
  markers,
}: {
  viewport: Viewport;
  markers?: MapMarker[];
}): ReactElement {
  return (
    <>
      {markers?.map(marker => (
        <Marker key={marker.id} viewport={viewport} marker={marker} />
      ))}
    </>
  );
}
