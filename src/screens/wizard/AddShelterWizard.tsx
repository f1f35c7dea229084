import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { isApiError } from '../../api/apiError';
import { ConfirmDialog, IconButton } from '../../components/common';
import { shelterFormValuesSchema, type ShelterFields } from '../../domain/shelterForm';
import { useContributionAction } from '../../hooks/useContributionAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { discardDraft } from '../../store/localMedia';
import { createDraft, draftChanged, selectDraft } from '../../store/slices/contributionsSlice';
import { submitDraft } from '../../store/submitDraft';
import { DuplicateDialog } from './DuplicateDialog';
import { useShelterForm } from './useShelterForm';
import { WizardFrame } from './WizardFrame';

/** Resumes the stored draft, or starts one, and stores every change. */
export function AddShelterWizard(): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isSending, sendContribution } = useContributionAction();
  const storedDraft = useAppSelector(selectDraft);
  const [initialDraft] = useState(() => storedDraft ?? createDraft(createUuid()));
  const { id } = initialDraft;
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);
  const [duplicateFields, setDuplicateFields] = useState<ShelterFields | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useShelterForm(initialDraft.values);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The store freezes what it receives, while the form mutates its values, so it gets a copy.
        callback: ({ values }) =>
          dispatch(draftChanged({ id, values: shelterFormValuesSchema.parse(values) })),
      }),
    [dispatch, form, id],
  );

  function changeStep(nextStepIndex: number): void {
    setStepIndex(nextStepIndex);
    dispatch(draftChanged({ id, stepIndex: nextStepIndex }));
  }

  function submitShelter(fields: ShelterFields, duplicateConfirmed: boolean): void {
    setDuplicateFields(null);
    void sendContribution({
      send: () => dispatch(submitDraft(fields, duplicateConfirmed)),
      successMessage: t('wizard.add.done'),
      onSuccess: shelterId =>
        navigation.dispatch(StackActions.replace('ShelterDetail', { shelterId })),
      retry: form.handleSubmit(currentFields => submitShelter(currentFields, duplicateConfirmed)),
      onError(error) {
        const isDuplicate = isApiError(error) && error.code === 'possible_duplicate';
        setDuplicateFields(isDuplicate ? fields : null);
        return isDuplicate;
      },
    });
  }

  function openDuplicate(shelterId: string): void {
    setDuplicateFields(null);
    navigation.dispatch(StackActions.push('ShelterDetail', { shelterId }));
  }

  function discardAndClose(): void {
    setIsConfirmingDiscard(false);
    dispatch(discardDraft());
    navigation.goBack();
  }

  return (
    <>
      <WizardFrame
        mode="add"
        form={form}
        media={storedDraft?.media ?? []}
        stepIndex={stepIndex}
        onStepChange={changeStep}
        isSending={isSending}
        onSubmit={fields => submitShelter(fields, false)}
        reviewNote={t('wizard.add.note')}
        subtitle={storedDraft ? t('wizard.draft.saved') : undefined}
        headerAction={
          storedDraft && (
            <IconButton
              icon="trash-can-outline"
              color="textSecondary"
              label={t('wizard.draft.discard')}
              isDisabled={isSending}
              onPress={() => setIsConfirmingDiscard(true)}
            />
          )
        }
      />
      {duplicateFields && (
        <DuplicateDialog
          fields={duplicateFields}
          onOpenShelter={openDuplicate}
          onConfirm={() => submitShelter(duplicateFields, true)}
          onCancel={() => setDuplicateFields(null)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t('wizard.draft.discardTitle')}
        message={t('wizard.draft.discardMessage')}
        confirmLabel={t('discardChanges.confirm')}
        onConfirm={discardAndClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
