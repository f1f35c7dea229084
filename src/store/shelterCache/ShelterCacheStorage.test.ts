import { createFakeStorage } from '../../../tests/fakes/core';
import { createShelter } from '../../../tests/fixtures/shelters';
import { ShelterCacheStorage } from './ShelterCacheStorage';

function createContent(count) {
  const shelters = Array.from({ length: count }, (_, index) =>
    createShelter({ name: `Shelter ${index}`, description: '避'.repeat(2000) }),
  );
  return {
    areasByKey: {
      home: { center: { lat: 21.3, lon: -157.85 }, radiusMeters: 100_000, syncedAt: 1 },
    },
    sheltersById: Object.fromEntries(shelters.map(shelter => [shelter.id, shelter])),
  };
}

async function writeContent(content) {
  const storage = createFakeStorage();
  const cacheStorage = new ShelterCacheStorage(storage);
  await cacheStorage.write(content);
  return { storage, cacheStorage };
}

test('reads what it wrote', async () => {
  const content = createContent(300);
  const { storage } = await writeContent(content);

  expect(await new ShelterCacheStorage(storage).read()).toEqual(content);
});

test('2,000 shelters with 2,000-character descriptions keep every entry under 1 MB', async () => {
  const { storage } = await writeContent(createContent(2000));

  const entrySizes = [...storage.entries.values()].map(entry => Buffer.byteLength(entry));

  expect(Math.max(...entrySizes)).toBeLessThan(1_000_000);
});

test('a corrupt chunk loses only its own shelters', async () => {
  const { storage } = await writeContent(createContent(300));
  const lostCount = JSON.parse(storage.entries.get('shelterCache:chunk:1')).length;
  storage.entries.set('shelterCache:chunk:1', '[{"id":');

  const { sheltersById } = await new ShelterCacheStorage(storage).read();

  expect(Object.keys(sheltersById)).toHaveLength(300 - lostCount);
});

test('removes the chunks that a smaller cache no longer needs', async () => {
  const { storage, cacheStorage } = await writeContent(createContent(300));

  await cacheStorage.write(createContent(1));

  expect([...storage.entries.keys()].sort()).toEqual([
    'shelterCache:chunk:0',
    'shelterCache:manifest',
  ]);
});

test('rewrites only the chunk that changed', async () => {
  const content = createContent(300);
  const { storage, cacheStorage } = await writeContent(content);
  storage.setItem.mockClear();
  content.sheltersById['Shelter-299'].operatingStatus = 'closed';

  await cacheStorage.write(content);

  expect(storage.setItem.mock.calls.map(([key]) => key)).toEqual([
    'shelterCache:manifest',
    'shelterCache:chunk:2',
  ]);
});

test('a failed write does not block the next one', async () => {
  const { storage, cacheStorage } = await writeContent(createContent(1));
  storage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await expect(cacheStorage.write(createContent(2))).rejects.toThrow('disk full');

  await cacheStorage.write(createContent(3));

  expect(await new ShelterCacheStorage(storage).read()).toEqual(createContent(3));
});
