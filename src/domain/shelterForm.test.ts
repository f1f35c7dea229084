import fc from 'fast-check';

import {
  createShelterFormValues,
  EMPTY_SHELTER_FORM,
  getChangedFields,
  parseTags,
  shelterFormSchema,
} from './shelterForm';

const VALID_FORM = {
  ...EMPTY_SHELTER_FORM,
  location: { lat: 30.37, lon: -88.74 },
  name: 'Test hall',
  category: 'school',
};

const parseForm = overrides => shelterFormSchema.safeParse({ ...VALID_FORM, ...overrides });
const getErrors = overrides => parseForm(overrides).error?.issues.map(issue => issue.message);

test('an empty form lacks a location, a name and a category', () => {
  expect(getErrors(EMPTY_SHELTER_FORM)).toEqual([
    'locationRequired',
    'nameLength',
    'categoryRequired',
  ]);
});

test('blank optional fields become null', () => {
  expect(parseForm({ address: ' ', phone: '', capacity: '' }).data).toMatchObject({
    address: null,
    phone: null,
    capacity: null,
  });
});

test.each([
  [{ name: ' ab ' }, 'nameLength'],
  [{ name: 'a'.repeat(81) }, 'nameLength'],
  [{ description: 'a'.repeat(2001) }, 'descriptionLength'],
  [{ tags: 'a,b,c,d,e,f,g,h,i' }, 'tagCount'],
  [{ tags: 'a'.repeat(31) }, 'tagLength'],
  [{ phone: 'call me' }, 'phoneFormat'],
  [{ capacity: '0' }, 'capacityRange'],
  [{ capacity: '12.5' }, 'capacityRange'],
  [{ capacity: '-3' }, 'capacityRange'],
  [{ capacity: '1000001' }, 'capacityRange'],
])('rejects case %# with its error', (overrides, expectedError) => {
  expect(getErrors(overrides)).toEqual([expectedError]);
});

test('a character outside the basic plane counts once', () => {
  expect(parseForm({ name: '𠮷'.repeat(80) }).success).toBe(true);
});

test.each(['1200', '1,200', '1.200', ' 1 200 '])('reads the capacity "%s" as 1200', capacity => {
  expect(parseForm({ capacity }).data.capacity).toBe(1200);
});

test('tags are trimmed, lower-cased and distinct', () => {
  expect(parseTags(' WiFi,, hot   meals ,wifi,')).toEqual(['wifi', 'hot meals']);
});

test('opening a shelter in the form and saving it changes no field', () => {
  const formArbitrary = fc.record({
    description: fc.string({ unit: 'grapheme' }),
    address: fc.string(),
    tags: fc.array(fc.string({ maxLength: 10 }), { maxLength: 3 }).map(tags => tags.join(',')),
    capacity: fc.integer({ min: 1, max: 1_000_000 }).map(String),
  });
  fc.assert(
    fc.property(formArbitrary, overrides => {
      const original = parseForm(overrides).data;
      const saved = shelterFormSchema.parse(createShelterFormValues(original));
      expect(getChangedFields(saved, original)).toEqual({});
    }),
    { seed: 1 },
  );
});

test('an edit holds only the changed fields, including a cleared one', () => {
  const original = parseForm({ capacity: '40' }).data;

  expect(getChangedFields(parseForm({ hazards: ['flood'] }).data, original)).toEqual({
    hazards: ['flood'],
    capacity: null,
  });
});
