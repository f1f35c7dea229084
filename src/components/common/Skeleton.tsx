import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';

import { createThemedStyles, radius, spacing } from '../../theme';
import { useMotionStyle } from './useMotionStyle';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** A block in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = 7,
}: SkeletonProps): ReactNode {
  const styles = useStyles();
  const pulse = useMotionStyle('pulse');
  return <Animated.View style={[styles.block, { width, height, borderRadius }, pulse]} />;
}

/** The first-load state of a list, announced as a busy indicator. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={42} height={42} borderRadius={radius.tile} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
