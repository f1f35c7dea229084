import type {
  ArrivalOutcome,
  ModerationAction,
  QueueCategory,
  SettableOperatingStatus,
} from '../../api/generated/api';
import type { Tone } from '../../theme';
import type { IconName } from '../../theme/icons';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const QUEUE_APPEARANCE: Record<QueueCategory, Appearance> = {
  disputed: { icon: 'alert-decagram', tone: 'danger' },
  auto_hidden: { icon: 'eye-off', tone: 'danger' },
  reported: { icon: 'flag', tone: 'warning' },
  pending: { icon: 'clock-outline', tone: 'info' },
  hidden: { icon: 'eye-off', tone: 'neutral' },
};

export const STATUS_APPEARANCE: Record<SettableOperatingStatus, Appearance> = {
  open: { icon: 'door-open', tone: 'success' },
  full: { icon: 'account-group', tone: 'warning' },
  closed: { icon: 'door-closed-lock', tone: 'neutral' },
  standby: { icon: 'timer-sand', tone: 'info' },
};

export const ARRIVAL_APPEARANCE: Record<ArrivalOutcome, Appearance> = {
  got_in: { icon: 'check', tone: 'success' },
  full: { icon: 'account-group', tone: 'warning' },
  locked: { icon: 'lock', tone: 'warning' },
  not_accessible: { icon: 'wheelchair-accessibility', tone: 'warning' },
};

export const ACTION_APPEARANCE: Record<ModerationAction, Appearance> = {
  approve: { icon: 'shield-check', tone: 'success' },
  hide: { icon: 'eye-off', tone: 'neutral' },
  dismiss: { icon: 'flag-off', tone: 'info' },
  restore: { icon: 'restore', tone: 'success' },
  correct: { icon: 'pencil', tone: 'info' },
  merge: { icon: 'call-merge', tone: 'info' },
  remove_media: { icon: 'image-remove', tone: 'warning' },
  remove_comment: { icon: 'comment-remove', tone: 'warning' },
  suspend: { icon: 'account-cancel', tone: 'warning' },
  reinstate: { icon: 'account-check', tone: 'success' },
  set_operating_status: { icon: 'door-open', tone: 'info' },
  close: { icon: 'door-closed-lock', tone: 'neutral' },
  auto_hide: { icon: 'eye-off', tone: 'danger' },
  dispute: { icon: 'alert-decagram', tone: 'danger' },
};
