import { generatedApi } from '../api/generated/api';
import type { ShelterFields } from '../domain/shelterForm';
import type { AppThunk } from './createAppStore';
import { draftSubmitted, selectDraft } from './slices/contributionsSlice';
import { selectCurrentUser } from './slices/sessionSlice';

/** Creates the shelter, queues the draft's media and returns the shelter's id. A failure keeps the draft. */
export function submitDraft(
  fields: ShelterFields,
  duplicateConfirmed: boolean,
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState());
    const user = selectCurrentUser(getState());
    if (draft === null || user === null) {
      throw new Error('submitDraft requires a draft and a signed-in user');
    }
    const newShelter = { ...fields, idempotencyKey: draft.id, duplicateConfirmed };
    const { id } = await dispatch(
      generatedApi.endpoints.createShelter.initiate({ newShelter }),
    ).unwrap();
    dispatch(draftSubmitted({ shelterId: id, ownerId: user.id }));
    return id;
  };
}
