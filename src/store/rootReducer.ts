import { combineReducers } from '@reduxjs/toolkit';

import type { PersistSlice } from './persistence';
import { createAccountReducers } from './reducers/account';
import { createAlertsReducers } from './reducers/alerts';
import { createCommunityReducers } from './reducers/community';
import { createCoreReducers } from './reducers/core';
import { createGuidanceReducers } from './reducers/guidance';
import { createRouteReducers } from './reducers/route';
import { createSettingsReducers } from './reducers/settings';
import { createSheltersReducers } from './reducers/shelters';
import { createTipsReducers } from './reducers/tips';

export function createRootReducer(persistSlice: PersistSlice) {
  return combineReducers({
    ...createCoreReducers(persistSlice),
    ...createAccountReducers(persistSlice),
    ...createAlertsReducers(persistSlice),
    ...createCommunityReducers(persistSlice),
    ...createGuidanceReducers(persistSlice),
    ...createRouteReducers(persistSlice),
    ...createSettingsReducers(persistSlice),
    ...createSheltersReducers(persistSlice),
    ...createTipsReducers(persistSlice),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
