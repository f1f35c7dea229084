import { z } from 'zod';

import type { PushRegistration } from '../../api/generated/api';
import { coordinatesSchema } from '../../domain/coordinates';
import { HAZARDS } from '../../domain/hazards';
import { LANGUAGES } from '../../domain/language';
import type { KeyValueStorage } from '../keyValueStorage';
import { parseStoredJson } from '../parseStoredJson';

const RECORD_KEY = 'push/registration';
const HISTORY_KEY = 'push/displayedDeliveries';

/** What a headless task needs to receive and format a delivery without the Redux store. */
export interface PushRecord {
  token: string;
  registration: PushRegistration;
  /** In the order of `registration.savedPlaces`. */
  placeLabels: string[];
  /** False from `unregister` until the server confirms the deletion. */
  isActive: boolean;
}

const recordSchema: z.ZodType<PushRecord> = z.object({
  token: z.string(),
  registration: z.object({
    hazards: z.array(z.enum(HAZARDS)),
    locale: z.enum(LANGUAGES),
    currentLocation: coordinatesSchema.nullable(),
    savedPlaces: z.array(coordinatesSchema),
    destinationShelterId: z.string().nullable(),
  }),
  placeLabels: z.array(z.string()),
  isActive: z.boolean(),
});

export interface PushStorage {
  readRecord(): Promise<PushRecord | null>;
  writeRecord(record: PushRecord | null): Promise<void>;
  readDisplayedKeys(): Promise<string[]>;
  writeDisplayedKeys(keys: string[]): Promise<void>;
}

/**
 * Storage faults must not stop alerts: a corrupt entry counts as absent, and an entry that cannot
 * be written is kept in memory for the life of the process.
 */
export function createPushStorage(storage: KeyValueStorage): PushStorage {
  const entriesByKey = new Map<string, string>();

  async function readEntry<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    return parseStoredJson(entriesByKey.get(key) ?? (await storage.getItem(key)), schema);
  }

  async function writeEntry(key: string, value: unknown): Promise<void> {
    const entry = JSON.stringify(value);
    entriesByKey.set(key, entry);
    await storage
      .setItem(key, entry)
      .catch((error: unknown) => console.warn(`Writing ${key} failed: ${String(error)}`));
  }

  return {
    readRecord: () => readEntry(RECORD_KEY, recordSchema),
    writeRecord: record => writeEntry(RECORD_KEY, record),
    readDisplayedKeys: async () => (await readEntry(HISTORY_KEY, z.array(z.string()))) ?? [],
    writeDisplayedKeys: keys => writeEntry(HISTORY_KEY, keys),
  };
}
