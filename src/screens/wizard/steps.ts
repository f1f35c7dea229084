import type { ShelterFormValues } from '../../domain/shelterForm';

export type StepName = 'location' | 'identity' | 'facilities' | 'media' | 'review';

export const ADD_STEPS: StepName[] = ['location', 'identity', 'facilities', 'media', 'review'];

/** The media of an existing shelter is managed on its detail screen. */
export const EDIT_STEPS: StepName[] = ['location', 'identity', 'facilities', 'review'];

/** The fields that must be valid to leave each step. */
export const STEP_FIELDS: Record<StepName, (keyof ShelterFormValues)[]> = {
  location: ['location'],
  identity: ['name', 'category', 'tags', 'description', 'address', 'phone'],
  facilities: ['hazards', 'capacity', 'accommodation'],
  media: [],
  review: [],
};
