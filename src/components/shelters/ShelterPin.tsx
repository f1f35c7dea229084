import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pinColors, radius, shadows, sizes } from '../../theme';
import { Text, type IconName } from '../common';
import {
  APPEARANCES,
  getShelterAppearance,
  type ShelterAppearance,
  type ShelterState,
} from './shelterAppearance';

interface StatusPinProps {
  appearance: ShelterAppearance;
  /** Enlarges the pin of the shelter that the screen is about. */
  isProminent?: boolean;
}

interface GlyphPinProps {
  icon: IconName;
  color: string;
  size?: number;
}

/** The content of a shelter's map marker. Anchor it at its centre. */
export function ShelterPin({
  shelter,
  isProminent,
}: {
  shelter: ShelterState;
  isProminent?: boolean;
}): ReactNode {
  return <StatusPin appearance={getShelterAppearance(shelter)} isProminent={isProminent} />;
}

export function StatusPin({ appearance, isProminent = false }: StatusPinProps): ReactNode {
  const { icon, pinColor } = APPEARANCES[appearance];
  const size = isProminent || appearance === 'open' ? 38 : 32;
  return <GlyphPin icon={icon} color={pinColor} size={size} />;
}

export function GlyphPin({ icon, color, size = 32 }: GlyphPinProps): ReactNode {
  return (
    <View style={styles.target}>
      <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
        <MaterialDesignIcons aria-hidden name={icon} size={size * 0.54} color={pinColors.outline} />
      </View>
    </View>
  );
}

export function ClusterPin({ count }: { count: number }): ReactNode {
  const size = count < 100 ? 34 : 42;
  return (
    <View style={styles.target}>
      <View
        style={[styles.disc, { width: size, height: size, backgroundColor: pinColors.cluster }]}
      >
        <Text variant="label" color="onInverse" allowFontScaling={false}>
          {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: pinColors.outline,
    boxShadow: shadows.raised,
  },
});
