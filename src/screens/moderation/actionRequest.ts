import type { Decision } from '../../api/generated/api';
import { moderationApi } from '../../api/moderationApi';
import type { AppThunk } from '../../store/createAppStore';

/**
 * An action that awaits the moderator's confirmation. `reviewVersion` is fixed when the request is
 * created, so a live update that arrives behind the sheet makes the action conflict.
 */
export type ActionRequest = { subjectName: string } & (
  | { kind: Decision; id: string; reviewVersion: number }
  | { kind: 'merge'; id: string; reviewVersion: number; targetId: string }
  | { kind: 'remove_media' | 'remove_comment' | 'suspend' | 'reinstate'; id: string }
  | { kind: 'close'; shelterIds: string[] }
);

export type ActionKind = ActionRequest['kind'];

const { endpoints } = moderationApi;

const DECISION_ENDPOINTS = {
  approve: endpoints.approveShelter,
  hide: endpoints.hideShelter,
  dismiss: endpoints.dismissReports,
  restore: endpoints.restoreShelter,
};

const CONTENT_ENDPOINTS = {
  remove_media: endpoints.removeMedia,
  remove_comment: endpoints.removeComment,
  suspend: endpoints.suspendUser,
  reinstate: endpoints.reinstateUser,
};

/** Rejects with an `ApiError`. */
export function submitAction(request: ActionRequest, reason: string): AppThunk<Promise<unknown>> {
  return dispatch => {
    switch (request.kind) {
      case 'approve':
      case 'hide':
      case 'dismiss':
      case 'restore': {
        const { kind, id, reviewVersion } = request;
        const decisionInput = { reviewVersion, reason };
        return dispatch(DECISION_ENDPOINTS[kind].initiate({ id, decisionInput })).unwrap();
      }
      case 'merge': {
        const { id, reviewVersion, targetId } = request;
        const mergeInput = { targetId, reviewVersion, reason };
        return dispatch(endpoints.mergeShelter.initiate({ id, mergeInput })).unwrap();
      }
      case 'close': {
        const bulkCloseInput = { shelterIds: request.shelterIds, reason };
        return dispatch(endpoints.closeShelters.initiate({ bulkCloseInput })).unwrap();
      }
      default: {
        const { kind, id } = request;
        return dispatch(CONTENT_ENDPOINTS[kind].initiate({ id, reasonInput: { reason } })).unwrap();
      }
    }
  };
}
