import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Screen } from '../../components/common';
import { CheckboxRow } from '../../components/common/CheckboxRow';
import { HAZARDS, type Hazard } from '../../domain/hazards';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { alertHazardsChanged, selectAlertHazards } from '../../store/slices/notificationsSlice';
import { HAZARD_ICONS } from '../../theme/icons';

export function AlertHazardsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const selectedHazards = useAppSelector(selectAlertHazards);
  const areAllSelected = selectedHazards.length === HAZARDS.length;

  function toggleHazard(hazard: Hazard): void {
    const hazards = selectedHazards.includes(hazard)
      ? selectedHazards.filter(other => other !== hazard)
      : [...selectedHazards, hazard];
    dispatch(alertHazardsChanged(hazards));
  }

  return (
    <Screen title={t('hazards.title')}>
      <Notice tone="info" message={t('hazards.note')} />
      <Card isList>
        <CheckboxRow
          label={t('hazards.all')}
          hint={t('hazards.allHint')}
          isChecked={areAllSelected}
          onToggle={() => dispatch(alertHazardsChanged(areAllSelected ? [] : HAZARDS))}
        />
      </Card>
      <Card isList>
        {HAZARDS.map((hazard, index) => (
          <CheckboxRow
            key={hazard}
            label={t(`common:hazards.${hazard}`)}
            icon={HAZARD_ICONS[hazard]}
            isChecked={selectedHazards.includes(hazard)}
            hasDivider={index < HAZARDS.length - 1}
            onToggle={() => toggleHazard(hazard)}
          />
        ))}
      </Card>
    </Screen>
  );
}
