import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Alert } from '../../api/generated/api';
import { isTravelDiscouraged } from '../../domain/alertAdvice';
import { useAlertText } from '../../hooks/useAlertText';
import { radius, spacing, useTheme } from '../../theme';
import { ALERT_TONES } from '../../theme/alerts';
import { Card, Notice, Section, Text } from '../common';

const NUMBER_SIZE = 26;

export function AlertSteps({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const { steps } = useAlertText().getAdvice(alert);
  const numberSize = NUMBER_SIZE * Math.min(2, useWindowDimensions().fontScale);
  const tone = ALERT_TONES[alert.urgency];

  return (
    <>
      <Card>
        <Section title={t('detail.whatToDo')}>
          {steps.map((step, index) => (
            <View key={step} style={styles.step}>
              <View
                style={[
                  styles.number,
                  {
                    minWidth: numberSize,
                    minHeight: numberSize,
                    backgroundColor: colors[`${tone}Tint`],
                  },
                ]}
              >
                <Text variant="label" color={tone}>
                  {index + 1}
                </Text>
              </View>
              <Text style={styles.stepText}>{step}</Text>
            </View>
          ))}
        </Section>
      </Card>
      {isTravelDiscouraged(alert.protectiveAction) && (
        <Notice tone="warning" icon="car-off" message={t('detail.noTravel')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, marginTop: spacing.xs },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  stepText: { flex: 1, paddingTop: 2 },
});
