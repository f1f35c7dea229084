import type { MapStyle } from '../../../src/services/mapView';

export type Palette = Record<
  'land' | 'water' | 'park' | 'border' | 'road' | 'highway' | 'label' | 'halo',
  string
>;

export const PALETTES: Record<MapStyle, Palette> = {
  light: {
    land: '#E9EEF4',
    water: '#BCDAFB',
    park: '#CDE9D6',
    border: '#B6C2D2',
    road: '#FFFFFF',
    highway: '#FDD9A0',
    label: '#526178',
    halo: '#F8FAFC',
  },
  dark: {
    land: '#172033',
    water: '#0B1426',
    park: '#16352F',
    border: '#3B4A63',
    road: '#2E3C55',
    highway: '#4D5C7C',
    label: '#9FAEC4',
    halo: '#111A2B',
  },
  // There is no imagery offline, so satellite is the vector map in terrain colours.
  satellite: {
    land: '#4C5540',
    water: '#16384A',
    park: '#2C4A2A',
    border: '#C9CDBD',
    road: '#8B8B7C',
    highway: '#C9B27C',
    label: '#FFFFFF',
    halo: '#22281C',
  },
};
