import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'info', size = 42 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.29 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
