import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertCheck } from '../../domain/alertCheck';
import { MAX_SAVED_PLACE_COUNT } from '../../domain/savedPlace';
import { DEVICE_LOCATION_ID, SEARCHED_LOCATION_ID } from '../../store/alertSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectSavedPlaces } from '../../store/slices/savedPlacesSlice';
import { spacing } from '../../theme';
import { Chip, ChipTabs, type IconName, type Segment } from '../common';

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

  function createTab(locationId: string, icon: IconName): Segment<string> {
    const check = checks.find(({ location }) => location.id === locationId);
    const label = check?.location.label ?? t('here');
    const alertCount = check?.alerts.length ?? 0;
    return {
      value: locationId,
      label: alertCount > 0 ? `${label} · ${alertCount}` : label,
      icon: check?.status === 'unavailable' ? 'cloud-alert-outline' : icon,
    };
  }

  const tabs = [
    createTab(DEVICE_LOCATION_ID, 'crosshairs-gps'),
    ...(hasSearchedPlace ? [createTab(SEARCHED_LOCATION_ID, 'magnify')] : []),
    ...places.map(place => createTab(place.id, 'map-marker-outline')),
  ];
  const addButton = places.length < MAX_SAVED_PLACE_COUNT && (
    <Chip label={t('addPlace')} icon="plus" onPress={() => navigation.navigate('SavedPlace')} />
  );

  return (
    <View style={styles.tabs}>
      <ChipTabs
        label={t('places')}
        tabs={tabs}
        value={selectedId}
        onChange={onSelect}
        trailing={addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs, marginBottom: -spacing.md },
});
