import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../tests/fakes/alerts';
import { createProblem } from '../../../tests/fakes/server';
import { createAlert, createAlertList, createFloodWarning } from '../../../tests/fixtures/alerts';
import { createShelter, createShelterRoutes } from '../../../tests/fixtures/shelters';
import { renderApp } from '../../../tests/renderApp';

function renderDetail(alert, shelters = []) {
  return renderApp({
    url: 'nearhaven://alerts/alert-1',
    routes: {
      ...createShelterRoutes(shelters),
      'GET /alerts': createAlertList([alert]),
      'GET /alerts/alert-1': { alert, isActive: true },
    },
  });
}

async function findShelterNames() {
  await screen.findByText('Hazards not stated – check before you go');
  await screen.findByRole('button', { name: /^Test flood hall,/ });
  const rows = screen.getAllByRole('button', { name: /^Test .* hall,/ });
  return rows.map(row => row.props.accessibilityLabel.split(',')[0]);
}

test('the official instruction and description are shown in full', async () => {
  await renderDetail(createAlert());

  expect(await screen.findByText('Move to a basement.')).toBeOnTheScreen();
  expect(screen.getByText('A test storm is moving east.')).toBeOnTheScreen();
});

test('shelters for the hazard precede those that state none, and others are omitted', async () => {
  await renderDetail(createFloodWarning(), [
    createShelter({ name: 'Test unstated hall', distanceKm: 1 }),
    createShelter({ name: 'Test tornado hall', distanceKm: 2, hazards: ['tornado'] }),
    createShelter({ name: 'Test flood hall', distanceKm: 3, hazards: ['flood'] }),
  ]);

  expect(await findShelterNames()).toEqual(['Test flood hall', 'Test unstated hall']);
});

test('a basement or a floodplain site is not suggested in a flood', async () => {
  await renderDetail(createFloodWarning(), [
    createShelter({ name: 'Test basement hall', category: 'basement' }),
    createShelter({ name: 'Test floodplain hall', floodProne: true }),
    createShelter({ name: 'Test unstated hall' }),
    createShelter({ name: 'Test flood hall', hazards: ['flood'] }),
  ]);

  expect(await findShelterNames()).toEqual(['Test flood hall', 'Test unstated hall']);
});

test('without a suitable shelter the helplines are offered', async () => {
  await renderDetail(createAlert());

  expect(await screen.findByRole('button', { name: 'Call 211' })).toBeOnTheScreen();
});

test('an alert that cannot be loaded is not reported as over', async () => {
  await renderApp({ url: 'nearhaven://alerts/alert-1' });

  expect(await screen.findByText(/It may still be active/)).toBeOnTheScreen();
});

test('a purged alert leads to the current ones', async () => {
  const routes = { 'GET /alerts/alert-1': createProblem(404, 'alert_not_found') };
  await renderApp({ url: 'nearhaven://alerts/alert-1', routes });

  expect(await screen.findByRole('button', { name: 'See current alerts' })).toBeOnTheScreen();
});

test('a notification pressed at launch opens its alert', async () => {
  const subscribeToPresses = listener => {
    listener({ type: 'alert', id: 'alert-1' });
    return () => {};
  };

  await renderApp({
    routes: { 'GET /alerts/alert-1': { alert: createAlert(), isActive: true } },
    services: { notifications: { ...createFakeNotifications(), subscribeToPresses } },
  });

  expect(await screen.findByText('What to do')).toBeOnTheScreen();
});
