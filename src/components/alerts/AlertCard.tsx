import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Alert } from '../../api/generated/api';
import { getAlertTopic } from '../../domain/alertAdvice';
import { useAlertText } from '../../hooks/useAlertText';
import { spacing } from '../../theme';
import { ALERT_TONES, TOPIC_ICONS } from '../../theme/alerts';
import { Card, Icon, IconTile, Pill, Text } from '../common';

/** At the default text size. With less room for the title, the severity moves below it. */
const MIN_TITLE_WIDTH = 112;

interface AlertCardProps {
  alert: Alert;
  now: number;
}

export function AlertCard({ alert, now }: AlertCardProps): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const text = useAlertText();
  const { fontScale } = useWindowDimensions();
  const tone = ALERT_TONES[alert.urgency];
  const eventName = text.getEventName(alert);
  const severity = t(`severity.${alert.severity}`);
  const { summary } = text.getAdvice(alert);
  const timeRange = text.formatTimeRange(alert.effective, alert.expires, now);
  const timeLeft = text.formatTimeLeft(alert.expires, now);
  const time = timeLeft ? `${timeRange} · ${timeLeft}` : timeRange;
  const headline =
    alert.headline === alert.event ? null : t('englishHeadline', { headline: alert.headline });
  const spokenParts = [eventName, alert.areaDesc, severity, summary, headline, time];

  return (
    <Card
      edgeTone={tone}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    >
      <View style={styles.header}>
        <IconTile icon={TOPIC_ICONS[getAlertTopic(alert)]} tone={tone} />
        <View style={styles.titleRow}>
          <View style={{ flexGrow: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}>
            <Text variant="button">{eventName}</Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={2}>
              {alert.areaDesc}
            </Text>
          </View>
          <Pill label={severity} tone={tone} />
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
        <Text variant="secondary" color="textSecondary" style={styles.timeText}>
          {time}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  titleRow: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  timeText: { flex: 1 },
  message: { gap: spacing.xs },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
