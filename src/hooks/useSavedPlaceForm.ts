import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { createLabelSchema, type LabelError } from '../domain/labelSchema';
import { MAX_PLACE_LABEL_LENGTH, type PlaceLocation, type SavedPlace } from '../domain/savedPlace';
import { useAppSelector } from '../store/hooks';
import { selectSavedPlaces } from '../store/slices/savedPlacesSlice';

export interface SavedPlaceForm {
  /** The place being edited, as it was when the form opened. */
  original: SavedPlace | undefined;
  label: string;
  location: PlaceLocation | null;
  /** The labels of the other saved places. */
  otherLabels: string[];
  isDirty: boolean;
  /** Both errors appear only after the first `validate`. */
  labelError: LabelError | undefined;
  isLocationMissing: boolean;
  setLabel(label: string): void;
  setLocation(location: PlaceLocation): void;
  /** Returns the place to save, or null if a field is invalid. */
  validate(): SavedPlace | null;
}

export function useSavedPlaceForm(placeId: string | undefined): SavedPlaceForm {
  const places = useAppSelector(selectSavedPlaces);
  const [original] = useState(() => places.find(place => place.id === placeId));
  const [id] = useState(() => placeId ?? createUuid());
  const [label, setLabel] = useState(original?.label ?? '');
  const [location, setLocation] = useState<PlaceLocation | null>(original ?? null);
  const [isValidated, setIsValidated] = useState(false);

  const otherLabels = places.filter(place => place.id !== id).map(place => place.label);
  const parsedLabel = createLabelSchema(MAX_PLACE_LABEL_LENGTH, otherLabels).safeParse(label);
  const labelError = parsedLabel.error?.issues[0]?.message as LabelError | undefined;

  return {
    original,
    label,
    location,
    otherLabels,
    isDirty: label !== (original?.label ?? '') || location !== (original ?? null),
    labelError: isValidated ? labelError : undefined,
    isLocationMissing: isValidated && location === null,
    setLabel,
    setLocation,
    validate() {
      setIsValidated(true);
      return parsedLabel.success && location ? { ...location, id, label: parsedLabel.data } : null;
    },
  };
}
