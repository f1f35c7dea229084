import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** The validation error beside a control. */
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
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
