import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, ListRow, Notice, Screen, Section, Text } from '../../components/common';
import { NeedsRow } from '../../components/guidance/NeedsRow';
import { useShareMessages } from '../../components/guidance/useShareMessages';
import { countPlanShelters, EMPTY_PLAN } from '../../domain/plan';
import { MAX_SAVED_PLACE_COUNT } from '../../domain/savedPlace';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectPlans } from '../../store/slices/plansSlice';
import { selectSavedPlaces } from '../../store/slices/savedPlacesSlice';

export function PlansScreen({ navigation }: RootScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation('guidance');
  const places = useAppSelector(selectSavedPlaces);
  const plans = useAppSelector(selectPlans);
  const { shareSafeMessage } = useShareMessages();

  return (
    <Screen
      title={t('plans.title')}
      footer={
        <Button
          label={t('plans.safe')}
          icon="heart"
          onPress={shareSafeMessage}
          style={styles.fill}
        />
      }
    >
      <Text color="textSecondary">{t('plans.introduction')}</Text>
      <Section title={t('plans.places')}>
        <Card isList>
          {places.map((place, index) => {
            const count = countPlanShelters(plans[place.id] ?? EMPTY_PLAN);
            return (
              <ListRow
                key={place.id}
                icon={count > 0 ? 'map-marker-check' : 'map-marker-question-outline'}
                tone={count > 0 ? 'success' : 'neutral'}
                title={place.label}
                subtitle={count > 0 ? t('plans.shelterCount', { count }) : t('plans.noPlan')}
                hasDivider={index < MAX_SAVED_PLACE_COUNT - 1}
                onPress={() => navigation.navigate('Plan', { placeId: place.id })}
              />
            );
          })}
          {places.length < MAX_SAVED_PLACE_COUNT && (
            <ListRow
              icon="plus"
              title={t('plans.addPlace')}
              subtitle={t('plans.addPlaceHint')}
              onPress={() => navigation.navigate('SavedPlace')}
            />
          )}
        </Card>
      </Section>
      <Card isList>
        <NeedsRow />
      </Card>
      <Notice icon="message-text-outline" message={t('plans.safeHint')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
