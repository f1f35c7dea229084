/** Applies to a rating's comment, a report's note and a moderator's reason. */
export const MAX_COMMENT_LENGTH = 500;

export const REPORT_REASONS = [
  'closed',
  'wrong_location',
  'unsafe',
  'duplicate',
  'inappropriate_media',
  'other',
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];
