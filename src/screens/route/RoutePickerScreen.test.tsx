import { encode } from '@mapbox/polyline';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createFakeLocation,
  createFakeNetworkStatus,
  DEVICE_POSITION,
} from '../../../tests/fakes/core';
import { createFakeNavigationLauncher } from '../../../tests/fakes/route';
import { createProblem } from '../../../tests/fakes/server';
import { createShelter, createShelterRoutes } from '../../../tests/fixtures/shelters';
import { renderApp } from '../../../tests/renderApp';
import { generatedApi } from '../../api/generated/api';
import { selectDestination } from '../../store/slices/tripSlice';
import { routeColors } from '../../theme/routeColors';

const shelter = createShelter({ distanceKm: 2 });
const STRAIGHT_LINE_LABEL = 'Straight-line distance to Test shelter';
const FLOOD_WARNING = {
  alertId: '1',
  hazard: 'flood',
  area: [],
  containsOrigin: false,
  containsDestination: false,
};

function createRoute(fields = {}) {
  return {
    distanceMeters: 2575,
    durationSeconds: 540,
    polyline: encode(
      [DEVICE_POSITION, { lat: 21.31, lon: -157.85 }, shelter].map(({ lat, lon }) => [lat, lon]),
    ),
    originOffsetMeters: 0,
    destinationOffsetMeters: 0,
    entersRestrictedRoad: false,
    traffic: null,
    crossedWarnings: [],
    avoidedWarnings: [],
    ...fields,
  };
}

async function openRoutePicker({ response = createRoute(), services = {} } = {}) {
  const context = await renderApp({
    url: `nearhaven://shelters/${shelter.id}`,
    routes: { ...createShelterRoutes([shelter]), 'GET /route': response },
    services,
  });
  const routeButton = await screen.findByRole('button', { name: 'Route' });
  await userEvent.press(routeButton);
  await screen.findByText('Open in…');
  return context;
}

function selectWalking() {
  return userEvent.press(screen.getByRole('radio', { name: /^Walk/ }));
}

function listPolylines() {
  return screen.getByLabelText('Map of the route to Test shelter').props.polylines;
}

function refreshRoutes(store) {
  return act(async () => store.dispatch(generatedApi.util.invalidateTags(['routing'])));
}

test('shows the time of both modes and the distance of the selected one', async () => {
  await openRoutePicker({
    response: ({ params }) => createRoute({ durationSeconds: params.mode === 'walk' ? 3900 : 540 }),
  });

  expect(await screen.findByRole('radio', { name: 'Drive · 9 min' })).toBeChecked();
  expect(await screen.findByRole('radio', { name: 'Walk · 1 h 5 min' })).not.toBeChecked();
  expect(screen.getByText('1.6 mi to Test shelter')).toBeOnTheScreen();
});

test('says when there is no traffic data', async () => {
  await openRoutePicker();

  expect(await screen.findByText('Without live traffic')).toBeOnTheScreen();
});

test('shows the delay, the age of the traffic data and the congested stretch', async () => {
  const traffic = {
    delaySeconds: 180,
    updatedAt: new Date(Date.now() - 270_000).toISOString(),
    congestedStretches: [{ startIndex: 1, endIndex: 2, level: 'slow' }],
  };
  await openRoutePicker({ response: createRoute({ traffic }) });

  expect(await screen.findByText('+3 min congestion')).toBeOnTheScreen();
  expect(screen.getByText('Traffic updated 4 min ago')).toBeOnTheScreen();
  expect(listPolylines().at(-1)).toMatchObject({
    color: routeColors.slow,
    points: [{ lat: 21.31, lon: -157.85 }, expect.anything()],
  });
});

