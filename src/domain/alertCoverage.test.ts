import { isInsideAlertCoverage } from './alertCoverage';

// Model-labelled points near borders, on remote islands and on both sides of the antimeridian.
describe('isInsideAlertCoverage', () => {
  it.each([
    ['El Paso downtown', 31.7587, -106.4869],
    ['Detroit downtown', 42.3314, -83.0458],
    ['San Ysidro', 32.552, -117.043],
    ['Nogales AZ', 31.3404, -110.9343],
    ['Brownsville', 25.9017, -97.4975],
    ['Niagara Falls NY', 43.0945, -79.0567],
    ['Point Roberts', 48.9854, -123.078],
    ['Key West', 24.5551, -81.78],
    ['Adak', 51.88, -176.6581],
    ['Attu Island', 52.9, 172.9],
    ['Little Diomede', 65.756, -168.93],
    ['Waikiki', 21.2793, -157.8292],
    ['Washington DC', 38.8977, -77.0365],
    ['San Juan', 18.4655, -66.1057],
    ['Cruz Bay', 18.3313, -64.7937],
    ['Hagatna', 13.4757, 144.7489],
    ['Saipan', 15.185, 145.7467],
    ['Pago Pago', -14.2756, -170.702],
  ])('includes %s', (_name, lat, lon) => {
    expect(isInsideAlertCoverage({ lat, lon })).toBe(true);
  });

  it.each([
    ['Ciudad Juarez cathedral', 31.7386, -106.487],
    ['Windsor downtown', 42.317, -83.039],
    ['Tijuana', 32.533, -117.037],
    ['Nogales Sonora', 31.325, -110.945],
    ['Matamoros', 25.8797, -97.5042],
    ['Niagara Falls ON', 43.0896, -79.0849],
    ['Victoria BC', 48.4284, -123.3656],
    ['Bimini', 25.728, -79.297],
    ['Big Diomede', 65.78, -169.06],
    ['Road Town', 18.4286, -64.6185],
    ['Apia', -13.8333, -171.7667],
  ])('excludes %s', (_name, lat, lon) => {
    expect(isInsideAlertCoverage({ lat, lon })).toBe(false);
  });
});
