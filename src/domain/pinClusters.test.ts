import { getDistanceMeters } from './coordinates';
import { createPinClusterer, MAX_MARKER_COUNT } from './pinClusters';

const BOUNDS = { south: 0, west: 0, north: 2, east: 2 };

const GRID_PINS = Array.from({ length: 5000 }, (_, index) => ({
  lat: 0.5 + Math.floor(index / 100) / 100,
  lon: 0.5 + (index % 100) / 100,
}));

test.each([3, 8, 10, 14, 20])(
  '5,000 shelters give at most 150 markers at zoom %d, and none is lost',
  zoom => {
    const { pins, clusters } = createPinClusterer({ pins: GRID_PINS, clusters: [] })(BOUNDS, zoom);

    expect(pins.length + clusters.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
    expect(clusters.reduce((total, cluster) => total + cluster.count, pins.length)).toBe(5000);
  },
);

test('distant pins stay separate', () => {
  const pins = [
    { lat: 0.5, lon: 0.5 },
    { lat: 1.5, lon: 1.5 },
  ];

  expect(createPinClusterer({ pins, clusters: [] })(BOUNDS, 10)).toEqual({ pins, clusters: [] });
});

test("a pin that overlaps the server's cluster adds to its count", () => {
  const source = { pins: [{ lat: 1, lon: 1 }], clusters: [{ lat: 1, lon: 1.001, count: 40 }] };

  expect(createPinClusterer(source)(BOUNDS, 8)).toMatchObject({
    pins: [],
    clusters: [{ count: 41 }],
  });
});

test('pins at one position separate at the highest zoom', () => {
  const source = {
    pins: [
      { lat: 1, lon: 1 },
      { lat: 1, lon: 1 },
    ],
    clusters: [],
  };

  const [first, second] = createPinClusterer(source)(BOUNDS, 18).pins;

  expect(getDistanceMeters(first, second)).toBeCloseTo(24.5, 0);
});
