import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../api/apiError';
import { useUpdateShelterMutation, type Shelter } from '../../api/generated/api';
import { ConfirmDialog, TextField } from '../../components/common';
import { MAX_COMMENT_LENGTH } from '../../domain/contributions';
import {
  createShelterFormValues,
  getChangedFields,
  type ShelterFields,
} from '../../domain/shelterForm';
import { useContributionAction } from '../../hooks/useContributionAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { EDIT_STEPS } from './steps';
import { useShelterForm } from './useShelterForm';
import { WizardFrame } from './WizardFrame';

/** Opens on the review step, from which each section can be changed. */
export function EditShelterWizard({ shelter }: { shelter: Shelter }): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isCorrection = user?.role === 'moderator' && user.id !== shelter.ownerId;
  const [updateShelter] = useUpdateShelterMutation();
  const { isSending, sendContribution } = useContributionAction();
  const [original] = useState(shelter);
  const [stepIndex, setStepIndex] = useState(EDIT_STEPS.indexOf('review'));
  const [reason, setReason] = useState('');
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [conflictingFields, setConflictingFields] = useState<ShelterFields | null>(null);
  const form = useShelterForm(createShelterFormValues(original));

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  /** Without `expectedUpdatedAt`, the changed fields replace whatever was saved meanwhile. */
  function sendChanges(fields: ShelterFields, expectedUpdatedAt?: string): void {
    const shelterPatch = {
      ...getChangedFields(fields, original),
      reason: reason.trim() || undefined,
      expectedUpdatedAt,
    };
    void sendContribution({
      send: () =>
        updateShelter({
          id: shelter.id,
          shelterPatch,
        }).unwrap(),
      successMessage: t('wizard.edit.done'),
      onSuccess: () => setIsSaved(true),
      onError: error => {
        const isConflict = isApiError(error) && error.code === 'review_conflict';
        setConflictingFields(isConflict ? fields : null);
        return isConflict;
      },
      retry: form.handleSubmit(saveChanges),
    });
  }

  function saveChanges(fields: ShelterFields): void {
    sendChanges(fields, original.updatedAt);
  }

  function overwriteChanges(fields: ShelterFields): void {
    setConflictingFields(null);
    sendChanges(fields);
  }

  return (
    <>
      <WizardFrame
        mode="edit"
        form={form}
        stepIndex={stepIndex}
        onStepChange={setStepIndex}
        isSending={isSending}
        onSubmit={saveChanges}
        reviewControls={
          isCorrection && (
            <TextField
              label={t('wizard.edit.reason')}
              hint={t('wizard.edit.reasonHint')}
              maxLength={MAX_COMMENT_LENGTH}
              value={reason}
              onChangeText={setReason}
            />
          )
        }
        reviewNote={
          shelter.status === 'verified' && !isCorrection ? t('wizard.edit.note') : undefined
        }
      />
      <ConfirmDialog
        isVisible={conflictingFields !== null}
        title={t('wizard.edit.conflict.title')}
        message={t('wizard.edit.conflict.message')}
        confirmLabel={t('wizard.edit.conflict.confirm')}
        cancelLabel={t('discardChanges.cancel')}
        onConfirm={() => conflictingFields && overwriteChanges(conflictingFields)}
        onCancel={() => setConflictingFields(null)}
      />
      <ConfirmDialog
        isVisible={blockedAction !== null}
        isDestructive
        title={t('discardChanges.title')}
        message={t('discardChanges.message')}
        confirmLabel={t('discardChanges.confirm')}
        cancelLabel={t('discardChanges.cancel')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </>
  );
}
