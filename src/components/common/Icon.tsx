import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import { useTheme, type ColorName } from '../../theme';
import type { IconName } from '../../theme/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The surrounding control or text carries the accessible name. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
