import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

import type { Hazard } from '../domain/hazards';
import type { AccommodationKey, ShelterCategory } from '../domain/shelter';

export type IconName = MaterialDesignIconsIconName;

export const HAZARD_ICONS: Record<Hazard, IconName> = {
  earthquake: 'pulse',
  flood: 'home-flood',
  hurricane: 'weather-hurricane',
  tornado: 'weather-tornado',
  storm: 'weather-lightning',
  wildfire: 'fire',
  chemical: 'flask',
  radiation: 'radioactive',
  civil_unrest: 'bullhorn',
  war: 'shield-sword',
  nuclear: 'nuke',
  pandemic: 'virus',
  terrorism: 'alert-octagon',
};

export const CATEGORY_ICONS: Record<ShelterCategory, IconName> = {
  public_building: 'office-building',
  school: 'school',
  basement: 'home-floor-b',
  bunker: 'shield-home',
  community_center: 'home-group',
  religious: 'hands-pray',
  hospital: 'hospital-building',
  other: 'home-variant',
};

export const ACCOMMODATION_ICONS: Record<AccommodationKey, IconName> = {
  accessible: 'wheelchair-accessibility',
  pets: 'paw',
  power: 'power-plug',
  medical: 'medical-bag',
  beds: 'bed',
  food: 'silverware-fork-knife',
  water: 'water',
};
