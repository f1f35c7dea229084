import type { PersistSlice } from '../persistence';
import { goBagSchema, goBagSlice } from '../slices/goBagSlice';
import { tipUpdatesSchema, tipUpdatesSlice } from '../slices/tipUpdatesSlice';

export function createTipsReducers(persistSlice: PersistSlice) {
  return {
    goBag: persistSlice(goBagSlice, { version: 1, schema: goBagSchema }),
    tipUpdates: persistSlice(tipUpdatesSlice, { version: 1, schema: tipUpdatesSchema }),
  };
}
