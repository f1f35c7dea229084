import { createProblem } from '../../../tests/fakes/server';
import { createShelter } from '../../../tests/fixtures/shelters';
import { createTestStore } from '../../../tests/renderApp';
import { generatedApi } from '../../api/generated/api';
import { planShelterChosen, selectPlan } from './plansSlice';
import { placeRemoved } from './savedPlacesSlice';

const FIRST = createShelter({ name: 'First' });
const SECOND = createShelter({ name: 'Second' });

async function getPlanAfter(action, routes = {}) {
  const actions = [
    planShelterChosen({ placeId: 'home', slot: 'primary', shelter: FIRST }),
    planShelterChosen({ placeId: 'home', slot: 'backup', shelter: SECOND }),
  ];
  const { store } = await createTestStore({ actions, routes });
  await store.dispatch(action);
  return selectPlan(store.getState(), 'home');
}

function fetchFirstShelter() {
  return generatedApi.endpoints.getShelter.initiate({ id: FIRST.id });
}

test('choosing the backup as the first choice swaps the two', async () => {
  const plan = await getPlanAfter(
    planShelterChosen({ placeId: 'home', slot: 'primary', shelter: SECOND }),
  );

  expect([plan.primary.name, plan.backup.name]).toEqual(['Second', 'First']);
});

test("a shelter's new phone number reaches the plan", async () => {
  const routes = { 'GET /shelters/First': { ...FIRST, phone: '555-0100' } };

  expect((await getPlanAfter(fetchFirstShelter(), routes)).primary.phone).toBe('555-0100');
});

test('a hidden shelter is removed from the plan', async () => {
  const routes = { 'GET /shelters/First': createProblem(404, 'shelter_not_found') };

  expect((await getPlanAfter(fetchFirstShelter(), routes)).primary).toBeNull();
});

test('a network failure leaves the plan intact', async () => {
  expect((await getPlanAfter(fetchFirstShelter())).primary.name).toBe('First');
});

test('removing a place removes its plan', async () => {
  expect(await getPlanAfter(placeRemoved('home'))).toBeUndefined();
});
