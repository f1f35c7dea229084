export const HAZARDS = [
  'earthquake',
  'flood',
  'hurricane',
  'tornado',
  'storm',
  'wildfire',
  'chemical',
  'radiation',
  'civil_unrest',
  'war',
  'nuclear',
  'pandemic',
  'terrorism',
] as const;

export type Hazard = (typeof HAZARDS)[number];
