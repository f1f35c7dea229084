import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countPlanShelters, EMPTY_PLAN } from '../../domain/plan';
import { useAppSelector } from '../../store/hooks';
import { selectPlans } from '../../store/slices/plansSlice';
import { selectSavedPlaces } from '../../store/slices/savedPlacesSlice';
import { Card, ListRow } from '../common';

/** The link from Tips to the plans. */
export function PlansCard(): ReactNode {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation();
  const plans = useAppSelector(selectPlans);
  const labels = useAppSelector(selectSavedPlaces)
    .filter(place => countPlanShelters(plans[place.id] ?? EMPTY_PLAN) > 0)
    .map(place => place.label);

  return (
    <Card isList>
      <ListRow
        icon="map-marker-path"
        tone="success"
        title={t('plans.title')}
        subtitle={
          labels.length > 0 ? t('plans.savedFor', { labels: labels.join(', ') }) : t('plans.hint')
        }
        onPress={() => navigation.navigate('Plans')}
      />
    </Card>
  );
}
