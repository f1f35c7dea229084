import type { PersistSlice } from '../persistence';
import { contributionsSlice, storedContributionsSchema } from '../slices/contributionsSlice';

export function createCommunityReducers(persistSlice: PersistSlice) {
  return {
    contributions: persistSlice(contributionsSlice, {
      version: 1,
      schema: storedContributionsSchema,
    }),
  };
}
