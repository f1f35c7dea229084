import type { Decision, ReviewItem } from '../../../api/generated/api';
import type { ActionRequest } from '../actionRequest';

export interface ReviewSectionProps {
  item: ReviewItem;
  /** Opens the sheet that confirms an action. */
  onRequest: (request: ActionRequest) => void;
}

export function createDecisionRequest(item: ReviewItem, kind: Decision): ActionRequest {
  const { id, name } = item.shelter;
  return { kind, id, subjectName: name, reviewVersion: item.reviewVersion };
}

/** Returns the allowed decision that keeps the shelter on the map or puts it back, if any. */
export function getPrimaryDecision({ allowedDecisions }: ReviewItem): Decision | undefined {
  const preferenceOrder: Decision[] = ['restore', 'dismiss', 'approve'];
  return preferenceOrder.find(decision => allowedDecisions.includes(decision));
}
