import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, FieldError, Section } from '../../components/common';
import { SHELTER_CATEGORIES } from '../../domain/shelter';
import { SHELTER_LIMITS } from '../../domain/shelterForm';
import { CATEGORY_ICONS } from '../../theme/icons';
import { ShelterTextField } from './ShelterTextField';
import { useShelterField } from './useShelterForm';

export function IdentityStep(): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const category = useShelterField('category');
  return (
    <>
      <ShelterTextField
        name="name"
        label={t('wizard.fields.name')}
        hint={t('wizard.fields.nameHint')}
        autoCapitalize="words"
      />
      <Section title={t('wizard.fields.category')}>
        <FieldError message={category.error} />
        <View role="radiogroup" aria-label={t('wizard.fields.category')}>
          <ChipGroup>
            {SHELTER_CATEGORIES.map(value => (
              <Chip
                key={value}
                role="radio"
                label={t(`common:categories.${value}`)}
                icon={CATEGORY_ICONS[value]}
                isSelected={value === category.value}
                onPress={() => category.onChange(value)}
              />
            ))}
          </ChipGroup>
        </View>
      </Section>
      <ShelterTextField
        name="tags"
        label={t('wizard.fields.tags')}
        placeholder={t('wizard.fields.tagsPlaceholder')}
        hint={t('wizard.fields.tagsHint', SHELTER_LIMITS)}
        autoCapitalize="none"
      />
      <ShelterTextField
        name="description"
        label={t('wizard.fields.description')}
        placeholder={t('wizard.fields.descriptionPlaceholder')}
        multiline
      />
      <ShelterTextField
        name="address"
        label={t('wizard.fields.address')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <ShelterTextField
        name="phone"
        label={t('wizard.fields.phone')}
        hint={t('wizard.fields.phoneHint')}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}
