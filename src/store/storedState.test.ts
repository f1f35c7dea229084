import { createFakeStorage } from '../../tests/fakes/core';
import storedStateV1 from '../../tests/fixtures/storedState.v1.json';
import { createTestStore } from '../../tests/renderApp';
import { selectAlertChecks } from './alertSelectors';
import { ShelterCacheStorage } from './shelterCache/ShelterCacheStorage';

// Every later version of the app must open this fixture. Add a migration instead of editing it.

const DRAFT = { stepIndex: 3, values: { name: 'Test hall' }, media: [{ fileName: 'media-1.jpg' }] };
const GO_BAG = { packedEssentialIds: ['water'], customItems: [{ label: 'Inhaler', done: true }] };

async function restoreState(entries) {
  const services = {
    storage: createFakeStorage(entries),
    secureStorage: createFakeStorage(entries),
  };
  const { store } = await createTestStore({ services });
  return store.getState();
}

/** Returns the fixture with the first `text` in the entry `key` replaced. */
function replaceInEntry(key, text, replacement) {
  expect(storedStateV1[key]).toContain(text);
  return { ...storedStateV1, [key]: storedStateV1[key].replace(text, replacement) };
}

test('opens the state that version 1 stored', async () => {
  expect(await restoreState(storedStateV1)).toMatchObject({
    preferences: { themeMode: 'dark', distanceUnit: 'km', language: 'es' },
    location: { position: { lat: 21.3069 } },
    map: { stylePreference: 'satellite', lastSearchedPlace: { label: 'Hilo, HI' } },
    savedPlaces: { places: [{ label: 'Home' }] },
    notifications: { hazards: ['flood'] },
    alertCache: { alertsById: { 'alert-1': { event: 'Flood Watch' } } },
    tipUpdates: { en: [{ title: 'Test article' }] },
    routePreferences: { mode: 'walk', isStepFree: true },
    needs: { selected: ['pets'] },
    trip: { destination: { name: 'Test school' } },
    plans: { plansByPlaceId: { 'place-1': { primary: { name: 'Test school' } } } },
    session: { current: { user: { displayName: 'Test user 1' } } },
    contributions: { draft: DRAFT },
    goBag: GO_BAG,
  });
});

test('opens the shelter cache that version 1 stored', async () => {
  const { areasByKey, sheltersById } = await new ShelterCacheStorage(
    createFakeStorage(storedStateV1),
  ).read();

  expect(Object.keys(areasByKey)).toEqual(['home']);
  expect(Object.values(sheltersById)).toMatchObject([{ name: 'Test school' }]);
});

test('the draft and the checklist survive the corruption of every other entry', async () => {
  const entries = Object.entries(storedStateV1).map(([key, value]) => [
    key,
    ['persist:contributions', 'persist:goBag'].includes(key) ? value : value.slice(0, 20),
  ]);

  expect(await restoreState(Object.fromEntries(entries))).toMatchObject({
    contributions: { draft: DRAFT },
    goBag: GO_BAG,
  });
});

test('a draft with an invalid field keeps its other fields', async () => {
  const entries = replaceInEntry('persist:contributions', 'community_center', 'unknown_category');

  expect((await restoreState(entries)).contributions.draft).toMatchObject({
    ...DRAFT,
    values: { name: 'Test hall', category: null },
  });
});

test('a draft with an invalid media item loses only that item', async () => {
  const entries = replaceInEntry('persist:contributions', 'image', 'unknown_kind');

  expect((await restoreState(entries)).contributions.draft).toMatchObject({ ...DRAFT, media: [] });
});

test('a checklist with an invalid item keeps its other items', async () => {
  const entries = replaceInEntry('persist:goBag', '[', '[null,');

  expect((await restoreState(entries)).goBag).toMatchObject(GO_BAG);
});

test('an invalid cached alert is dropped without a claim of no alerts', async () => {
  const entries = replaceInEntry('persist:alertCache', 'prepare', 'unknown_action');
  const receivedAt = Date.parse('2026-03-04T12:00:00Z');

  const checks = selectAlertChecks(await restoreState(entries), receivedAt);

  expect(checks.find(check => check.location.id === 'place-1')).toMatchObject({
    status: 'checking',
    alerts: [],
  });
});
