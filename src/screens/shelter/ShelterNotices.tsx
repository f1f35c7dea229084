import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shelter } from '../../api/generated/api';
import { Notice } from '../../components/common';
import { getOperatingStatus } from '../../domain/operatingStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

/** What a person should know before travelling to the shelter. */
export function ShelterNotices({ shelter }: { shelter: Shelter }): ReactNode {
  const { t } = useTranslation('shelters');
  const { formatAge } = useFormatters();
  const now = useNow();
  const operatingStatus = getOperatingStatus(shelter, now);
  const confirmedAt = shelter.operatingStatusConfirmedAt;
  const hasLapsed = operatingStatus === 'unknown' && shelter.reportedOperatingStatus !== 'unknown';

  return (
    <>
      {shelter.status === 'hidden' && (
        <Notice icon="eye-off" message={t('detail.notices.hidden')} />
      )}
      {shelter.disputed && <Notice tone="warning" message={t('detail.notices.disputed')} />}
      {hasLapsed && confirmedAt && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={t('detail.notices.lapsed', { age: formatAge(confirmedAt, now) })}
        />
      )}
      {operatingStatus === 'standby' && (
        <Notice tone="info" icon="clock-outline" message={t('detail.notices.standby')} />
      )}
      {shelter.floodProne === true && (
        <Notice tone="warning" icon="home-flood" message={t('detail.notices.floodProne')} />
      )}
    </>
  );
}
