import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shelter } from '../../api/generated/api';
import { Card, ProgressBar, Text } from '../../components/common';
import { getOperatingStatus } from '../../domain/operatingStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';

function CapacityLine({ title, value }: { title: string; value: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="secondary" color="textSecondary">
        {value}
      </Text>
    </View>
  );
}

/** Shows the occupancy only while the status that it was reported with is current. */
export function CapacityCard({ shelter }: { shelter: Shelter }): ReactNode {
  const { t } = useTranslation('shelters');
  const { formatNumber } = useFormatters();
  const status = getOperatingStatus(shelter, useNow());
  const { capacity, occupancy } = shelter;

  if (capacity === null || occupancy === null || (status !== 'open' && status !== 'full')) {
    const value =
      capacity === null
        ? t('detail.capacity.unknown')
        : t('detail.capacity.people', { count: capacity, formattedCount: formatNumber(capacity) });
    return (
      <Card>
        <CapacityLine title={t('detail.capacity.title')} value={value} />
      </Card>
    );
  }

  const value = t('detail.capacity.occupancy', {
    occupancy: formatNumber(occupancy),
    capacity: formatNumber(capacity),
  });
  return (
    <Card>
      <CapacityLine title={t(`detail.capacity.${status}`)} value={value} />
      <ProgressBar
        progress={occupancy / capacity}
        label={value}
        color={status === 'open' ? 'success' : 'warning'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
