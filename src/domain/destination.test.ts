import { createAlert, createFrostAdvisory } from '../../tests/fixtures/alerts';
import { createShelter, getTimestampHoursAgo } from '../../tests/fixtures/shelters';
import { findDestinationProblem, isDestinationExpired } from './destination';

const NOW = Date.now();
const DESTINATION = { chosenAt: NOW, knownEventIds: ['known-event'] };
const CONFIRMED = { operatingStatusConfirmedAt: getTimestampHoursAgo(1) };

test.each([
  ['it fills', { shelter: createShelter({ operatingStatus: 'full', ...CONFIRMED }) }, 'full'],
  ['it closes', { shelter: createShelter({ operatingStatus: 'closed' }) }, 'closed'],
  ['it is hidden', { shelter: undefined, isNotFound: true }, 'unavailable'],
  ['a new warning covers it', { alerts: [createAlert()] }, 'in_warning_area'],
  ['a known warning covers it', { alerts: [createAlert({ eventId: 'known-event' })] }, null],
  ['an advisory covers it', { alerts: [createFrostAdvisory()] }, null],
])('the problem when %s', (_description, change, expectedProblem) => {
  const report = { shelter: createShelter(), isNotFound: false, alerts: [], ...change };

  expect(findDestinationProblem(DESTINATION, report, NOW)).toBe(expectedProblem);
});

test('a trip expires after 12 hours', () => {
  expect(isDestinationExpired(DESTINATION, NOW + 11 * 3_600_000)).toBe(false);
  expect(isDestinationExpired(DESTINATION, NOW + 12 * 3_600_000)).toBe(true);
});
