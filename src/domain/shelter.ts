export const SHELTER_CATEGORIES = [
  'public_building',
  'school',
  'basement',
  'bunker',
  'community_center',
  'religious',
  'hospital',
  'other',
] as const;

export const ACCOMMODATION_KEYS = [
  'accessible',
  'pets',
  'power',
  'medical',
  'beds',
  'food',
  'water',
] as const;

/** Whether the record is trusted. */
export const SHELTER_STATUSES = ['pending', 'verified', 'hidden'] as const;

/** Whether the shelter admits people now. */
export const OPERATING_STATUSES = ['open', 'full', 'closed', 'standby', 'unknown'] as const;

export type ShelterCategory = (typeof SHELTER_CATEGORIES)[number];
export type AccommodationKey = (typeof ACCOMMODATION_KEYS)[number];
export type ShelterStatus = (typeof SHELTER_STATUSES)[number];
export type OperatingStatus = (typeof OPERATING_STATUSES)[number];
