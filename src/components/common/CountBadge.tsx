import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Text } from './Text';

interface CountBadgeProps {
  /** Nothing is rendered for 0. The parent control's label must state the count. */
  count: number;
  tone: 'primary' | 'danger';
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, tone, style }: CountBadgeProps): ReactNode {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[tone] }, style]}>
      <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