test.each([
  [{ avoidedWarnings: [FLOOD_WARNING] }, 'Avoids warning area'],
  [{ crossedWarnings: [FLOOD_WARNING, FLOOD_WARNING] }, 'This route crosses a flood warning area'],
  [
    { crossedWarnings: [{ ...FLOOD_WARNING, containsOrigin: true }] },
    'You are inside a flood warning area',
  ],
  [
    { crossedWarnings: [{ ...FLOOD_WARNING, containsOrigin: true, containsDestination: true }] },
    'This shelter is inside a flood warning area',
  ],
  [{ entersRestrictedRoad: true }, /private or restricted road/],
  [{ destinationOffsetMeters: 480 }, /The route ends 0.3 mi from the shelter/],
])('a route with %j shows "%s"', async (fields, expectedText) => {
  await openRoutePicker({ response: createRoute(fields) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the step-free option requests a new walking route', async () => {
  await openRoutePicker({
    response: ({ params }) => createRoute({ durationSeconds: params.stepFree ? 2400 : 1800 }),
  });
  await selectWalking();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Avoid stairs' }));

  expect(await screen.findByRole('radio', { name: 'Walk · 40 min' })).toBeChecked();
});

test.each([
  ['no_road_graph', /Route previews aren't available here/],
  ['outside_road_graph', /outside our road map/],
  ['no_route', /no open road to this shelter/],
])('%s gives a labelled straight line without a travel time', async (code, expectedReason) => {
  await openRoutePicker({ response: createProblem(422, code) });

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  expect(screen.getByText('1.2 mi north')).toBeOnTheScreen();
  expect(screen.getByText(STRAIGHT_LINE_LABEL)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Drive' })).toBeOnTheScreen();
  expect(listPolylines()).toEqual([expect.objectContaining({ isDashed: true })]);
});

test('a failed request can be retried', async () => {
  const { server } = await openRoutePicker({ response: createProblem(500, 'internal_error') });
  await screen.findByText(/Couldn't load the route/);
  server.routes['GET /route'] = createRoute();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('9 min')).toBeOnTheScreen();
});

test('a loaded route stays when the connection drops and the device moves on', async () => {
  const services = { networkStatus: createFakeNetworkStatus(), location: createFakeLocation() };
  const { server, store } = await openRoutePicker({ services });
  await screen.findByText('9 min');
  delete server.routes['GET /route'];

  await act(async () => services.networkStatus.setOnline(false));
  await act(async () => services.location.moveTo({ lat: 21.31, lon: -157.85 }));
  await refreshRoutes(store);

  expect(screen.getByText('9 min')).toBeOnTheScreen();
});

test('a loaded route is withdrawn when a closure leaves no connection', async () => {
  const { server, store } = await openRoutePicker();
  await screen.findByText('9 min');
  server.routes['GET /route'] = createProblem(422, 'no_route');

  await refreshRoutes(store);

  expect(await screen.findByText(STRAIGHT_LINE_LABEL)).toBeOnTheScreen();
});

test('a new route is requested after 100 m, and not for position noise', async () => {
  const location = createFakeLocation();
  const { server } = await openRoutePicker({ services: { location } });
  const listOrigins = () =>
    server.requests
      .filter(({ params }) => params?.mode === 'drive')
      .map(({ params }) => params.fromLat);

  await act(async () => location.moveTo({ ...DEVICE_POSITION, lat: 21.3071 }));
  await act(async () => location.moveTo({ ...DEVICE_POSITION, lat: 21.309 }));

  await waitFor(() => expect(listOrigins()).toEqual([DEVICE_POSITION.lat, 21.309]));
});

test('hand-off works without the location permission', async () => {
  const { services } = await openRoutePicker({
    services: { location: createFakeLocation({ permission: 'denied' }) },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Open in Waze' }));

  expect(screen.getByText(/Turn on location/)).toBeOnTheScreen();
  expect(services.navigationLauncher.openApp).toHaveBeenCalledWith('waze', {
    mode: 'drive',
    destination: { lat: shelter.lat, lon: shelter.lon, name: shelter.name },
    origin: null,
  });
});

test('hand-off makes the shelter the destination of the trip', async () => {
  const { store } = await openRoutePicker();

  await userEvent.press(await screen.findByRole('button', { name: 'Open in Waze' }));

  expect(selectDestination(store.getState())).toMatchObject({ shelterId: shelter.id });
});

test('walking omits Waze', async () => {
  await openRoutePicker();

  await selectWalking();

  expect(screen.getByRole('button', { name: 'Open in Google Maps' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open in Waze' })).toBeNull();
});

test('the last used app is listed first', async () => {
  await openRoutePicker();

  await userEvent.press(await screen.findByRole('button', { name: 'Open in Waze' }));

  expect(screen.getAllByRole('button', { name: /^Open in/ })[0]).toHaveAccessibleName(
    'Open in Waze',
  );
});

test('a failed hand-off is reported', async () => {
  const { services } = await openRoutePicker();
  services.navigationLauncher.openApp.mockRejectedValue(new Error('no activity'));

  await userEvent.press(await screen.findByRole('button', { name: 'Open in Waze' }));

  expect(await screen.findByText("Couldn't open Waze.")).toBeOnTheScreen();
});

test('without a navigation app the coordinates can be shared', async () => {
  const { services } = await openRoutePicker({
    services: { navigationLauncher: createFakeNavigationLauncher([]) },
  });

  await userEvent.press(await screen.findByRole('button', { name: /^Share the coordinates/ }));

  expect(services.systemLinks.shareText).toHaveBeenCalledWith('Test shelter\n21.32489, -157.85830');
});
