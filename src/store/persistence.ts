import { createAction, type Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistedState,
} from 'redux-persist';
import type { z } from 'zod';

import type { Services } from '../services';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { pickValidFields } from './partialParsing';

/** Dispatched when a write fails, typically because the device storage is full. */
export const storageWriteFailed = createAction('storage/writeFailed');

export interface PersistOptions<State> {
  /** Increase it, and add a migration under the new number, when a stored field changes shape. */
  version: number;
  migrations?: MigrationManifest;
  /** Stores the slice in the keychain. */
  isSecret?: boolean;
  /** The fields to store. An invalid stored field takes its initial value; the others are kept. */
  schema: z.ZodObject & z.ZodType<Partial<State>>;
}

/** Wraps a slice's reducer so that its state is stored in an entry of its own. */
export type PersistSlice = <State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  options: PersistOptions<NoInfer<State>>,
) => Reducer<State>;

function dropInvalidFields(stored: PersistedState, schema: z.ZodObject): PersistedState {
  return stored && { ...pickValidFields(stored, schema), _persist: stored._persist };
}

/** After a failed read the entry may still be intact, so the initial state must not replace it. */
function protectUnreadEntry(storage: KeyValueStorage): KeyValueStorage {
  let read: Promise<unknown> = Promise.resolve();
  return {
    getItem(key) {
      const value = storage.getItem(key);
      read = value;
      return value;
    },
    setItem: (key, value) => read.then(() => storage.setItem(key, value)),
    removeItem: key => storage.removeItem(key),
  };
}

export function createSlicePersister(
  { storage, secureStorage }: Pick<Services, 'storage' | 'secureStorage'>,
  onWriteError: () => void,
): PersistSlice {
  return <State extends object>(
    slice: { name: string; reducer: Reducer<State> },
    { version, migrations = {}, isSecret = false, schema }: PersistOptions<State>,
  ) => {
    const migrate = createMigrate(migrations);
    const reducer = persistReducer(
      {
        key: slice.name,
        version,
        storage: protectUnreadEntry(isSecret ? secureStorage : storage),
        whitelist: Object.keys(schema.shape),
        // After a timeout, redux-persist would overwrite a slow entry with the initial state.
        timeout: 0,
        writeFailHandler: onWriteError,
        migrate: async stored => dropInvalidFields(await migrate(stored, version), schema),
      },
      slice.reducer,
    );
    // The `_persist` field is internal to redux-persist, so it is omitted from the state type.
    return reducer as unknown as Reducer<State>;
  };
}
