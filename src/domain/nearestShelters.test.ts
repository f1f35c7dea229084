import { DEVICE_POSITION } from '../../tests/fakes/core';
import { createShelter } from '../../tests/fixtures/shelters';
import { findNearest } from './nearestShelters';

function findNearestDistancesKm(distancesKm) {
  const shelters = distancesKm.map(distanceKm => createShelter({ distanceKm }));
  return findNearest(shelters, DEVICE_POSITION).map(entry =>
    Math.round(entry.distanceMeters / 1000),
  );
}

test('lists shelters within 50 km in ascending order', () => {
  expect(findNearestDistancesKm([49, 51, 3])).toEqual([3, 49]);
});

test('widens to 200 km when none is within 50 km', () => {
  expect(findNearestDistancesKm([201, 199, 51])).toEqual([51, 199]);
});

test('lists at most 20 shelters', () => {
  expect(findNearestDistancesKm(Array.from({ length: 30 }, (_, index) => index))).toHaveLength(20);
});
