import type { OperatingStatus, ShelterStatus } from '../../domain/shelter';
import { pinColors, type Tone } from '../../theme';
import type { IconName } from '../common';

export interface ShelterState {
  status: ShelterStatus;
  operatingStatus: OperatingStatus;
  disputed?: boolean;
}

export type ShelterAppearance =
  'open' | 'verified' | 'unverified' | 'disputed' | 'full' | 'closed' | 'hidden';

export const APPEARANCES: Record<
  ShelterAppearance,
  { icon: IconName; pinColor: string; tone: Tone }
> = {
  open: { icon: 'check-bold', pinColor: pinColors.open, tone: 'success' },
  verified: { icon: 'shield-home', pinColor: pinColors.verified, tone: 'info' },
  unverified: { icon: 'help', pinColor: pinColors.unverified, tone: 'warning' },
  disputed: { icon: 'exclamation-thick', pinColor: pinColors.unverified, tone: 'warning' },
  full: { icon: 'account-multiple-remove', pinColor: pinColors.unavailable, tone: 'neutral' },
  closed: { icon: 'door-closed-lock', pinColor: pinColors.unavailable, tone: 'neutral' },
  hidden: { icon: 'eye-off', pinColor: pinColors.unavailable, tone: 'neutral' },
};

/** A reason not to go takes precedence over a reason to doubt, and that over a reason to trust. */
export function getShelterAppearance({
  status,
  operatingStatus,
  disputed,
}: ShelterState): ShelterAppearance {
  if (status === 'hidden') {
    return 'hidden';
  }
  if (operatingStatus === 'full' || operatingStatus === 'closed') {
    return operatingStatus;
  }
  if (disputed) {
    return 'disputed';
  }
  if (status === 'pending') {
    return 'unverified';
  }
  return operatingStatus === 'open' ? 'open' : 'verified';
}
