import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ progress, label, color = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
