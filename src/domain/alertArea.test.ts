import { createAlert } from '../../tests/fixtures/alerts';
import { decodeAlertArea, getAreaRegion } from './alertArea';

test('the region is centred on the decoded area', () => {
  const region = getAreaRegion(decodeAlertArea(createAlert().area));

  expect(region.lat).toBeCloseTo(21.305);
  expect(region.lon).toBeCloseTo(-157.86);
});

test('an area across the antimeridian gets a narrow region', () => {
  const outline = [
    { lat: 51, lon: 177 },
    { lat: 52, lon: -179 },
  ];
  const region = getAreaRegion([{ outline }]);

  expect(region.lon).toBeCloseTo(179);
  expect(region.lonDelta).toBeLessThan(6);
});

test('an unknown area has no region', () => {
  expect(getAreaRegion(decodeAlertArea([]))).toBeNull();
});
