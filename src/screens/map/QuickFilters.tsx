import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/common';
import { spacing } from '../../theme';
import { useFilterChips } from './useFilterChips';

export function QuickFilters(): ReactNode {
  const { openNow, verifiedOnly, getAccommodationChip } = useFilterChips();
  const chips = [
    openNow,
    getAccommodationChip('accessible'),
    getAccommodationChip('pets'),
    verifiedOnly,
  ];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {chips.map(chip => (
        <Chip key={chip.label} isFloating {...chip} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
