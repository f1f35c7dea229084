import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../tests/fakes/alerts';
import { createFakeLocation, DEVICE_POSITION } from '../../../tests/fakes/core';
import { createAlert, createAlertList } from '../../../tests/fixtures/alerts';
import { renderApp } from '../../../tests/renderApp';
import { notificationsEnabled } from '../../store/slices/notificationsSlice';
import { placeSaved, selectSavedPlaces } from '../../store/slices/savedPlacesSlice';

const ENABLE_ACTION = notificationsEnabled('test-device-token');

function renderSettings(options = {}) {
  return renderApp({ url: 'nearhaven://settings', ...options });
}

function createPlaceAction(label, coordinates = DEVICE_POSITION) {
  return placeSaved({ id: label, label, description: null, ...coordinates });
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

function waitForRegistration({ pushGateway }, expected) {
  return waitFor(() => expect(pushGateway.getActiveRegistration()).toMatchObject(expected));
}

describe('notifications', () => {
  test('the registration follows the device position', async () => {
    const { services } = await renderSettings({ actions: [ENABLE_ACTION] });
    await waitForRegistration(services, { lat: 21.307, lon: -157.858 });

    await act(() => services.location.moveTo({ lat: 21.4, lon: -157.9 }));

    await waitForRegistration(services, { lat: 21.4, lon: -157.9 });
  });

  test('a place outside the USA is not registered', async () => {
    const actions = [
      ENABLE_ACTION,
      createPlaceAction('Toronto', { lat: 43.65, lon: -79.38 }),
      createPlaceAction('Home'),
    ];

    const { services } = await renderSettings({ actions });

    await waitForRegistration(services, { savedPlaces: [{ label: 'Home' }] });
  });

  test('a delivery refreshes the alerts', async () => {
    const routes = { 'GET /alerts': createAlertList([]) };
    const { services } = await renderSettings({ actions: [ENABLE_ACTION], routes });
    await waitForRegistration(services, { lat: 21.307 });
    routes['GET /alerts'] = createAlertList([createAlert()]);

    await act(() => services.pushGateway.emitAlert(createAlert()));

    expect(await screen.findByRole('tab', { name: 'Alerts, 1 active' })).toBeOnTheScreen();
  });

  test('a permission revoked in the system settings turns the toggle off', async () => {
    const services = { notifications: createFakeNotifications({ isGranted: false }) };

    await renderSettings({ actions: [ENABLE_ACTION], services });

    expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('a failed registration is shown', async () => {
    const { services } = await renderSettings();
    jest.spyOn(services.pushGateway, 'register').mockRejectedValue(new Error('Network Error'));

    await fireEvent(await screen.findByRole('switch'), 'valueChange', true);

    expect(await screen.findByText(/notifications may not arrive/)).toBeOnTheScreen();
  });
});

describe('saved places', () => {
  test('a sixth place cannot be added', async () => {
    const actions = ['A', 'B', 'C', 'D', 'E', 'F'].map(label => createPlaceAction(label));

    const { store } = await renderSettings({ actions });

    expect(await screen.findByText(/You can save up to 5 places/)).toBeOnTheScreen();
    expect(selectSavedPlaces(store.getState())).toHaveLength(5);
  });

  test('a name that is already used is refused beside the field', async () => {
    await renderSettings({ actions: [createPlaceAction('Home')] });
    await pressButton(/^Add a place/);
    await fireEvent.changeText(screen.getByLabelText('Name'), ' home ');

    await pressButton('Save place');

    expect(screen.getByText('You already have a place with this name.')).toBeOnTheScreen();
  });

  test('the last position is not used for a place when no fresh one arrives', async () => {
    const location = createFakeLocation();
    await renderSettings({ services: { location } });
    await pressButton(/^Add a place/);
    location.getCurrentPosition.mockRejectedValue(new Error('timeout'));

    await pressButton('Use my current location');

    expect(await screen.findByText(/^Couldn't find your position/)).toBeOnTheScreen();
    expect(screen.queryByText(/Tap the map to move the pin/)).toBeNull();
  });

  test('closing the form asks before it discards typed text', async () => {
    await renderSettings();
    await pressButton(/^Add a place/);
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Cabin');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a renamed place appears in the list', async () => {
    await renderSettings({ actions: [createPlaceAction('Home')] });
    await pressButton(/^Home/);
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Cabin');

    await pressButton('Save place');

    expect(await screen.findByRole('button', { name: /^Cabin/ })).toBeOnTheScreen();
  });

  test('a place is removed after confirmation', async () => {
    const { store } = await renderSettings({ actions: [createPlaceAction('Home')] });
    await pressButton(/^Home/);

    await pressButton('Remove place');
    await pressButton('Remove');

    expect(selectSavedPlaces(store.getState())).toEqual([]);
  });
});

test('choosing Español translates the app at once', async () => {
  await renderSettings();

  await fireEvent.press(await screen.findByRole('radio', { name: 'Español' }));

  expect(await screen.findByText('Lugares guardados')).toBeOnTheScreen();
});
