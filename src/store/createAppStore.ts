import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { baseApi } from '../api/baseApi';
import type { Services } from '../services';
import { createSlicePersister, storageWriteFailed } from './persistence';
import { createRootReducer, type RootState } from './rootReducer';

export function createAppStore(services: Services) {
  const persistSlice = createSlicePersister(services, () => {
    store.dispatch(storageWriteFailed());
  });
  const store = configureStore({
    reducer: createRootReducer(persistSlice),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse thousands of cached shelters on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  return { store, persistor: persistStore(store) };
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
