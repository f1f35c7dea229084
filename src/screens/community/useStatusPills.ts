import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportState } from '../../api/generated/api';
import type { Pill } from '../../components/common';
import type { ShelterStatus } from '../../domain/shelter';

type PillProps = ComponentProps<typeof Pill>;

interface StatusPills {
  shelter: Record<ShelterStatus, PillProps>;
  /** Media and ratings are visible whenever their shelter is, so the key is the shelter's status. */
  attachment: Record<ShelterStatus, PillProps>;
  report: Record<ReportState, PillProps>;
}

export function useStatusPills(): StatusPills {
  const { t } = useTranslation('community', { keyPrefix: 'contributions.statuses' });
  const published: PillProps = { label: t('published'), tone: 'success', icon: 'eye' };
  return {
    shelter: {
      pending: { label: t('pending'), tone: 'warning', icon: 'clock-outline' },
      verified: { label: t('verified'), tone: 'info', icon: 'shield-check' },
      hidden: { label: t('hidden'), tone: 'neutral', icon: 'eye-off' },
    },
    attachment: {
      pending: published,
      verified: published,
      hidden: { label: t('shelterHidden'), tone: 'neutral', icon: 'eye-off' },
    },
    report: {
      open: { label: t('open'), tone: 'warning', icon: 'clock-outline' },
      resolved: { label: t('resolved'), tone: 'success', icon: 'check' },
      dismissed: { label: t('dismissed'), tone: 'neutral', icon: 'close' },
    },
  };
}
