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
  onPress: () => void;
}

function Banner({ icon, tone, title, subtitle, onPress }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = getBannerColors(tone);

  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={content} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={content} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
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
    const details = [
      text.getEventName(alert),
      t('time.until', { end: text.formatTime(alert.expires, now) }),
      ...(otherAlerts.length > 0 ? [t('banner.more', { count: otherAlerts.length })] : []),
    ];
    return (
      <Banner
        icon={TOPIC_ICONS[getAlertTopic(alert)]}
        tone={ALERT_TONES[alert.urgency]}
        title={text.getAdvice(alert).title}
        subtitle={details.join(' · ')}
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
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
});
