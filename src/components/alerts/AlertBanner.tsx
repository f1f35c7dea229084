import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAlertTopic } from '../../domain/alertAdvice';
import { usePrimaryAlertCheck } from '../../hooks/useAlertChecks';
import { useAlertText } from '../../hooks/useAlertText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { radius, shadows, sizes, spacing, useTheme, type Tone } from '../../theme';
import { ALERT_TONES, getBannerColors, TOPIC_ICONS } from '../../theme/alerts';
import { Icon, Text, Touchable, type IconName } from '../common';

/** Keeps part of the map visible at large text sizes. The alert's own screen scales fully. */
const MAX_FONT_SCALE = 1.4;

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** Shown at the end of the title's line. */
  note?: string;
  onPress: () => void;
}

function Banner({ icon, tone, title, subtitle, note, onPress }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = getBannerColors(tone);

  return (
    <Touchable
      aria-label={[title, note, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={content} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text
            variant="bodyStrong"
            color={content}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.text}
          >
            {title}
          </Text>
          {note ? (
            <Text variant="captionStrong" color={content} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {note}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="secondary" color={content} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color={content} />
    </Touchable>
  );
}

/** The map's banner: the most urgent alert at the primary location, or the failure to check. */
export function AlertBanner(): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const text = useAlertText();
  const now = useNow();
  const isOnline = useIsOnline();
  const check = usePrimaryAlertCheck();
  const [alert, ...otherAlerts] = check?.alerts ?? [];

  if (alert) {
    const until = t('time.until', { end: text.formatTime(alert.expires, now) });
    return (
      <Banner
        icon={TOPIC_ICONS[getAlertTopic(alert)]}
        tone={ALERT_TONES[alert.urgency]}
        title={text.getAdvice(alert).title}
        subtitle={`${text.getEventName(alert)} · ${until}`}
        note={otherAlerts.length > 0 ? t('banner.more', { count: otherAlerts.length }) : undefined}
        onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      />
    );
  }
  // While offline, the offline banner gives this warning.
  if (check?.status === 'unavailable' && isOnline) {
    return (
      <Banner
        icon="cloud-alert-outline"
        tone="warning"
        title={t('unavailable.title')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Alerts' })}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
