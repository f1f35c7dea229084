import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge, IconButton } from '../../components/common';
import { PlaceSearch } from '../../components/maps/PlaceSearch';
import { countActiveFilters } from '../../domain/shelterFilter';
import type { PlaceSuggestion } from '../../hooks/usePlaceSuggestions';
import { useAppSelector } from '../../store/hooks';
import { selectShelterFilter } from '../../store/slices/mapSlice';
import { spacing } from '../../theme';
import { FilterSheet } from './FilterSheet';

interface MapSearchBarProps {
  top: number;
  shouldFocus: boolean;
  onSelect: (place: PlaceSuggestion) => void;
  onSuggestionsToggle: (isOpen: boolean) => void;
}

export function MapSearchBar({ top, ...searchProps }: MapSearchBarProps): ReactNode {
  const { t } = useTranslation('shelters');
  const count = countActiveFilters(useAppSelector(selectShelterFilter));
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const filterButton = (
    <View>
      <IconButton
        icon="tune-variant"
        color="primary"
        label={count > 0 ? t('filter.openActive', { count }) : t('filter.open')}
        onPress={() => setIsFilterOpen(true)}
      />
      <CountBadge count={count} tone="primary" style={styles.badge} />
    </View>
  );

  return (
    <View style={[styles.bar, { top }]}>
      <PlaceSearch isFloating {...searchProps} trailing={filterButton} />
      {isFilterOpen && <FilterSheet onClose={() => setIsFilterOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg, zIndex: 1 },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
