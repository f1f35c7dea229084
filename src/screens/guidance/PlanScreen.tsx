import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Alert } from '../../api/generated/api';
import { Button, EmptyState, Notice, Screen, Section } from '../../components/common';
import { PlanRouteMap } from '../../components/guidance/PlanRouteMap';
import { PlanShelterCard } from '../../components/guidance/PlanShelterCard';
import { ShelterChooser } from '../../components/guidance/ShelterChooser';
import { useShareMessages } from '../../components/guidance/useShareMessages';
import { GoBagCard } from '../../components/tips/GoBagCard';
import { countPlanShelters, PLAN_SLOTS, type PlanShelter, type PlanSlot } from '../../domain/plan';
import type { SavedPlace } from '../../domain/savedPlace';
import { useBestMatch } from '../../hooks/useBestMatch';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { planShelterChosen, selectPlan } from '../../store/slices/plansSlice';
import { selectSavedPlaces } from '../../store/slices/savedPlacesSlice';

/** A plan is made for any hazard, so today's alerts do not affect the suggestion. */
const NO_ALERTS: Alert[] = [];

interface PlanStartProps {
  place: SavedPlace;
  onSuggest: (slot: PlanSlot, shelter: PlanShelter) => void;
  onChoose: () => void;
}

function PlanStart({ place, onSuggest, onChoose }: PlanStartProps): ReactNode {
  const { t } = useTranslation('guidance');
  const result = useBestMatch(place, NO_ALERTS);
  const isLoading = result.status === 'loading';

  function applySuggestion(): void {
    for (const slot of PLAN_SLOTS) {
      const match = result[slot];
      if (match) {
        onSuggest(slot, match.shelter);
      }
    }
  }

  if (!result.primary && !isLoading) {
    const reason = result.status === 'ready' ? 'none' : 'unavailable';
    return (
      <EmptyState
        icon="home-search-outline"
        title={t(`match.${reason}`)}
        message={t(`match.${reason}Message`)}
        action={{ label: t('plan.chooseMyself'), onPress: onChoose }}
      />
    );
  }
  return (
    <EmptyState
      icon="map-marker-path"
      tone="success"
      title={t('plan.startTitle')}
      message={t('plan.startMessage')}
      action={{ label: t('plan.suggest'), isLoading, onPress: applySuggestion }}
    >
      <Button label={t('plan.chooseMyself')} variant="text" onPress={onChoose} />
    </EmptyState>
  );
}

export function PlanScreen({ navigation, route }: RootScreenProps<'Plan'>): ReactNode {
  const { t } = useTranslation('guidance');
  const dispatch = useAppDispatch();
  const { placeId } = route.params;
  const place = useAppSelector(selectSavedPlaces).find(({ id }) => id === placeId);
  const plan = useAppSelector(state => selectPlan(state, placeId));
  const { sharePlan } = useShareMessages();
  const [openSlot, setOpenSlot] = useState<PlanSlot | null>(null);

  // A place can be removed only from Settings, which closes this screen first.
  if (!place) {
    return null;
  }

  function chooseShelter(slot: PlanSlot, shelter: PlanShelter): void {
    dispatch(planShelterChosen({ placeId, slot, shelter }));
    setOpenSlot(null);
  }

  function renderSlot(slot: PlanSlot, shelter: PlanShelter | null): ReactNode {
    const openChooser = (): void => setOpenSlot(slot);
    return (
      <Section title={t(`plan.${slot}`)}>
        {shelter ? (
          <PlanShelterCard shelter={shelter} onChange={openChooser} />
        ) : (
          <Notice
            tone="warning"
            message={t('plan.emptySlot')}
            action={{ label: t('plan.choose'), onPress: openChooser }}
          />
        )}
      </Section>
    );
  }

  return (
    <Screen
      title={t('plan.title', { label: place.label })}
      footer={
        plan &&
        countPlanShelters(plan) > 0 && (
          <Button
            label={t('plan.share')}
            icon="share-variant"
            onPress={() => sharePlan(place.label, plan)}
            style={styles.fill}
          />
        )
      }
    >
      {plan ? (
        <>
          {renderSlot('primary', plan.primary)}
          {plan.primary && (
            <Section title={t('plan.route')}>
              <PlanRouteMap place={place} shelter={plan.primary} />
            </Section>
          )}
          {renderSlot('backup', plan.backup)}
          <GoBagCard onPress={() => navigation.navigate('GoBag')} />
          <Notice message={t('plan.note')} />
        </>
      ) : (
        <PlanStart
          place={place}
          onSuggest={chooseShelter}
          onChoose={() => setOpenSlot('primary')}
        />
      )}
      {openSlot && (
        <ShelterChooser
          title={t(`plan.${openSlot}`)}
          origin={place}
          onChoose={shelter => chooseShelter(openSlot, shelter)}
          onClose={() => setOpenSlot(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
