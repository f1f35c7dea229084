import type { MapStyleElement } from 'react-native-maps';

import type { MapStyle } from '../mapView';

interface BaseMapPalette {
  land: string;
  water: string;
  park: string;
  road: string;
  highway: string;
  label: string;
}

/** Mutes the base map and hides business icons, so that shelter pins stand out. */
function createStyleRules(palette: BaseMapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: palette.highway }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}

export const GOOGLE_MAP_STYLES: Record<MapStyle, MapStyleElement[]> = {
  light: createStyleRules({
    land: '#E9EEF4',
    water: '#BFDBFE',
    park: '#CDEBD6',
    road: '#FFFFFF',
    highway: '#FDDCA0',
    label: '#475569',
  }),
  dark: createStyleRules({
    land: '#172033',
    water: '#0B1A33',
    park: '#15352F',
    road: '#2C3A52',
    highway: '#475569',
    label: '#CBD5E1',
  }),
  satellite: [],
};
