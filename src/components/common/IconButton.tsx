import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radius, shadows, sizes, type ColorName } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `tonal` sits beside a Button; `floating` sits on a map. */
  variant?: 'plain' | 'tonal' | 'floating';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'tonal' ? 'info' : 'text',
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { borderRadius: radius.pill },
  tonal: {
    width: sizes.control,
    height: 'auto',
    minHeight: sizes.control,
    borderRadius: radius.control,
    backgroundColor: colors.infoTint,
  },
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
