import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isInsideAlertCoverage } from '../../domain/alertCoverage';
import { MAX_SAVED_PLACE_COUNT } from '../../domain/savedPlace';
import { useAppSelector } from '../../store/hooks';
import { selectSavedPlaces } from '../../store/slices/savedPlacesSlice';
import { Card, ListRow, Section, Text } from '../common';

export function SavedPlacesSection(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const places = useAppSelector(selectSavedPlaces);
  const savedCount = places.length;
  const maxCount = MAX_SAVED_PLACE_COUNT;

  return (
    <Section title={t('places.title')}>
      <Card isList>
        {places.map((place, index) => (
          <ListRow
            key={place.id}
            icon="map-marker"
            tone="success"
            title={place.label}
            subtitle={
              isInsideAlertCoverage(place)
                ? (place.description ?? t('places.pinned'))
                : t('places.noAlerts')
            }
            hasDivider={index < maxCount - 1}
            onPress={() => navigation.navigate('SavedPlace', { placeId: place.id })}
          />
        ))}
        {savedCount < maxCount && (
          <ListRow
            icon="plus"
            title={t('places.add')}
            subtitle={
              savedCount > 0 ? t('places.count', { savedCount, maxCount }) : t('places.hint')
            }
            onPress={() => navigation.navigate('SavedPlace')}
          />
        )}
      </Card>
      {savedCount >= maxCount && (
        <Text variant="caption" color="textSecondary">
          {t('places.full', { maxCount })}
        </Text>
      )}
    </Section>
  );
}
