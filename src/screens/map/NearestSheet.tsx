import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ListOrigin } from '../../hooks/useListOrigin';
import type { NearestList } from '../../hooks/useNearestShelters';
import { createThemedStyles, radius, shadows, spacing } from '../../theme';
import { NearestSheetHeader } from './NearestSheetHeader';
import { SHEET_INDEX } from './useMapLayout';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

interface NearestSheetProps {
  origin: ListOrigin | null;
  list: NearestList | null;
  snapPoints: number[];
  index: number;
  onIndexChange: (index: number) => void;
  children: ReactNode;
}

export function NearestSheet({
  origin,
  list,
  snapPoints,
  index,
  onIndexChange,
  children,
}: NearestSheetProps): ReactNode {
  const styles = useStyles();
  const isExpanded = index === SHEET_INDEX.expanded;

  return (
    <BottomSheet
      index={index}
      snapPoints={snapPoints}
      animateOnMount={false}
      enableDynamicSizing={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      // A sheet whose container has no size reports the first index, at position 0.
      onChange={(nextIndex, position) => position > 0 && nextIndex >= 0 && onIndexChange(nextIndex)}
    >
      <NearestSheetHeader
        origin={origin}
        list={list}
        isExpanded={isExpanded}
        onToggle={() => onIndexChange(isExpanded ? SHEET_INDEX.half : SHEET_INDEX.expanded)}
      />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  content: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
}));
