import { createShelter, getTimestampHoursAgo } from '../../tests/fixtures/shelters';
import { EMPTY_FILTER, matchesFilter, rankTags } from './shelterFilter';

function isMatch(fields, filter) {
  return matchesFilter(createShelter(fields), { ...EMPTY_FILTER, ...filter }, Date.now());
}

test.each([
  [true, false, true],
  [null, false, false],
  [null, true, true],
  [false, false, false],
  [false, true, false],
])(
  'wheelchair access %s with includeUnknown %s matches: %s',
  (accessible, includeUnknown, expected) => {
    expect(
      isMatch({ accommodation: { accessible } }, { accommodation: ['accessible'], includeUnknown }),
    ).toBe(expected);
  },
);

test.each([
  [['flood', 'storm'], false, true],
  [['flood'], true, false],
  [[], false, false],
  [[], true, true],
])(
  'hazards %j with includeUnknown %s match flood and storm: %s',
  (hazards, includeUnknown, expected) => {
    expect(isMatch({ hazards }, { hazards: ['flood', 'storm'], includeUnknown })).toBe(expected);
  },
);

test('every tag is required', () => {
  expect(isMatch({ tags: ['wifi'] }, { tags: ['wifi', 'parking'] })).toBe(false);
});

test('verified only excludes a pending shelter', () => {
  expect(isMatch({ status: 'pending' }, { verifiedOnly: true })).toBe(false);
});

test('open now excludes a lapsed confirmation', () => {
  const fields = { operatingStatus: 'open', operatingStatusConfirmedAt: getTimestampHoursAgo(30) };

  expect(isMatch(fields, { openNow: true })).toBe(false);
});

test('ranks tags by frequency', () => {
  expect(rankTags([{ tags: ['wifi', 'parking'] }, { tags: ['parking'] }])).toEqual([
    'parking',
    'wifi',
  ]);
});
