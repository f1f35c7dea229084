import type { ShelterFilter } from '../domain/shelterFilter';
import type { ListNearestSheltersApiArg } from './generated/api';

type FilterParams = Pick<ListNearestSheltersApiArg, keyof ShelterFilter>;

/** Omits unused fields, so that equal filters share a cache entry and an ETag. */
export function toFilterParams(filter: ShelterFilter): FilterParams {
  return {
    hazards: filter.hazards.join(',') || undefined,
    tags: filter.tags.join(',') || undefined,
    accommodation: filter.accommodation.join(',') || undefined,
    includeUnknown: filter.includeUnknown || undefined,
    verifiedOnly: filter.verifiedOnly || undefined,
    openNow: filter.openNow || undefined,
  };
}
