import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, ModalSheet, Notice, Text } from '../common';

interface FormSheetProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  isSending: boolean;
  hasUnsavedText: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a short form. It asks before it discards typed text. */
export function FormSheet({
  title,
  subtitle,
  submitLabel,
  isSending,
  hasUnsavedText,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  // A modal would cover Sign In, so the sheet hides while another screen is focused.
  const isFocused = useIsFocused();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  if (isConfirmingClose) {
    const keepEditing = (): void => setIsConfirmingClose(false);
    return (
      <ModalSheet
        isVisible
        title={t('discardChanges.title')}
        onClose={keepEditing}
        footer={
          <>
            <Button label={t('discardChanges.confirm')} variant="danger" onPress={onClose} />
            <Button
              label={t('discardChanges.cancel')}
              onPress={keepEditing}
              style={styles.primary}
            />
          </>
        }
      >
        <Text color="textSecondary">{t('discardChanges.message')}</Text>
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      isVisible={isFocused}
      title={title}
      onClose={hasUnsavedText ? () => setIsConfirmingClose(true) : onClose}
      footer={
        <Button
          label={submitLabel}
          isDisabled={!isOnline}
          isLoading={isSending}
          onPress={onSubmit}
          style={styles.primary}
        />
      }
    >
      <Text color="textSecondary">{subtitle}</Text>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('offlineBlocked')} />
      )}
      {children}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ primary: { flex: 1 } });
