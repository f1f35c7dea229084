import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetArrivalsQuery, type Shelter } from '../../api/generated/api';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { Card, ListRow, Notice, Section, Skeleton, Text } from '../common';
import { ARRIVAL_APPEARANCE } from './appearance';
import { ArrivalButtons } from './ArrivalButtons';

/** Expiry causes no socket event, so an open detail screen refreshes the counts itself. */
const POLLING_INTERVAL_MS = 5 * 60_000;

/** What people found at the shelter in the last 6 hours, and the buttons to add to it. */
export function ArrivalReports({ shelter }: { shelter: Shelter }): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  const { formatAge } = useFormatters();
  const now = useNow();
  const isOnline = useIsOnline();
  const isHidden = shelter.status === 'hidden';
  const { currentData, isError, refetch } = useGetArrivalsQuery(
    { id: shelter.id },
    { skip: isHidden, refetchOnMountOrArgChange: true, pollingInterval: POLLING_INTERVAL_MS },
  );
  if (isHidden) {
    return null;
  }

  function renderCounts(): ReactNode {
    if (currentData === undefined && !isOnline) {
      return (
        <Text variant="secondary" color="textSecondary">
          {t('arrivals.offline')}
        </Text>
      );
    }
    if (currentData === undefined && isError) {
      const action = { label: t('common:actions.retry'), onPress: refetch };
      return <Notice tone="warning" message={t('arrivals.failed')} action={action} />;
    }
    if (currentData === undefined) {
      return <Skeleton width="70%" />;
    }
    return (
      <View style={currentData.items.length > 0 && styles.rows}>
        {currentData.items.map(({ outcome, count, lastReportedAt }) => (
          <ListRow
            key={outcome}
            {...ARRIVAL_APPEARANCE[outcome]}
            title={t(`arrivals.outcomes.${outcome}`)}
            subtitle={t('arrivals.summary', { count, age: formatAge(lastReportedAt, now) })}
          />
        ))}
        <Text variant="secondary" color="textSecondary">
          {t(currentData.items.length === 0 ? 'arrivals.empty' : 'arrivals.caption')}
        </Text>
      </View>
    );
  }

  return (
    <Section title={t('arrivals.title')}>
      <Card>
        {renderCounts()}
        {isOnline && (
          <ArrivalButtons
            shelter={shelter}
            ownOutcome={currentData?.items.find(item => item.includesCaller)?.outcome}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ rows: { marginTop: -spacing.md } });
