import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, Text } from '../common';

/** The error of a control that is not a text field. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flexShrink: 1 },
});
