import { getCompassDirection } from './compass';

test.each([
  [{ lat: 31, lon: -90 }, 'north'],
  [{ lat: 30.1, lon: -89.9 }, 'northeast'],
  [{ lat: 29, lon: -90 }, 'south'],
  [{ lat: 30, lon: -90.1 }, 'west'],
  [{ lat: 31, lon: -90.01 }, 'north'],
])('%j lies %s of 30, -90', (destination, expected) => {
  expect(getCompassDirection({ lat: 30, lon: -90 }, destination)).toBe(expected);
});

test('the direction takes the short way across the antimeridian', () => {
  expect(getCompassDirection({ lat: 52, lon: 179.9 }, { lat: 52, lon: -179.9 })).toBe('east');
});
