import type { Shelter } from '../../api/generated/api';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { parseStoredJson } from '../../services/parseStoredJson';
import { createSerialQueue } from '../../services/serialQueue';
import type { ShelterCacheContent } from '../slices/shelterCacheSlice';
import { chunkSchema, MANIFEST_VERSION, manifestSchema } from './schema';

const MANIFEST_KEY = 'shelterCache:manifest';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;

function getChunkKey(index: number): string {
  return `shelterCache:chunk:${index}`;
}

/** Serializes `shelters` as JSON arrays of at most MAX_CHUNK_LENGTH code units. */
function serializeChunks(shelters: Shelter[]): string[] {
  const chunks: string[][] = [];
  let chunkLength = Infinity;
  for (const record of shelters.map(shelter => JSON.stringify(shelter))) {
    if (chunkLength + record.length > MAX_CHUNK_LENGTH) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks.at(-1)?.push(record);
    chunkLength += record.length + 1;
  }
  return chunks.map(records => `[${records.join(',')}]`);
}

/** Stores the offline cache as a manifest and chunks, since it can exceed the size of one entry. */
export class ShelterCacheStorage {
  /** What each chunk entry is known to hold, so that unchanged chunks are not written again. */
  private storedChunks: (string | null)[] = [];
  private pendingContent: ShelterCacheContent | null = null;
  private readonly enqueueTask = createSerialQueue();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns every readable record. It never rejects: what is unreadable is downloaded again. */
  async read(): Promise<ShelterCacheContent> {
    const manifest = parseStoredJson(await this.readEntry(MANIFEST_KEY), manifestSchema);
    this.storedChunks = await Promise.all(
      Array.from({ length: manifest?.chunkCount ?? 0 }, (_, index) =>
        this.readEntry(getChunkKey(index)),
      ),
    );
    const shelters = this.storedChunks.flatMap(chunk => parseStoredJson(chunk, chunkSchema) ?? []);
    return {
      areasByKey: manifest?.areasByKey ?? {},
      sheltersById: Object.fromEntries(shelters.map(shelter => [shelter.id, shelter])),
    };
  }

  /** Writes run one at a time, and a waiting write is superseded by a later one. */
  write(content: ShelterCacheContent): Promise<void> {
    this.pendingContent = content;
    return this.enqueueTask(() => this.writePendingContent());
  }

  private readEntry(key: string): Promise<string | null> {
    return this.storage.getItem(key).catch(() => null);
  }

  private async writePendingContent(): Promise<void> {
    if (this.pendingContent === null) {
      return;
    }
    const { areasByKey, sheltersById } = this.pendingContent;
    this.pendingContent = null;

    const chunks = serializeChunks(Object.values(sheltersById));
    while (this.storedChunks.length > chunks.length) {
      await this.storage.removeItem(getChunkKey(this.storedChunks.length - 1));
      this.storedChunks.pop();
    }
    // The manifest goes first, so that an interrupted write leaves no chunk unaccounted for.
    const manifest = { version: MANIFEST_VERSION, chunkCount: chunks.length, areasByKey };
    await this.storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
    for (const [index, chunk] of chunks.entries()) {
      if (this.storedChunks[index] !== chunk) {
        await this.storage.setItem(getChunkKey(index), chunk);
        this.storedChunks[index] = chunk;
      }
    }
  }
}
