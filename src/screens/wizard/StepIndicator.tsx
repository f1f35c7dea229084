import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';

/** Decorative: the step's heading states the position. */
export function StepIndicator({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.bar, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  bar: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
