import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertCheck } from '../../domain/alertCheck';
import { useAlertText } from '../../hooks/useAlertText';
import { Card, EmptyState, Notice, SkeletonList, Text } from '../common';
import { AlertCard } from './AlertCard';

interface AlertCheckContentProps {
  check: AlertCheck;
  now: number;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** One location's alerts, or the reason why none are listed. */
export function AlertCheckContent({
  check: { status, alerts, checkedAt },
  now,
  isRefreshing,
  onRefresh,
}: AlertCheckContentProps): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const text = useAlertText();
  const lastSuccess =
    checkedAt && t('unavailable.lastSuccess', { time: text.formatTime(checkedAt, now) });

  if (alerts.length > 0) {
    return (
      <>
        {status === 'unavailable' && (
          <Notice
            tone="warning"
            icon="cloud-alert-outline"
            title={t('unavailable.title')}
            message={[t('unavailable.listMessage'), lastSuccess].filter(Boolean).join('\n')}
          />
        )}
        {alerts.map(alert => (
          <AlertCard key={alert.id} alert={alert} now={now} />
        ))}
      </>
    );
  }

  switch (status) {
    case 'checking':
      return (
        <Card isList>
          <SkeletonList rowCount={3} />
        </Card>
      );
    case 'unavailable':
      return (
        <EmptyState
          icon="cloud-alert-outline"
          tone="warning"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), isLoading: isRefreshing, onPress: onRefresh }}
        >
          {lastSuccess ? (
            <Text variant="secondary" color="textSecondary" align="center">
              {lastSuccess}
            </Text>
          ) : null}
        </EmptyState>
      );
    case 'outsideCoverage':
      return (
        <EmptyState
          icon="earth"
          title={t('outsideCoverage.title')}
          message={t('outsideCoverage.message')}
          action={{
            label: t('outsideCoverage.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
          }}
        />
      );
    case 'current':
      return (
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Tips' }),
          }}
        />
      );
  }
}
