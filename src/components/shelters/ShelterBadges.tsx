import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OperatingStatusReport } from '../../domain/operatingStatus';
import type { OperatingStatus, ShelterStatus } from '../../domain/shelter';
import { Pill, PillGroup } from '../common';
import { useOperatingStatusLabel } from './useOperatingStatusLabel';

type PillAppearance = Omit<ComponentProps<typeof Pill>, 'label'>;

const STATUS_PILLS: Record<ShelterStatus, PillAppearance> = {
  verified: { tone: 'info', icon: 'shield-check' },
  pending: { tone: 'warning', icon: 'help-circle' },
  hidden: { tone: 'neutral', icon: 'eye-off' },
};

const OPERATING_STATUS_PILLS: Record<OperatingStatus, PillAppearance> = {
  open: { tone: 'success', icon: 'door-open' },
  full: { tone: 'warning', icon: 'account-multiple-remove' },
  closed: { tone: 'danger', icon: 'door-closed-lock' },
  standby: { tone: 'neutral', icon: 'clock-outline' },
  unknown: { tone: 'neutral', icon: 'clock-alert-outline' },
};

export function ShelterStatusPill({ status }: { status: ShelterStatus }): ReactNode {
  const { t } = useTranslation('shelters');
  return <Pill label={t(`status.${status}`)} {...STATUS_PILLS[status]} />;
}

export function OperatingStatusPill({ shelter }: { shelter: OperatingStatusReport }): ReactNode {
  const { status, text } = useOperatingStatusLabel(shelter);
  return <Pill label={text} {...OPERATING_STATUS_PILLS[status]} />;
}

interface ShelterBadgesProps {
  shelter: OperatingStatusReport & { status: ShelterStatus; disputed: boolean };
}

export function ShelterBadges({ shelter }: ShelterBadgesProps): ReactNode {
  const { t } = useTranslation('shelters');
  return (
    <PillGroup>
      <ShelterStatusPill status={shelter.status} />
      <OperatingStatusPill shelter={shelter} />
      {shelter.disputed && <Pill label={t('status.disputed')} tone="warning" icon="alert" />}
    </PillGroup>
  );
}
