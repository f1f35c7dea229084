import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createFakeLocation,
  createFakeNetworkStatus,
  createFakeStorage,
  DEVICE_POSITION,
} from '../../../tests/fakes/core';
import { createProblem } from '../../../tests/fakes/server';
import {
  createShelter,
  createShelterRoutes,
  createStorageWithShelters,
} from '../../../tests/fixtures/shelters';
import { renderApp } from '../../../tests/renderApp';
import { sheltersChanged } from '../../store/realtimeActions';

const SCHOOL = createShelter({
  name: 'School',
  distanceKm: 1,
  accommodation: { accessible: true },
});
const CHAPEL = createShelter({ name: 'Chapel', distanceKm: 2, status: 'pending' });
const ANNEX = createShelter({ name: 'Annex', distanceKm: 3, accommodation: { accessible: false } });
const SHELTERS = [ANNEX, SCHOOL, CHAPEL];

const ROW_LABEL = /^(School|Chapel|Annex), /;

function getRowNames() {
  const rows = screen.getAllByRole('button', { name: ROW_LABEL });
  return rows.map(row => row.props.accessibilityLabel.split(',')[0]);
}

const findRowNames = () => waitFor(getRowNames);

async function renderOffline(shelters) {
  const storage = await createStorageWithShelters(shelters);
  return renderApp({
    services: { storage, networkStatus: createFakeNetworkStatus({ isOnline: false }) },
  });
}

test('lists the nearest shelters in ascending order', async () => {
  await renderApp({ routes: createShelterRoutes(SHELTERS) });

  expect(await findRowNames()).toEqual(['School', 'Chapel', 'Annex']);
});

test('a row states the distance and that the shelter is unverified', async () => {
  await renderApp({ routes: createShelterRoutes([CHAPEL]) });

  expect(
    await screen.findByLabelText(
      'Chapel, 1.2 mi, Opens when activated, Unverified – community submitted',
    ),
  ).toBeOnTheScreen();
});

test('choosing kilometers in Settings changes the distances', async () => {
  await renderApp({ url: 'nearhaven://settings', routes: createShelterRoutes([CHAPEL]) });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Kilometers' }));
  await fireEvent.press(screen.getByLabelText('Map'));

  expect(await screen.findByLabelText(/^Chapel, 2(\.0)? km, /)).toBeOnTheScreen();
});

test.each(['Wildfire', 'showers'])('the filter sheet narrows the list to "%s"', async name => {
  await renderOffline([SCHOOL, { ...ANNEX, hazards: ['wildfire'], tags: ['showers'] }]);
  await findRowNames();

  await fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
  await fireEvent.press(screen.getByRole('button', { name: 'Show shelters' }));

  expect(await findRowNames()).toEqual(['Annex']);
});

test('says so when the nearest shelter is over 50 km away', async () => {
  await renderApp({ routes: createShelterRoutes([createShelter({ distanceKm: 51 })]) });

  expect(await screen.findByText('Nearest shelters are far away.')).toBeOnTheScreen();
});

test('a failure is not presented as an empty list, and can be retried', async () => {
  const { server } = await renderApp({
    routes: { 'GET /shelters': createProblem(500, 'internal') },
  });
  await screen.findByText("Couldn't load shelters.");

  Object.assign(server.routes, createShelterRoutes([SCHOOL]));
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await findRowNames()).toEqual(['School']);
});

test('a failed refresh keeps the list and shows a retry toast', async () => {
  const { server, store } = await renderApp({ routes: createShelterRoutes([SCHOOL]) });
  await findRowNames();

  delete server.routes['GET /shelters'];
  await act(() => store.dispatch(sheltersChanged()));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(await findRowNames()).toEqual(['School']);
});

test('a warm start shows the cached list before any response or position', async () => {
  const storage = await createStorageWithShelters(SHELTERS);
  const neverResolve = () => new Promise(() => {});
  const location = { ...createFakeLocation(), getCurrentPosition: neverResolve };

  await renderApp({ services: { storage, location }, routes: { 'GET /shelters': neverResolve } });

  expect(await findRowNames()).toEqual(['School', 'Chapel', 'Annex']);
});

test('offline with nothing cached does not claim that there are no shelters', async () => {
  await renderOffline([]);

  expect(await screen.findByText(/^No shelters are saved for this area/)).toBeOnTheScreen();
});

test('offline, the wheelchair filter lists only confirmed access', async () => {
  await renderOffline(SHELTERS);

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Wheelchair' }));

  expect(await findRowNames()).toEqual(['School']);
});

test('loads the list when the connection returns', async () => {
  const { server, services } = await renderOffline([]);
  await screen.findByText(/^No shelters are saved for this area/);

  Object.assign(server.routes, createShelterRoutes([SCHOOL]));
  await act(() => services.networkStatus.setOnline(true));

  expect(await findRowNames()).toEqual(['School']);
});

test('follows the device as it moves', async () => {
  const { services } = await renderApp({ routes: createShelterRoutes(SHELTERS) });
  await findRowNames();

  await act(() => services.location.moveTo(ANNEX));

  await waitFor(() => expect(getRowNames()).toEqual(['Annex', 'Chapel', 'School']));
});

test('"Search this area" measures the list from the centre of the map', async () => {
  await renderApp({ routes: createShelterRoutes(SHELTERS) });
  await findRowNames();

  const region = { lat: ANNEX.lat, lon: DEVICE_POSITION.lon, latDelta: 0.02, lonDelta: 0.02 };
  await fireEvent(screen.getByTestId('map'), 'regionChange', region, true);
  await fireEvent.press(screen.getByRole('button', { name: 'Search this area' }));

  await waitFor(() => expect(getRowNames()).toEqual(['Annex', 'Chapel', 'School']));
});

test('"Enable location" opens the system settings when the permission is blocked', async () => {
  const { services } = await renderApp({
    services: { location: createFakeLocation({ permission: 'blocked' }) },
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Enable location' }));

  await waitFor(() => expect(services.systemLinks.openAppSettings).toHaveBeenCalled());
});

test('with full storage the list still works and the user is told', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const storage = createFakeStorage();
  storage.setItem.mockRejectedValue(new Error('database or disk is full'));

  await renderApp({ services: { storage }, routes: createShelterRoutes([SCHOOL]) });

  expect(await screen.findByText(/^Couldn't save to this phone/)).toBeOnTheScreen();
  expect(await findRowNames()).toEqual(['School']);
});
