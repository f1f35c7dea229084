import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '../../api/generated/api';
import { getAlertTopic } from '../../domain/alertAdvice';
import { useAlertText } from '../../hooks/useAlertText';
import { useNow } from '../../hooks/useNow';
import { spacing, useTheme } from '../../theme';
import { TOPIC_ICONS, type BannerColors } from '../../theme/alerts';
import { Icon, Text } from '../common';

interface AlertHeroProps {
  alert: Alert;
  hasEnded: boolean;
  bannerColors: BannerColors;
}

/** The protective action in large type, with the severity and the remaining time. */
export function AlertHero({ alert, hasEnded, bannerColors }: AlertHeroProps): ReactNode {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const text = useAlertText();
  const now = useNow();
  const { fill, content } = bannerColors;
  const details = [
    t(`severity.${alert.severity}`),
    t('time.until', { end: text.formatTime(alert.expires, now) }),
    text.formatTimeLeft(alert.expires, now),
  ];

  return (
    <View style={[styles.hero, { backgroundColor: colors[fill] }]}>
      <Icon
        name={hasEnded ? 'clock-check-outline' : TOPIC_ICONS[getAlertTopic(alert)]}
        size={44}
        color={content}
      />
      <Text role="heading" variant="title" color={content} maxFontSizeMultiplier={1.5}>
        {hasEnded ? t('detail.ended') : text.getAdvice(alert).title}
      </Text>
      <Text color={content}>
        {hasEnded ? t('detail.endedMessage') : details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
