import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShelterSummary } from '../../api/generated/api';
import type { Coordinates } from '../../domain/coordinates';
import { ACCOMMODATION_NEEDS } from '../../domain/needs';
import { EMPTY_FILTER } from '../../domain/shelterFilter';
import { useNearestShelters } from '../../hooks/useNearestShelters';
import { useAppSelector } from '../../store/hooks';
import { selectNeeds } from '../../store/slices/needsSlice';
import { HelplineButtons, ModalSheet, Notice, SkeletonList } from '../common';
import { ShelterRow } from '../shelters/ShelterRow';

interface ShelterChooserProps {
  title: string;
  origin: Coordinates;
  onChoose: (shelter: ShelterSummary) => void;
  onClose: () => void;
}

/** A sheet of the shelters nearest to `origin`, each marked with the needs that it fails. */
export function ShelterChooser({
  title,
  origin,
  onChoose,
  onClose,
}: ShelterChooserProps): ReactNode {
  const { t } = useTranslation(['guidance', 'common']);
  const needs = useAppSelector(selectNeeds);
  const { list, error, refetch } = useNearestShelters(origin, EMPTY_FILTER);

  function describeUnmetNeeds({ accommodation }: ShelterSummary): string | undefined {
    const names = ACCOMMODATION_NEEDS.filter(
      need => needs.includes(need) && accommodation[need] === false,
    ).map(need => t(`common:accommodation.${need}`));
    return names.length > 0 ? t('reasons.unmetNeeds', { needs: names.join(', ') }) : undefined;
  }

  return (
    <ModalSheet isVisible title={title} onClose={onClose}>
      {!list && !error && <SkeletonList />}
      {(list ? list.entries.length === 0 : !!error) && (
        <>
          <Notice
            message={t(list ? 'plan.noShelters' : 'match.unavailable')}
            action={list ? undefined : { label: t('common:actions.retry'), onPress: refetch }}
          />
          <HelplineButtons />
        </>
      )}
      <View>
        {list?.entries.map(({ shelter, distanceMeters }) => (
          <ShelterRow
            key={shelter.id}
            shelter={shelter}
            distanceMeters={distanceMeters}
            note={describeUnmetNeeds(shelter)}
            onPress={() => onChoose(shelter)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
