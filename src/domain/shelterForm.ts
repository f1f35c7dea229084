import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { HAZARDS } from './hazards';
import { ACCOMMODATION_KEYS, SHELTER_CATEGORIES } from './shelter';
import { collapseWhitespace, countCharacters } from './text';

export const SHELTER_LIMITS = {
  minNameLength: 3,
  maxNameLength: 80,
  maxDescriptionLength: 2000,
  maxAddressLength: 200,
  maxTagCount: 8,
  maxTagLength: 30,
  maxCapacity: 1_000_000,
};

/** Each is a key of the `community:validation` translations. */
export type ShelterFormError =
  | 'locationRequired'
  | 'nameLength'
  | 'categoryRequired'
  | 'descriptionLength'
  | 'addressLength'
  | 'phoneFormat'
  | 'tagCount'
  | 'tagLength'
  | 'capacityRange';

const PHONE_PATTERN = /^\+?[\d ().-]{3,29}$/;
/** Digits, optionally grouped in thousands: "1200", "1,200", "1.200" or "1 200". */
const CAPACITY_PATTERN = /^(\d+|\d{1,3}([,. ]\d{3})+)$/;

const withError = (error: ShelterFormError): { error: string } => ({ error });

/** Splits comma-separated text into distinct lower-case tags. */
export function parseTags(text: string): string[] {
  const tags = text.split(',').map(tag => collapseWhitespace(tag).toLowerCase());
  return [...new Set(tags.filter(tag => tag !== ''))];
}

function parseCapacity(text: string): number | null {
  if (text === '') {
    return null;
  }
  return CAPACITY_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : Number.NaN;
}

function isCapacityValid(text: string): boolean {
  const capacity = parseCapacity(text);
  return capacity === null || (capacity >= 1 && capacity <= SHELTER_LIMITS.maxCapacity);
}

function createTextSchema(
  minLength: number,
  maxLength: number,
  error: ShelterFormError,
): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) >= minLength && countCharacters(text) <= maxLength,
      withError(error),
    );
}

const locationSchema = z.object(
  { lat: z.number(), lon: z.number() },
  withError('locationRequired'),
);
const categorySchema = z.enum(SHELTER_CATEGORIES, withError('categoryRequired'));

/** The shape of the form while it is being filled in, with no rules applied. */
export const shelterFormValuesSchema = z.object({
  location: locationSchema.nullable(),
  name: z.string(),
  category: categorySchema.nullable(),
  tags: z.string(),
  description: z.string(),
  address: z.string(),
  phone: z.string(),
  hazards: z.array(z.enum(HAZARDS)),
  capacity: z.string(),
  accommodation: z.record(z.enum(ACCOMMODATION_KEYS), z.boolean().nullable()),
});

/** Validates the form and converts it to the fields of a request. */
export const shelterFormSchema = shelterFormValuesSchema
  .extend({
    location: locationSchema.nullable().pipe(locationSchema),
    name: createTextSchema(
      SHELTER_LIMITS.minNameLength,
      SHELTER_LIMITS.maxNameLength,
      'nameLength',
    ),
    category: categorySchema.nullable().pipe(categorySchema),
    tags: z
      .string()
      .transform(parseTags)
      .refine(tags => tags.length <= SHELTER_LIMITS.maxTagCount, withError('tagCount'))
      .refine(
        tags => tags.every(tag => countCharacters(tag) <= SHELTER_LIMITS.maxTagLength),
        withError('tagLength'),
      ),
    description: createTextSchema(0, SHELTER_LIMITS.maxDescriptionLength, 'descriptionLength'),
    address: createTextSchema(0, SHELTER_LIMITS.maxAddressLength, 'addressLength'),
    phone: z
      .string()
      .trim()
      .refine(phone => phone === '' || PHONE_PATTERN.test(phone), withError('phoneFormat')),
    capacity: z
      .string()
      .trim()
      .refine(isCapacityValid, withError('capacityRange'))
      .transform(parseCapacity),
  })
  .transform(({ location, address, phone, ...fields }) => ({
    ...fields,
    ...location,
    address: address || null,
    phone: phone || null,
  }));

export type ShelterFormValues = z.input<typeof shelterFormSchema>;
export type ShelterFields = z.output<typeof shelterFormSchema>;

export const EMPTY_SHELTER_FORM: ShelterFormValues = {
  location: null,
  name: '',
  category: null,
  tags: '',
  description: '',
  address: '',
  phone: '',
  hazards: [],
  capacity: '',
  accommodation: {
    accessible: null,
    pets: null,
    power: null,
    medical: null,
    beds: null,
    food: null,
    water: null,
  },
};

export function createShelterFormValues(shelter: ShelterFields): ShelterFormValues {
  return {
    location: { lat: shelter.lat, lon: shelter.lon },
    name: shelter.name,
    category: shelter.category,
    tags: shelter.tags.join(', '),
    description: shelter.description,
    address: shelter.address ?? '',
    phone: shelter.phone ?? '',
    hazards: shelter.hazards,
    capacity: shelter.capacity?.toString() ?? '',
    accommodation: shelter.accommodation,
  };
}

/** Omits unchanged fields, so that an edit does not overwrite someone else's change to them. */
export function getChangedFields(
  fields: ShelterFields,
  original: ShelterFields,
): Partial<ShelterFields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => !shallowEqual(value, original[name as keyof ShelterFields]),
  );
  return Object.fromEntries(changedEntries);
}
