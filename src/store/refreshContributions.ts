import { generatedApi } from '../api/generated/api';
import type { AppThunk } from './createAppStore';
import { sheltersChanged } from './realtimeActions';

/** Refetches everything that a contribution can appear in. */
export function refreshContributions(): AppThunk {
  return dispatch => {
    dispatch(generatedApi.util.invalidateTags(['contributions', 'feed', 'media', 'ratings']));
    dispatch(sheltersChanged());
  };
}
