import type { Coordinates } from './coordinates';

export const MAX_SAVED_PLACE_COUNT = 5;
export const MAX_PLACE_LABEL_LENGTH = 30;

export interface PlaceLocation extends Coordinates {
  /** The search result that located the place, or null if it was pinned. */
  description: string | null;
}

export interface SavedPlace extends PlaceLocation {
  id: string;
  /** The user's name for the place. It never leaves the device. */
  label: string;
}
