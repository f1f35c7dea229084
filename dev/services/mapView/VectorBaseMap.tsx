import { Map as MapLibreMap } from 'maplibre-gl';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';

import type { MapStyle } from '../../../src/services/mapView';
import { PALETTES } from './palettes';
import { createVectorStyle } from './vectorStyle';
import type { Viewport } from './viewport';

interface VectorBaseMapProps {
  viewport: Viewport;
  mapStyle: MapStyle;
}

/** Draws the base map. `data-drawing` is true until MapLibre has drawn the current viewport. */
export function VectorBaseMap({ viewport, mapStyle }: VectorBaseMapProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useLayoutEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = new MapLibreMap({
      container,
      interactive: false,
      attributionControl: false,
      fadeDuration: 0,
      // The caller's overlays assume that the camera is exactly the requested one.
      transformConstrain: (center, zoom) => ({ center, zoom }),
    });
    map.on('render', () => container.setAttribute('data-drawing', 'true'));
    map.on('idle', () => container.setAttribute('data-drawing', 'false'));
    // Until its data has loaded, the map is all ocean.
    void map.once('idle', () => setIsLoaded(true));
    mapRef.current = map;
    return () => map.remove();
  }, []);

  useLayoutEffect(() => {
    mapRef.current?.setStyle(createVectorStyle(window.previewOptions.region, PALETTES[mapStyle]));
  }, [mapStyle]);

  useLayoutEffect(() => {
    const { center, zoom, padding } = viewport;
    mapRef.current?.resize().jumpTo({ center, zoom, padding });
  }, [viewport]);

  return (
    <div
      ref={containerRef}
      inert
      data-drawing="true"
      style={{
        position: 'absolute',
        width: viewport.width,
        height: viewport.height,
        opacity: isLoaded ? 1 : 0,
      }}
    />
  );
}
