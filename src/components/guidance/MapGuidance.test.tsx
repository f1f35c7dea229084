import { act, screen } from '@testing-library/react-native';

import { createAlert, createAlertList, createFloodWarning } from '../../../tests/fixtures/alerts';
import { createShelter, createShelterRoutes } from '../../../tests/fixtures/shelters';
import { renderApp } from '../../../tests/renderApp';
import { needToggled } from '../../store/slices/needsSlice';
import { startTrip } from '../../store/startTrip';

const NEAR = createShelter({ name: 'Near hall', distanceKm: 3 });
const FAR = createShelter({ name: 'Far hall', distanceKm: 4 });

function renderMap(shelters, alerts, actions = []) {
  const routes = { ...createShelterRoutes(shelters), 'GET /alerts': createAlertList(alerts) };
  return renderApp({ routes, actions });
}

test('an unconfirmed status and an unknown need are labelled', async () => {
  await renderMap([NEAR], [createFloodWarning()], [needToggled('pets')]);

  expect(await screen.findByText('Pets: Call to check')).toBeOnTheScreen();
  expect(screen.getByText('Not confirmed open')).toBeOnTheScreen();
});

test('when nothing qualifies it says so and offers 211 and 911', async () => {
  await renderMap([createShelter({ category: 'basement' })], [createFloodWarning()]);

  expect(await screen.findByText('No shelter nearby fits')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 211' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
});

test('a failed lookup is not reported as "no shelter fits"', async () => {
  await renderApp({ routes: { 'GET /alerts': createAlertList([createFloodWarning()]) } });

  expect(await screen.findByText("Can't look up shelters")).toBeOnTheScreen();
});

test('a stay-inside warning suggests no shelter', async () => {
  await renderMap([NEAR], [createAlert({ protectiveAction: 'stay_inside', hazard: 'chemical' })]);

  expect(await screen.findByText('Do not travel unless told to')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Route to/ })).toBeNull();
});

test('a destination that closes offers the backup, although notifications are off', async () => {
  const { server, services } = await renderMap([NEAR, FAR], [], [startTrip(NEAR)]);
  await screen.findByText('Going to Near hall');
  Object.assign(server.routes, createShelterRoutes([{ ...NEAR, operatingStatus: 'closed' }, FAR]));

  await act(() => services.realtime.emit({ type: 'sheltersChanged' }));

  expect(await screen.findByText('Near hall has closed.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Route to Far hall' })).toBeOnTheScreen();
});
