import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../common';

/** A large figure with its explanation on the same baseline, or below it when that is too long. */
export function RouteHeadline({ figure, detail }: { figure: string; detail: string }): ReactNode {
  return (
    <View accessible aria-live="polite" style={styles.headline}>
      <Text variant="title" maxFontSizeMultiplier={1.5} style={styles.text}>
        {figure}
      </Text>
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { maxWidth: '100%' },
});
