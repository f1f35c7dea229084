import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  Chip,
  ChipGroup,
  Icon,
  Section,
  SegmentedControl,
  Text,
  type Segment,
} from '../../components/common';
import { HAZARDS, type Hazard } from '../../domain/hazards';
import { ACCOMMODATION_KEYS } from '../../domain/shelter';
import { createThemedStyles, spacing } from '../../theme';
import { ACCOMMODATION_ICONS, HAZARD_ICONS } from '../../theme/icons';
import { ShelterTextField } from './ShelterTextField';
import { useShelterField } from './useShelterForm';

/** Below this width, the answers move under their label. */
const ANSWERS_WIDTH = 200;

export function FacilitiesStep(): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const hazards = useShelterField('hazards');
  const accommodation = useShelterField('accommodation');
  const answers: Segment<boolean | null>[] = [
    { value: true, label: t('common:answers.yes') },
    { value: false, label: t('common:answers.no') },
    { value: null, label: t('wizard.fields.unsure') },
  ];

  function toggleHazard(hazard: Hazard): void {
    const isSelected = hazards.value.includes(hazard);
    hazards.onChange(
      isSelected ? hazards.value.filter(value => value !== hazard) : [...hazards.value, hazard],
    );
  }

  return (
    <>
      <Section title={t('wizard.fields.hazards')}>
        <ChipGroup>
          {HAZARDS.map(hazard => (
            <Chip
              key={hazard}
              label={t(`common:hazards.${hazard}`)}
              icon={HAZARD_ICONS[hazard]}
              isSelected={hazards.value.includes(hazard)}
              onPress={() => toggleHazard(hazard)}
            />
          ))}
        </ChipGroup>
      </Section>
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
    minWidth: 146,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  answers: { flexGrow: 1, flexShrink: 1 },
}));
