import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '../../api/generated/api';
import { getAlertTopic } from '../../domain/alertAdvice';
import { useAlertText } from '../../hooks/useAlertText';
import { spacing } from '../../theme';
import { ALERT_TONES, TOPIC_ICONS } from '../../theme/alerts';
import { Card, Icon, IconTile, Pill, Text } from '../common';

interface AlertCardProps {
  alert: Alert;
  now: number;
}

export function AlertCard({ alert, now }: AlertCardProps): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const text = useAlertText();
  const tone = ALERT_TONES[alert.urgency];
  const eventName = text.getEventName(alert);
  const severity = t(`severity.${alert.severity}`);
  const { summary } = text.getAdvice(alert);
  const timeRange = text.formatTimeRange(alert.effective, alert.expires, now);
  const timeLeft = text.formatTimeLeft(alert.expires, now);
  const time = timeLeft ? `${timeRange} · ${timeLeft}` : timeRange;
  const headline =
    alert.headline === alert.event ? null : t('englishHeadline', { headline: alert.headline });
  const spokenParts = [eventName, severity, alert.areaDesc, summary, headline, time];

  return (
    <Card
      edgeTone={tone}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    >
      <View style={styles.header}>
        <IconTile icon={TOPIC_ICONS[getAlertTopic(alert)]} tone={tone} />
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <Text variant="button" style={styles.eventName}>
              {eventName}
            </Text>
            <Pill label={severity} tone={tone} />
          </View>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {alert.areaDesc}
          </Text>
        </View>
      </View>
      <View style={styles.message}>
        <Text variant="bodyStrong">{summary}</Text>
        {headline !== null && (
          <Text variant="secondary" color="textSecondary" numberOfLines={3}>
            {headline}
          </Text>
        )}
      </View>
      <View style={styles.time}>
        <Icon name="clock-outline" size={16} color="textSecondary" />
        <Text variant="secondary" color="textSecondary" style={styles.titles}>
          {time}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  eventName: { flexShrink: 1 },
  message: { gap: spacing.xs },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
