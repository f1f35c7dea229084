import type { PushRegistration } from '../../api/generated/api';
import type { KeyValueStorage } from '../keyValueStorage';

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

export interface PushStorage {
  readRecord(): Promise<PushRecord | null>;
  writeRecord(record: PushRecord | null): Promise<void>;
  readDisplayedKeys(): Promise<string[]>;
  writeDisplayedKeys(keys: string[]): Promise<void>;
}

export function createPushStorage(storage: KeyValueStorage): PushStorage {
  async function readJson<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
  }

  return {
    readRecord: () => readJson<PushRecord>(RECORD_KEY),
    writeRecord: record => storage.setItem(RECORD_KEY, JSON.stringify(record)),
    readDisplayedKeys: async () => (await readJson<string[]>(HISTORY_KEY)) ?? [],
    writeDisplayedKeys: keys => storage.setItem(HISTORY_KEY, JSON.stringify(keys)),
  };
}
