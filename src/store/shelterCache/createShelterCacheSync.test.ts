import { DEVICE_POSITION } from '../../../tests/fakes/core';
import { createProblem } from '../../../tests/fakes/server';
import { createShelter, createShelterRoutes } from '../../../tests/fixtures/shelters';
import { createTestStore } from '../../../tests/renderApp';
import { generatedApi } from '../../api/generated/api';
import { sheltersChanged } from '../realtimeActions';
import { positionReceived } from '../slices/locationSlice';
import { placeSaved } from '../slices/savedPlacesSlice';
import { selectCachedShelters } from '../slices/shelterCacheSlice';
import { createShelterCacheSync } from './createShelterCacheSync';

const { getShelter, listNearestShelters } = generatedApi.endpoints;

const REFUGE = createShelter({ name: 'Refuge', distanceKm: 1 });
const SCHOOL = createShelter({ name: 'School', distanceKm: 99 });
const DISTANT = createShelter({ name: 'Distant', distanceKm: 400 });

async function createSyncedStore(
  shelters = [REFUGE, SCHOOL, DISTANT],
  routes = createShelterRoutes(shelters),
) {
  const { store, server } = await createTestStore({
    routes,
    actions: [positionReceived(DEVICE_POSITION)],
  });
  const syncThunk = createShelterCacheSync();
  const syncCache = () => store.dispatch(syncThunk);
  await syncCache();
  return {
    store,
    server,
    syncCache,
    getCachedNames: () => selectCachedShelters(store.getState()).map(shelter => shelter.name),
    setServerShelters: nextShelters =>
      Object.assign(server.routes, createShelterRoutes(nextShelters)),
  };
}

function createManyShelters(count) {
  return Array.from({ length: count }, (_, index) =>
    createShelter({ name: `Shelter ${index}`, distanceKm: 5 + index / 20 }),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('caches the shelters within 100 km of the device', async () => {
  const { getCachedNames } = await createSyncedStore();

  expect(getCachedNames()).toEqual(['Refuge', 'School']);
});

test('downloads every page', async () => {
  const { getCachedNames } = await createSyncedStore(createManyShelters(900));

  expect(getCachedNames()).toHaveLength(900);
});

test('caches the shelters near a saved place', async () => {
  const { store, syncCache, getCachedNames } = await createSyncedStore();

  store.dispatch(
    placeSaved({
      id: 'cabin',
      label: 'Cabin',
      description: null,
      lat: DISTANT.lat,
      lon: DISTANT.lon,
    }),
  );
  await syncCache();

  expect(getCachedNames()).toEqual(['Refuge', 'School', 'Distant']);
});

test('replaces the area after a long move', async () => {
  const { store, syncCache, getCachedNames } = await createSyncedStore();

  store.dispatch(positionReceived(DISTANT));
  await syncCache();

  expect(getCachedNames()).toEqual(['Distant']);
});

test('a shelter that was hidden is evicted at the next sync', async () => {
  const { store, syncCache, getCachedNames, setServerShelters } = await createSyncedStore();

  setServerShelters([SCHOOL]);
  store.dispatch(sheltersChanged());
  jest.advanceTimersByTime(5 * 60_000);
  await syncCache();

  expect(getCachedNames()).toEqual(['School']);
});

test('a burst of changes causes no immediate download', async () => {
  const { store, server, syncCache } = await createSyncedStore();

  store.dispatch(sheltersChanged());
  await syncCache();

  expect(server.requests).toHaveLength(1);
});

test('an interrupted download keeps the shelters beyond its last page', async () => {
  const { server, store, getCachedNames } = await createSyncedStore(createManyShelters(900));
  const listArea = server.routes['GET /shelters/area'];
  server.routes['GET /shelters/area'] = request =>
    request.params.cursor ? createProblem(500, 'internal') : listArea(request);

  await store.dispatch(createShelterCacheSync());

  expect(getCachedNames()).toHaveLength(900);
});

test('a shelter missing from an unfiltered nearest list is evicted at once', async () => {
  const { store, getCachedNames, setServerShelters } = await createSyncedStore();

  setServerShelters([SCHOOL]);
  await store.dispatch(listNearestShelters.initiate(DEVICE_POSITION));

  expect(getCachedNames()).toEqual(['School']);
});

test('a filtered nearest list evicts nothing', async () => {
  const { store, getCachedNames, setServerShelters } = await createSyncedStore();

  setServerShelters([SCHOOL]);
  await store.dispatch(listNearestShelters.initiate({ ...DEVICE_POSITION, openNow: true }));

  expect(getCachedNames()).toEqual(['Refuge', 'School']);
});

test.each([
  ['is not found', createProblem(404, 'shelter_not_found')],
  ['its owner sees as hidden', { ...REFUGE, status: 'hidden' }],
  ['was merged into another', SCHOOL],
])('a shelter that %s is evicted', async (_, response) => {
  const { store, server, getCachedNames } = await createSyncedStore();

  server.routes['GET /shelters/Refuge'] = response;
  await store.dispatch(getShelter.initiate({ id: 'Refuge' }));

  expect(getCachedNames()).toEqual(['School']);
});
