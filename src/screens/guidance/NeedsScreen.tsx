import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CheckboxRow, Notice, Screen, Text } from '../../components/common';
import { NEEDS } from '../../domain/needs';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { needToggled, selectNeeds } from '../../store/slices/needsSlice';
import { ACCOMMODATION_ICONS } from '../../theme/icons';

export function NeedsScreen(): ReactNode {
  const { t } = useTranslation('guidance');
  const dispatch = useAppDispatch();
  const needs = useAppSelector(selectNeeds);

  return (
    <Screen title={t('needs.title')}>
      <Text color="textSecondary">{t('needs.introduction')}</Text>
      <Card isList>
        {NEEDS.map((need, index) => (
          <CheckboxRow
            key={need}
            label={t(`needs.${need}.label`)}
            hint={t(`needs.${need}.hint`)}
            icon={need === 'noCar' ? 'walk' : ACCOMMODATION_ICONS[need]}
            isChecked={needs.includes(need)}
            hasDivider={index < NEEDS.length - 1}
            onToggle={() => dispatch(needToggled(need))}
          />
        ))}
      </Card>
      <Notice icon="lock-outline" message={t('needs.privacy')} />
    </Screen>
  );
}
