/** The needs that a shelter can meet. Each is a key of its accommodation. */
export const ACCOMMODATION_NEEDS = ['accessible', 'pets', 'medical', 'power'] as const;
export const NEEDS = [...ACCOMMODATION_NEEDS, 'noCar'] as const;

export type AccommodationNeed = (typeof ACCOMMODATION_NEEDS)[number];
export type Need = (typeof NEEDS)[number];
