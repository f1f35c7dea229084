import type { PersistSlice } from '../persistence';
import { needsSchema, needsSlice } from '../slices/needsSlice';
import { plansSchema, plansSlice } from '../slices/plansSlice';
import { tripSchema, tripSlice } from '../slices/tripSlice';

export function createGuidanceReducers(persistSlice: PersistSlice) {
  return {
    needs: persistSlice(needsSlice, { version: 1, schema: needsSchema }),
    plans: persistSlice(plansSlice, { version: 1, schema: plansSchema }),
    trip: persistSlice(tripSlice, { version: 1, schema: tripSchema }),
  };
}
