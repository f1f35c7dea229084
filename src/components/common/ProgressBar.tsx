import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createThemedStyles, radius, useTheme, type ColorName } from '../../theme';
import { useMotionStyle } from './useMotionStyle';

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
  const resize = useMotionStyle('resize');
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
      <Animated.View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }, resize]}
      />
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
