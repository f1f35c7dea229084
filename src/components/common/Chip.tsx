import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, shadows, sizes, spacing } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** Without it the chip is a static label. */
  onPress?: () => void;
  isSelected?: boolean;
  /** Defaults to `checkbox` if `isSelected` is set, else to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
  isDisabled?: boolean;
  /** Adds a shadow and limits the font scale, for use on a map. */
  isFloating?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  isDisabled,
  isFloating = false,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const visibleIcon = isSelected && role === 'checkbox' ? 'check' : icon;
  const content = (
    <View style={[styles.chip, isSelected && styles.selected, isFloating && styles.floating]}>
      {visibleIcon && <Icon name={visibleIcon} size={16} color={color} />}
      <Text
        variant="secondary"
        color={color}
        maxFontSizeMultiplier={isFloating ? 1.5 : 2}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );

  if (onPress === undefined) {
    return <View style={styles.static}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {content}
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  static: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  floating: { boxShadow: shadows.raised },
  label: { flexShrink: 1, fontWeight: '500' },
}));
