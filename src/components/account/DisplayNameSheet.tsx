import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { DISPLAY_NAME_LENGTH, displayNameSchema } from '../../domain/displayName';
import { Button, ModalSheet, TextField } from '../common';

const formSchema = z.object({ displayName: displayNameSchema });

interface DisplayNameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  isSubmitting: boolean;
  onSubmit: (displayName: string) => void;
  onClose: () => void;
  /** Shown below the field. */
  children?: ReactNode;
}

export function DisplayNameSheet({
  title,
  submitLabel,
  initialName = '',
  isSubmitting,
  onSubmit,
  onClose,
  children,
}: DisplayNameSheetProps): ReactNode {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: initialName },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });

  function submitName(): void {
    if (!isSubmitting) {
      void handleSubmit(({ displayName }) => onSubmit(displayName))();
    }
  }

  return (
    <ModalSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={submitName}
          style={styles.submit}
        />
      }
    >
      <TextField
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        error={fieldState.invalid ? t('displayName.invalid', DISPLAY_NAME_LENGTH) : undefined}
        value={field.value}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="nickname"
        returnKeyType="done"
        onChangeText={field.onChange}
        onSubmitEditing={submitName}
      />
      {children}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  submit: { flexGrow: 1 },
});
