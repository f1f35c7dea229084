import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Section } from '../../components/common';
import { HAZARDS } from '../../domain/hazards';
import { toggleValue } from '../../domain/shelterFilter';
import { HAZARD_ICONS } from '../../theme/icons';
import { useShelterField } from './useShelterForm';

/** The natural hazards, which `HAZARDS` lists first. */
const COMMON_HAZARDS = HAZARDS.slice(0, 6);

/** Starts with the common hazards, unless another one is already selected. */
export function HazardField(): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const { value, onChange } = useShelterField('hazards');
  const [isExpanded, setIsExpanded] = useState(() =>
    value.some(hazard => !COMMON_HAZARDS.includes(hazard)),
  );

  return (
    <Section title={t('wizard.fields.hazards')}>
      <ChipGroup>
        {(isExpanded ? HAZARDS : COMMON_HAZARDS).map(hazard => (
          <Chip
            key={hazard}
            label={t(`common:hazards.${hazard}`)}
            icon={HAZARD_ICONS[hazard]}
            isSelected={value.includes(hazard)}
            onPress={() => onChange(toggleValue(value, hazard))}
          />
        ))}
        {!isExpanded && (
          <Chip
            label={t('wizard.fields.moreHazards', {
              hazardCount: HAZARDS.length - COMMON_HAZARDS.length,
            })}
            icon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </Section>
  );
}
