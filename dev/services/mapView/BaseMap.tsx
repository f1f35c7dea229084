import { lazy, Suspense, type ReactElement } from 'react';

import type { MapStyle } from '../../../src/services/mapView';
import { PALETTES } from './palettes';
import type { Viewport } from './viewport';

const ATTRIBUTIONS = { sample: 'Sample map data', real: '© OpenStreetMap contributors' };

const VectorBaseMap = lazy(async () => ({
  default: (await import('./VectorBaseMap')).VectorBaseMap,
}));

interface BaseMapProps {
  viewport: Viewport;
  mapStyle: MapStyle;
}

export function BaseMap({ viewport, mapStyle }: BaseMapProps): ReactElement {
  const { baseMap = 'vector', region } = window.previewOptions;
  const { land, border, label } = PALETTES[mapStyle];

  if (baseMap !== 'vector') {
    const gridLines = [0, 90].map(
      angle => `linear-gradient(${angle}deg, ${border} 1px, transparent 0) 0 0 / 32px 32px`,
    );
    return (
      <div style={{ position: 'absolute', inset: 0, background: `${gridLines.join()}, ${land}` }} />
    );
  }
  const { left, bottom } = viewport.padding;
  return (
    <div style={{ position: 'absolute', inset: 0, background: land }}>
      <Suspense fallback={<div data-drawing="true" />}>
        <VectorBaseMap viewport={viewport} mapStyle={mapStyle} />
      </Suspense>
      <small
        style={{
          position: 'absolute',
          left: left + 8,
          bottom: bottom + 6,
          font: '9px "Segoe UI"',
          color: label,
        }}
      >
        {ATTRIBUTIONS[region]}
      </small>
    </div>
  );
}
