import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGES } from '../../domain/language';
import { DISTANCE_UNITS } from '../../domain/units';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  preferencesChanged,
  selectLanguagePreference,
  selectThemeMode,
} from '../../store/slices/preferencesSlice';
import { spacing } from '../../theme';
import { Card, Section, SegmentedControl, Text } from '../common';

const THEME_MODES = ['light', 'dark', 'system'] as const;
const LANGUAGE_CHOICES = [...LANGUAGES, 'system'] as const;

function LabelledChoice<Value>(props: ComponentProps<typeof SegmentedControl<Value>>): ReactNode {
  return (
    <View style={styles.choice}>
      <Text variant="bodyStrong">{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  );
}

export function DisplaySection(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();

  return (
    <Section title={t('display.title')}>
      <Card style={styles.card}>
        <LabelledChoice
          label={t('display.units')}
          segments={DISTANCE_UNITS.map(value => ({
            value,
            label: t(`display.unitOptions.${value}`),
          }))}
          value={useDistanceUnit()}
          onChange={distanceUnit => dispatch(preferencesChanged({ distanceUnit }))}
        />
        <LabelledChoice
          label={t('display.theme')}
          segments={THEME_MODES.map(value => ({
            value,
            label: t(`display.themeOptions.${value}`),
          }))}
          value={useAppSelector(selectThemeMode)}
          onChange={themeMode => dispatch(preferencesChanged({ themeMode }))}
        />
        <LabelledChoice
          label={t('display.language')}
          segments={LANGUAGE_CHOICES.map(value => ({
            value,
            label: t(`display.languageOptions.${value}`),
          }))}
          value={useAppSelector(selectLanguagePreference)}
          onChange={language => dispatch(preferencesChanged({ language }))}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  choice: { gap: spacing.sm },
});
