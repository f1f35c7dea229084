import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Text } from '../common';

/** A spinner with the name of the work in progress. */
export function BusyLine({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.line}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="secondary" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
