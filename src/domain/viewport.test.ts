import fc from 'fast-check';

import { getMarkerBounds, wrapLongitude } from './viewport';

const createDouble = (min, max) => fc.double({ min, max, noNaN: true });

const regionArbitrary = fc.record({
  lat: createDouble(-85, 85),
  lon: createDouble(-180, 180),
  latDelta: createDouble(0.0005, 170),
  lonDelta: createDouble(0.0005, 360),
});

function containsLongitude({ west, east }, lon) {
  return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
}

test('marker bounds contain every longitude of the region, also across the antimeridian', () => {
  const property = fc.property(regionArbitrary, createDouble(-0.5, 0.5), (region, offset) => {
    const lon = wrapLongitude(region.lon + offset * region.lonDelta);

    expect(containsLongitude(getMarkerBounds(region), lon)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('marker bounds are valid coordinates', () => {
  const property = fc.property(regionArbitrary, region => {
    const { south, west, north, east } = getMarkerBounds(region);

    expect(south >= -90 && south < north && north <= 90).toBe(true);
    expect(Math.max(Math.abs(west), Math.abs(east))).toBeLessThanOrEqual(180);
  });
  fc.assert(property, { seed: 2, numRuns: 1000 });
});
