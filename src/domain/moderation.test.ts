import fc from 'fast-check';

import { isNearShelter, MAX_OCCUPANCY, parseOccupancy } from './moderation';

describe('parseOccupancy', () => {
  it('reads every count in range, with or without separators', () => {
    const property = fc.property(fc.nat(MAX_OCCUPANCY), occupancy => {
      expect(parseOccupancy(` ${occupancy} `)).toEqual({ isValid: true, occupancy });
      expect(parseOccupancy(occupancy.toLocaleString('en-US'))).toEqual({
        isValid: true,
        occupancy,
      });
    });
    fc.assert(property, { seed: 1 });
  });

  it('reads blank text as unknown, not as zero', () => {
    expect(parseOccupancy('  ')).toEqual({ isValid: true, occupancy: null });
  });

  it.each(['-1', '1.5', '1,5', '1e3', 'many', '1000001'])('rejects %s', text => {
    expect(parseOccupancy(text)).toEqual({ isValid: false });
  });
});

describe('isNearShelter', () => {
  const shelter = { lat: 0, lon: 0 };

  it('holds up to 500 m', () => {
    expect(isNearShelter({ lat: 0.0044, lon: 0 }, shelter)).toBe(true);
    expect(isNearShelter({ lat: 0.0046, lon: 0 }, shelter)).toBe(false);
  });

  it('is false without a position', () => {
    expect(isNearShelter(null, shelter)).toBe(false);
  });
});
