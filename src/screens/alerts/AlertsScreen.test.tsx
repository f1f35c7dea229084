import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeLocation } from '../../../tests/fakes/core';
import { createProblem } from '../../../tests/fakes/server';
import {
  createAlert,
  createAlertList,
  createFrostAdvisory,
  getTimestampInMinutes,
} from '../../../tests/fixtures/alerts';
import { renderApp } from '../../../tests/renderApp';
import { placeSearched } from '../../store/slices/mapSlice';

function renderAlerts(response, options = {}) {
  return renderApp({ url: 'nearhaven://alerts', routes: { 'GET /alerts': response }, ...options });
}

function pressRefresh() {
  return fireEvent.press(screen.getByRole('button', { name: 'Check for alerts now' }));
}

// For every test: switching back to real timers within this file stalls the next render.
beforeEach(() => jest.useFakeTimers());

test('a card shows the event, severity, headline, area and times with their zone', async () => {
  await renderAlerts(createAlertList([createAlert()]));

  const card = await screen.findByRole('button', { name: /^Tornado Warning,/ });

  for (const text of [/Extreme/, /issued for Test County/, /[AP]M – .*[AP]M [A-Z]{3}/]) {
    expect(card).toHaveTextContent(text);
  }
});

test('a failed request keeps the cached alerts and offers a retry', async () => {
  const { server } = await renderAlerts(createAlertList([createAlert()]));
  await screen.findByText('Tornado Warning');
  server.routes['GET /alerts'] = createProblem(500, 'internal_error');

  await pressRefresh();

  expect(await screen.findByText("Can't check alerts")).toBeOnTheScreen();
  expect(screen.getByText('Tornado Warning')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('an empty but stale response shows the last success instead of "no alerts"', async () => {
  await renderAlerts(createAlertList([], { stale: true, checkedAt: getTimestampInMinutes(-10) }));

  expect(await screen.findByText(/^Last successful check/)).toBeOnTheScreen();
  expect(screen.queryByText('No active alerts')).toBeNull();
});

test('going offline withdraws "no alerts"', async () => {
  const { services } = await renderAlerts(createAlertList([]));
  await screen.findByText('No active alerts');

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByText("Can't check alerts")).toBeOnTheScreen();
});

test('the list is fetched again after 5 minutes', async () => {
  const { server } = await renderAlerts(createAlertList([]));
  await screen.findByText('No active alerts');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  server.routes['GET /alerts'] = createAlertList([createAlert()]);

  await act(() => jest.advanceTimersByTimeAsync(4 * 60_000));

  expect(await screen.findByText('Tornado Warning')).toBeOnTheScreen();
});

test('a failed check is retried after 30 seconds', async () => {
  const { server } = await renderAlerts(undefined);
  await screen.findByText("Can't check alerts");
  server.routes['GET /alerts'] = createAlertList([]);

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await screen.findByText('No active alerts')).toBeOnTheScreen();
});

test('without a position, the last searched place is checked', async () => {
  await renderAlerts(createAlertList([createAlert()]), {
    services: { location: createFakeLocation({ permission: 'denied' }) },
    actions: [placeSearched({ label: 'Houston, TX', lat: 29.76, lon: -95.37 })],
  });

  expect(await screen.findByRole('radio', { name: 'Houston, TX · 1' })).toBeChecked();
});

test('a screen reader hears of each new event once', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const listAnnouncements = () =>
    announce.mock.calls.flat().filter(text => /^New alert/.test(text));
  const { server } = await renderAlerts(createAlertList([createAlert()]));
  await screen.findByText('Tornado Warning');
  const update = createAlert({ id: 'update' });
  server.routes['GET /alerts'] = createAlertList([update, createFrostAdvisory()]);

  await pressRefresh();

  await waitFor(() =>
    expect(listAnnouncements()).toEqual([
      'New alert: Tornado Warning. Take cover now.',
      'New alert: Frost Advisory. Prepare for the cold.',
    ]),
  );
});
