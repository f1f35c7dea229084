import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShelterSummary } from '../../api/generated/api';
import { Button, Notice, SkeletonList } from '../../components/common';
import { ShelterRow } from '../../components/shelters/ShelterRow';
import { isFarAway } from '../../domain/nearestShelters';
import { canMatchUnknown } from '../../domain/shelterFilter';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ListOrigin } from '../../hooks/useListOrigin';
import type { NearestShelters } from '../../hooks/useNearestShelters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { filterChanged, selectShelterFilter } from '../../store/slices/mapSlice';
import { selectIsShelterCacheRestored } from '../../store/slices/shelterCacheSlice';
import { NearestEmptyState } from './NearestEmptyState';

interface NearestListProps {
  origin: ListOrigin | null;
  nearest: NearestShelters;
}

export function NearestList({ origin, nearest }: NearestListProps): ReactNode {
  const { t } = useTranslation(['shelters', 'common']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const location = useDeviceLocation();
  const filter = useAppSelector(selectShelterFilter);
  const isCacheRestored = useAppSelector(selectIsShelterCacheRestored);
  const { list, error } = nearest;

  if (list === null || list.entries.length === 0) {
    const isAwaitingServer = list?.source !== 'server' && (isOnline ? !error : !isCacheRestored);
    const isLoading = origin === null ? location.status === 'locating' : isAwaitingServer;
    return isLoading ? (
      <SkeletonList />
    ) : (
      <NearestEmptyState hasOrigin={origin !== null} nearest={nearest} />
    );
  }

  const describeUnconfirmed = (shelter: ShelterSummary): string | undefined => {
    const items = [
      ...filter.accommodation
        .filter(key => shelter.accommodation[key] === null)
        .map(key => t(`common:accommodation.${key}`)),
      ...filter.hazards
        .filter(hazard => !shelter.hazards.includes(hazard))
        .map(hazard => t(`common:hazards.${hazard}`)),
    ];
    return items.length > 0 ? t('list.notConfirmed', { items: items.join(', ') }) : undefined;
  };

  return (
    <>
      {location.position === null && location.status !== 'locating' && (
        <Notice icon="crosshairs-question" message={t('list.needsLocation')} />
      )}
      {origin?.kind === 'device' && location.status === 'unavailable' && (
        <Notice icon="crosshairs-question" tone="warning" message={t('list.lastPosition')} />
      )}
      {isFarAway(list.entries) && (
        <Notice icon="map-marker-distance" tone="warning" message={t('list.farAway')} />
      )}
      <View>
        {list.entries.map(({ shelter, distanceMeters }) => (
          <ShelterRow
            key={shelter.id}
            shelter={shelter}
            distanceMeters={distanceMeters}
            note={describeUnconfirmed(shelter)}
          />
        ))}
      </View>
      {canMatchUnknown(filter) && !filter.includeUnknown && (
        <Button
          label={t('list.showUnknown')}
          variant="text"
          onPress={() => dispatch(filterChanged({ includeUnknown: true }))}
        />
      )}
    </>
  );
}
