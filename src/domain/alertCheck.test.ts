import fc from 'fast-check';

import { createAlert, createFrostAdvisory } from '../../tests/fixtures/alerts';
import { getInitialLocationId, mergeAlerts, resolveAlertCheck } from './alertCheck';

const NOW = Date.now();
const MINUTE_MS = 60_000;
const LOCATION = { id: 'device', label: null, coordinates: { lat: 30, lon: -90 }, isCovered: true };

function resolveSnapshot(overrides = {}, isReachable = true) {
  const snapshot = {
    coordinates: LOCATION.coordinates,
    alerts: [createAlert()],
    checkedAt: new Date(NOW).toISOString(),
    isStale: false,
    receivedAt: NOW,
    ...overrides,
  };
  return resolveAlertCheck(LOCATION, snapshot, { isReachable, now: NOW });
}

test('a fresh response for the same position is current', () => {
  expect(resolveSnapshot().status).toBe('current');
});

test('an outage keeps the known alerts listed', () => {
  expect(resolveSnapshot({}, false)).toMatchObject({
    status: 'unavailable',
    alerts: [{ id: 'alert-1' }],
  });
});

test('an expired alert is dropped without a request', () => {
  const alerts = [createAlert({ expires: new Date(NOW - 1).toISOString() })];

  expect(resolveSnapshot({ alerts }, false).alerts).toEqual([]);
});

test('alerts from 5 km away stay listed until the new position is checked', () => {
  expect(resolveSnapshot({ coordinates: { lat: 30.045, lon: -90 } })).toMatchObject({
    status: 'checking',
    alerts: [{ id: 'alert-1' }],
  });
});

test('alerts from another city are not listed', () => {
  expect(resolveSnapshot({ coordinates: { lat: 33, lon: -90 } }).alerts).toEqual([]);
});

test('a check is current only if it is reachable, not stale, recent and nearby', () => {
  const conditions = fc.record({
    isReachable: fc.boolean(),
    isStale: fc.boolean(),
    ageMinutes: fc.integer({ min: 0, max: 12 }),
    offsetKm: fc.constantFrom(0, 0.5, 2, 100),
  });

  fc.assert(
    fc.property(conditions, ({ isReachable, isStale, ageMinutes, offsetKm }) => {
      const coordinates = { lat: 30 + offsetKm / 111, lon: -90 };
      const receivedAt = NOW - ageMinutes * MINUTE_MS;
      const { status } = resolveSnapshot({ isStale, receivedAt, coordinates }, isReachable);

      expect(status === 'current').toBe(isReachable && !isStale && ageMinutes <= 6 && offsetKm < 1);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('merging lists each event once, most urgent first', () => {
  const checks = [
    { alerts: [createFrostAdvisory()] },
    { alerts: [createAlert(), createFrostAdvisory({ id: 'other-segment' })] },
  ];

  expect(mergeAlerts(checks).map(alert => alert.event)).toEqual([
    'Tornado Warning',
    'Frost Advisory',
  ]);
});

test('the list opens on a saved place when only that place has an alert', () => {
  const checks = [
    { location: { id: 'device' }, alerts: [] },
    { location: { id: 'school' }, alerts: [createAlert()] },
  ];

  expect(getInitialLocationId(checks)).toBe('school');
});
