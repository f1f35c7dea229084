import type { LayerSpecification, StyleSpecification, SymbolLayerSpecification } from 'maplibre-gl';

import type { FeatureKind } from '../../baseMap/features';
import type { Region } from '../../region';
import type { Palette } from './palettes';

const BACKDROP_KINDS: FeatureKind[] = ['coarseLand', 'border', 'stateLabel'];

function selectFeatures(kind: FeatureKind): Pick<SymbolLayerSpecification, 'source' | 'filter'> {
  return {
    source: BACKDROP_KINDS.includes(kind) ? 'backdrop' : 'region',
    filter: ['==', ['get', 'kind'], kind],
  };
}

function createFillLayer(kind: FeatureKind, color: string, minzoom: number): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    ...selectFeatures(kind),
    minzoom,
    paint: { 'fill-color': color },
  };
}

/** `width` applies at zoom level 14. */
function createLineLayer(
  kind: FeatureKind,
  color: string,
  minzoom: number,
  width: number,
): LayerSpecification {
  return {
    id: kind,
    type: 'line',
    ...selectFeatures(kind),
    minzoom,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        9,
        width / 5,
        14,
        width,
        19,
        width * 8,
      ],
    },
  };
}

function createLabelLayer(
  kind: FeatureKind,
  palette: Palette,
  [minzoom, maxzoom]: [number, number],
  layout: SymbolLayerSpecification['layout'],
): LayerSpecification {
  return {
    id: `${kind}-label`,
    type: 'symbol',
    ...selectFeatures(kind),
    minzoom,
    maxzoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Segoe UI'],
      'text-size': 10.5,
      'text-padding': 12,
      ...layout,
    },
    paint: { 'text-color': palette.label, 'text-halo-color': palette.halo, 'text-halo-width': 1.2 },
  };
}

/** The style has no `glyphs` URL, so MapLibre draws labels with the page's font. */
export function createVectorStyle(region: Region, palette: Palette): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      backdrop: { type: 'geojson', data: `${location.origin}/backdrop.json`, maxzoom: 8 },
      region: { type: 'geojson', data: `${location.origin}/${region}.json`, maxzoom: 16 },
    },
    layers: [
      { id: 'ocean', type: 'background', paint: { 'background-color': palette.water } },
      createFillLayer('coarseLand', palette.land, 0),
      createLineLayer('border', palette.border, 0, 4),
      createFillLayer('sea', palette.water, 8),
      createFillLayer('land', palette.land, 8),
      createFillLayer('park', palette.park, 9),
      createFillLayer('water', palette.water, 9),
      createLineLayer('path', palette.road, 14, 1),
      createLineLayer('minorRoad', palette.road, 11, 2.6),
      createLineLayer('majorRoad', palette.road, 9, 6),
      createLineLayer('highway', palette.highway, 8, 7.5),
      createLabelLayer('minorRoad', palette, [15, 24], { 'symbol-placement': 'line' }),
      createLabelLayer('majorRoad', palette, [13, 24], { 'symbol-placement': 'line' }),
      createLabelLayer('highway', palette, [12, 24], { 'symbol-placement': 'line' }),
      createLabelLayer('park', palette, [13.5, 24], { 'text-max-width': 6 }),
      createLabelLayer('placeLabel', palette, [7, 13], { 'text-size': 14 }),
      createLabelLayer('stateLabel', palette, [3, 7], { 'text-transform': 'uppercase' }),
    ],
  };
}
