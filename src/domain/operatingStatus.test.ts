import { getOperatingStatus } from './operatingStatus';

const NOW = Date.parse('2026-03-04T12:00:00Z');

test.each([
  ['open', 23.9, 'open'],
  ['open', 24, 'unknown'],
  ['full', 23.9, 'full'],
  ['full', 30, 'unknown'],
  ['closed', 500, 'closed'],
  ['standby', 500, 'standby'],
])('%s, confirmed %d hours ago, is %s', (operatingStatus, hours, expected) => {
  const operatingStatusConfirmedAt = new Date(NOW - hours * 3_600_000).toISOString();

  expect(getOperatingStatus({ operatingStatus, operatingStatusConfirmedAt }, NOW)).toBe(expected);
});
