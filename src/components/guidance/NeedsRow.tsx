import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NEEDS } from '../../domain/needs';
import { useAppSelector } from '../../store/hooks';
import { selectNeeds } from '../../store/slices/needsSlice';
import { ListRow } from '../common';

/** Summarizes the user's needs and opens the screen that changes them. */
export function NeedsRow(): ReactNode {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation();
  const needs = useAppSelector(selectNeeds);
  const names = NEEDS.filter(need => needs.includes(need)).map(need => t(`needs.${need}.label`));

  return (
    <ListRow
      icon="account-heart-outline"
      title={t('needs.title')}
      subtitle={names.join(', ') || t('needs.hint')}
      onPress={() => navigation.navigate('Needs')}
    />
  );
}
