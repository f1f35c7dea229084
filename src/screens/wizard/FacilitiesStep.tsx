import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Section, SegmentedControl, Text, type Segment } from '../../components/common';
import { ACCOMMODATION_KEYS } from '../../domain/shelter';
import { createThemedStyles, spacing } from '../../theme';
import { ACCOMMODATION_ICONS } from '../../theme/icons';
import { HazardField } from './HazardField';
import { ShelterTextField } from './ShelterTextField';
import { useShelterField } from './useShelterForm';

/** Below this width, the answers move under their label. */
const ANSWERS_WIDTH = 200;

export function FacilitiesStep(): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const accommodation = useShelterField('accommodation');
  const answers: Segment<boolean | null>[] = [
    { value: true, label: t('common:answers.yes') },
    { value: false, label: t('common:answers.no') },
    { value: null, label: t('wizard.fields.unsure') },
  ];

  return (
    <>
      <HazardField />
      <ShelterTextField
        name="capacity"
        label={t('wizard.fields.capacity')}
        suffix={t('wizard.fields.people')}
        inputMode="numeric"
      />
      <Section title={t('wizard.fields.accommodation')}>
        <View>
          {ACCOMMODATION_KEYS.map(key => (
            <View key={key} style={styles.row}>
              <View style={styles.label}>
                <Icon name={ACCOMMODATION_ICONS[key]} size={22} color="textSecondary" />
                <Text>{t(`common:accommodation.${key}`)}</Text>
              </View>
              <SegmentedControl
                label={t(`common:accommodation.${key}`)}
                segments={answers}
                value={accommodation.value[key]}
                onChange={answer =>
                  accommodation.onChange({ ...accommodation.value, [key]: answer })
                }
                style={[styles.answers, { flexBasis: ANSWERS_WIDTH * fontScale }]}
              />
            </View>
          ))}
        </View>
      </Section>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  label: {
    minWidth: 152,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  answers: { flexGrow: 1, flexShrink: 1 },
}));
