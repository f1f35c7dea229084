import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;
  /** Reduces the padding and the icon, for use inside a sheet or a card. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  isCompact,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 72} />
      <View style={styles.text}>
        <Text role="heading" variant={isCompact ? 'button' : 'heading'} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant={isCompact ? 'secondary' : 'body'} color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: { flexGrow: 0, gap: spacing.md, paddingHorizontal: 0, paddingVertical: spacing.sm },
  text: { maxWidth: 340, gap: spacing.xs },
  action: { minWidth: 180 },
});
