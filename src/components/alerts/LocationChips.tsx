import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { AlertCheck } from '../../domain/alertCheck';
import { MAX_SAVED_PLACE_COUNT } from '../../domain/savedPlace';
import { DEVICE_LOCATION_ID, SEARCHED_LOCATION_ID } from '../../store/alertSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectSavedPlaces } from '../../store/slices/savedPlacesSlice';
import { spacing } from '../../theme';
import { Chip, type IconName } from '../common';

interface LocationChipsProps {
  checks: AlertCheck[];
  selectedId: string;
  onSelect: (locationId: string) => void;
}

/** Chooses between the device position and the saved places, and shows each one's alert count. */
export function LocationChips({ checks, selectedId, onSelect }: LocationChipsProps): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const places = useAppSelector(selectSavedPlaces);
  const hasSearchedPlace = checks.some(check => check.location.id === SEARCHED_LOCATION_ID);

  function renderChip(locationId: string, icon: IconName): ReactNode {
    const check = checks.find(({ location }) => location.id === locationId);
    const label = check?.location.label ?? t('here');
    const alertCount = check?.alerts.length ?? 0;
    return (
      <Chip
        key={locationId}
        role="radio"
        label={alertCount > 0 ? `${label} · ${alertCount}` : label}
        icon={check?.status === 'unavailable' ? 'cloud-alert-outline' : icon}
        isSelected={locationId === selectedId}
        onPress={() => onSelect(locationId)}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.content]}
    >
      <View role="radiogroup" aria-label={t('places')} style={styles.row}>
        {renderChip(DEVICE_LOCATION_ID, 'crosshairs-gps')}
        {hasSearchedPlace && renderChip(SEARCHED_LOCATION_ID, 'magnify')}
        {places.map(place => renderChip(place.id, 'map-marker-outline'))}
      </View>
      {places.length < MAX_SAVED_PLACE_COUNT && (
        <Chip label={t('addPlace')} icon="plus" onPress={() => navigation.navigate('SavedPlace')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
});
