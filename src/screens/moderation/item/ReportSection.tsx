import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Pill, Section, Text } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';
import { AccountRow } from './AccountRow';
import type { ReviewSectionProps } from './reviewSection';

export function ReportSection({ item, onRequest }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation(['moderation', 'community']);
  const { formatAge } = useFormatters();
  const now = useNow();
  if (item.reports.length === 0) {
    return null;
  }

  return (
    <Section title={t('item.reports', { count: item.reports.length })}>
      {item.reports.map(report => (
        <Card key={report.id}>
          <View style={styles.header}>
            <Pill
              icon="flag"
              tone="warning"
              label={t(`community:reports.reasons.${report.reason}`)}
            />
            <Text variant="caption" color="textSecondary">
              {formatAge(report.createdAt, now)}
            </Text>
          </View>
          {report.note !== null && <Text selectable>{report.note}</Text>}
          <AccountRow account={report.reporter} onRequest={onRequest} />
        </Card>
      ))}
    </Section>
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
});
