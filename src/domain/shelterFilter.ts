import type { ShelterSummary } from '../api/generated/api';
import type { Hazard } from './hazards';
import { getOperatingStatus } from './operatingStatus';
import type { AccommodationKey } from './shelter';

export const MAX_FILTER_TAG_COUNT = 8;

/** A shelter must meet every value of every field. */
export interface ShelterFilter {
  hazards: Hazard[];
  tags: string[];
  accommodation: AccommodationKey[];
  /** Also matches unknown accommodation and unstated hazards. A known "no" never matches. */
  includeUnknown: boolean;
  verifiedOnly: boolean;
  openNow: boolean;
}

export const EMPTY_FILTER: ShelterFilter = {
  hazards: [],
  tags: [],
  accommodation: [],
  includeUnknown: false,
  verifiedOnly: false,
  openNow: false,
};

/** Applies the server's filter rules to a record on the device. */
export function matchesFilter(
  shelter: ShelterSummary,
  filter: ShelterFilter,
  now: number,
): boolean {
  const coversHazard = (hazard: Hazard): boolean =>
    shelter.hazards.length === 0 ? filter.includeUnknown : shelter.hazards.includes(hazard);

  return (
    (!filter.verifiedOnly || shelter.status === 'verified') &&
    (!filter.openNow || getOperatingStatus(shelter, now) === 'open') &&
    filter.hazards.every(coversHazard) &&
    filter.tags.every(tag => shelter.tags.includes(tag)) &&
    filter.accommodation.every(key => shelter.accommodation[key] ?? filter.includeUnknown)
  );
}

export function countActiveFilters(filter: ShelterFilter): number {
  const listValueCount = filter.hazards.length + filter.tags.length + filter.accommodation.length;
  return listValueCount + Number(filter.verifiedOnly) + Number(filter.openNow);
}

/** Returns whether `includeUnknown` can change the result of `filter`. */
export function canMatchUnknown(filter: ShelterFilter): boolean {
  return filter.hazards.length > 0 || filter.accommodation.length > 0;
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

/** Returns the distinct tags of `shelters`, most frequent first. */
export function rankTags(shelters: Pick<ShelterSummary, 'tags'>[]): string[] {
  const countsByTag = new Map<string, number>();
  for (const tag of shelters.flatMap(shelter => shelter.tags)) {
    countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return [...countsByTag].sort(([, left], [, right]) => right - left).map(([tag]) => tag);
}
