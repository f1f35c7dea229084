import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shelter } from '../../api/generated/api';
import { Notice, Text } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';

/** The disclaimer, and where and when the information came from. */
export function ShelterProvenance({ shelter }: { shelter: Shelter }): ReactNode {
  const { t } = useTranslation('shelters');
  const { formatDate } = useFormatters();
  const { source, operatingStatusSource } = shelter;
  const lines = [
    t('detail.lastUpdated', { date: formatDate(shelter.updatedAt) }),
    source === null ? t('detail.communitySource') : t('detail.source', { source }),
    operatingStatusSource && t(`detail.statusSource.${operatingStatusSource}`),
  ];

  return (
    <>
      <Notice message={t('detail.disclaimer')} />
      <Text variant="caption" color="textSecondary">
        {lines.filter(Boolean).join('\n')}
      </Text>
    </>
  );
}
