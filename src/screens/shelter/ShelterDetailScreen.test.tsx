import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeNetworkStatus } from '../../../tests/fakes/core';
import { createProblem } from '../../../tests/fakes/server';
import {
  createShelter,
  createShelterRoutes,
  createStorageWithShelters,
  getTimestampHoursAgo,
} from '../../../tests/fixtures/shelters';
import { renderApp } from '../../../tests/renderApp';

const SHELTER_URL = 'nearhaven://shelters/School';

async function renderDetail(fields) {
  const routes = createShelterRoutes([createShelter({ name: 'School', ...fields })]);
  const context = await renderApp({ url: SHELTER_URL, routes });
  await screen.findByRole('heading', { name: 'School' });
  return context;
}

test.each([
  [{ category: 'bunker' }, /^Bunker/],
  [{ tags: ['showers'] }, 'showers'],
  [{ hazards: ['wildfire'] }, 'Wildfire'],
  [{ capacity: 1200 }, '1,200 people'],
  [{ description: 'Use the side door.' }, 'Use the side door.'],
  [{ status: 'verified' }, 'Verified'],
])('a shelter with %j shows %s', async (fields, expectedText) => {
  await renderDetail(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the disclaimer, the source and the last-updated date', async () => {
  await renderDetail({ source: 'County registry' });

  expect(
    screen.getByText(/community-provided\. Official emergency instructions take precedence/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/^Last updated Mar \d, 2026\sSource: County registry$/),
  ).toBeOnTheScreen();
});

test.each([
  [true, 'Yes'],
  [false, 'No'],
  [null, 'Unknown'],
])('wheelchair access %s reads %s', async (accessible, answer) => {
  await renderDetail({ accommodation: { accessible } });

  expect(screen.getByLabelText(`Wheelchair: ${answer}`)).toBeOnTheScreen();
});

test('a cached open status from 30 hours ago is unconfirmed, without its occupancy', async () => {
  const shelter = createShelter({
    name: 'School',
    operatingStatus: 'open',
    operatingStatusConfirmedAt: getTimestampHoursAgo(30),
    capacity: 100,
    occupancy: 20,
  });
  const storage = await createStorageWithShelters([shelter]);

  await renderApp({
    url: SHELTER_URL,
    services: { storage, networkStatus: createFakeNetworkStatus({ isOnline: false }) },
  });

  expect(await screen.findByText(/^Last confirmed 30 h ago/)).toBeOnTheScreen();
  expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
  expect(screen.queryByText('Space available')).toBeNull();
});

test('marks a disputed shelter', async () => {
  await renderDetail({ disputed: true });

  expect(screen.getByText('Disputed')).toBeOnTheScreen();
});

test('shows the number when the device cannot place calls', async () => {
  const { services } = await renderDetail({ phone: '808-555-0100' });
  services.systemLinks.dialPhone.mockRejectedValue(new Error('no handler for tel:'));

  await fireEvent.press(screen.getByRole('button', { name: 'Call this shelter' }));

  expect(await screen.findByText(/The number is 808-555-0100/)).toBeOnTheScreen();
});

test('a cached shelter that the server no longer lists is not shown', async () => {
  const storage = await createStorageWithShelters([createShelter({ name: 'School' })]);
  const routes = { 'GET /shelters/School': createProblem(404, 'shelter_not_found') };

  await renderApp({ url: SHELTER_URL, services: { storage }, routes });

  expect(await screen.findByText('This shelter is no longer listed.')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { server } = await renderApp({ url: SHELTER_URL });
  await screen.findByText("Couldn't load this shelter.");

  server.routes['GET /shelters/School'] = createShelter({ name: 'School' });
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('heading', { name: 'School' })).toBeOnTheScreen();
});
