import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '../../theme';
import { Button } from './Button';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Content between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + spacing.xl;
  if (!isVisible) {
    return null;
  }

  return (
    <ModalOverlay label={title} position="center" onDismiss={onCancel}>
      <View style={[styles.dialog, { marginBottom }]} onAccessibilityEscape={onCancel}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {children}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="outline"
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    margin: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
