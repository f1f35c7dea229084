import { formatDistance } from './units';

test.each([
  [84, 'km', '80 m'],
  [1240, 'km', '1.2 km'],
  [9960, 'km', '10 km'],
  [84, 'mi', '280 ft'],
  [1609, 'mi', '1.0 mi'],
  [100_000, 'mi', '62 mi'],
])('formats %d m in %s as %s', (meters, unit, expected) => {
  expect(formatDistance(meters, unit)).toBe(expected);
});
