import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing, useTheme, type Tone } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Colours the leading edge. */
  edgeTone?: Tone;
  /** Makes the whole card a button, so it must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Removes the vertical padding and the gap, for a card of ListRows. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  edgeTone,
  onPress,
  accessibilityLabel,
  isList,
  style,
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isList && styles.list,
    edgeTone && { borderLeftWidth: 4, borderLeftColor: colors[edgeTone] },
    style,
  ];

  if (onPress === undefined) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: 0 },
}));
