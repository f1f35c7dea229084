import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueueItem } from '../../../api/generated/api';
import { Card, Icon, IconTile, Pill, Text } from '../../../components/common';
import { QUEUE_APPEARANCE } from '../../../components/moderation/appearance';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { CATEGORY_ICONS } from '../../../theme/icons';

interface QueueCardProps {
  item: QueueItem;
  now: number;
  onPress: () => void;
}

export function QueueCard({ item, now, onPress }: QueueCardProps): ReactNode {
  const { t } = useTranslation(['moderation', 'common', 'community']);
  const { formatAge } = useFormatters();
  const appearance = QUEUE_APPEARANCE[item.queueCategory];
  const category = t(`queue.categories.${item.queueCategory}`);
  const age = formatAge(item.queuedAt, now);

  const reasons = item.reportReasons
    .map(reason => t(`community:reports.reasons.${reason}`))
    .join(', ');
  const origin = item.ownerName ? t('queue.addedBy', { name: item.ownerName }) : t('queue.noOwner');
  const summary =
    item.reportCount > 0 ? t('queue.reports', { count: item.reportCount, reasons }) : origin;

  return (
    <Card edgeTone={appearance.tone} onPress={onPress}>
      <View style={styles.header}>
        <Pill {...appearance} label={category} />
        <Text variant="caption" color="textSecondary">
          {age}
        </Text>
      </View>
      <View style={styles.row}>
        <IconTile icon={CATEGORY_ICONS[item.category]} tone="neutral" />
        <View style={styles.text}>
          <Text variant="bodyStrong">{item.name}</Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {item.address ?? t(`common:categories.${item.category}`)}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      <Text variant="secondary">{summary}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
