import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '../../api/generated/api';
import { splitOfficialParagraphs } from '../../domain/officialText';
import { useAlertText } from '../../hooks/useAlertText';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles, radius, spacing, type TextVariant } from '../../theme';
import { Card, Pill, Section, Text } from '../common';

/** The issuer's own words and times, complete and untranslated. */
export function OfficialMessage({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const text = useAlertText();
  const now = useNow();
  const isForeignLanguage = useLanguage() !== 'en' && alert.language.startsWith('en');

  function renderParagraphs(officialText: string, variant: TextVariant = 'body'): ReactNode {
    return splitOfficialParagraphs(officialText).map((paragraph, index) => (
      <Text key={index} variant={variant} selectable accessibilityLanguage={alert.language}>
        {paragraph}
      </Text>
    ));
  }

  function renderTime(label: string, timestamp: string): ReactNode {
    return (
      <View style={styles.timeRow}>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        <Text variant="label">{text.formatTime(timestamp, now)}</Text>
      </View>
    );
  }

  return (
    <Section title={t('detail.officialMessage')}>
      <Card>
        {isForeignLanguage && <Pill label={t('detail.inEnglish')} icon="translate" />}
        {renderParagraphs(alert.headline, 'bodyStrong')}
        {alert.instruction ? (
          <View style={styles.instruction}>
            <Text variant="label" color="textSecondary">
              {t('detail.instructions')}
            </Text>
            {renderParagraphs(alert.instruction)}
          </View>
        ) : null}
        {renderParagraphs(alert.description)}
        <View style={styles.footer}>
          {renderTime(t('detail.effective'), alert.effective)}
          {alert.onset && Date.parse(alert.onset) > Date.parse(alert.effective)
            ? renderTime(t('detail.onset'), alert.onset)
            : null}
          {renderTime(t('detail.expires'), alert.expires)}
          {alert.senderName ? (
            <Text variant="secondary" color="textSecondary">
              {t('detail.issuedBy', { sender: alert.senderName })}
            </Text>
          ) : null}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  instruction: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
  footer: { gap: 6, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
