import { getDistanceMeters } from './coordinates';

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceMeters({ lat: 10, lon: 20 }, { lat: 11, lon: 20 })).toBeCloseTo(111_195, 0);
});

test('takes the short way across the antimeridian', () => {
  expect(getDistanceMeters({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
    111_195,
    0,
  );
});
