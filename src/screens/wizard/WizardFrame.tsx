import { useRef, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
} from 'react-native';

import { Button, Notice, Screen, Text } from '../../components/common';
import type { LocalMedia } from '../../domain/media';
import type { ShelterFields } from '../../domain/shelterForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaImport } from '../../hooks/useMediaImport';
import { spacing } from '../../theme';
import { FacilitiesStep } from './FacilitiesStep';
import { IdentityStep } from './IdentityStep';
import { LocationStep } from './LocationStep';
import { MediaStep } from './MediaStep';
import { ReviewStep } from './ReviewStep';
import { StepIndicator } from './StepIndicator';
import { ADD_STEPS, EDIT_STEPS, STEP_FIELDS } from './steps';
import { useAndroidBack } from './useAndroidBack';
import type { ShelterForm } from './useShelterForm';

interface WizardFrameProps {
  mode: 'add' | 'edit';
  form: ShelterForm;
  media?: LocalMedia[];
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
  isSending: boolean;
  onSubmit: (fields: ShelterFields) => void;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Explains, on the review step, what submitting does. */
  reviewNote?: string;
  /** Extra controls at the top of the review step. */
  reviewControls?: ReactNode;
}

/** The steps, their validation and their navigation, shared by adding and editing. */
export function WizardFrame(props: WizardFrameProps): ReactNode {
  const { mode, form, media, stepIndex, onStepChange, isSending, onSubmit, reviewNote } = props;
  const { t } = useTranslation(['community', 'common']);
  const isOnline = useIsOnline();
  const mediaImport = useMediaImport();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const steps = mode === 'add' ? ADD_STEPS : EDIT_STEPS;
  const step = steps[stepIndex] ?? 'review';
  const isPreparingMedia = mediaImport.pendingCount > 0;

  useAndroidBack(stepIndex > 0, () => onStepChange(stepIndex - 1));

  async function continueToNextStep(): Promise<void> {
    const fieldNames = STEP_FIELDS[step];
    // A touched field is validated on every change, so its error clears as soon as it is fixed.
    fieldNames.forEach(name => form.setValue(name, form.getValues(name), { shouldTouch: true }));
    if (fieldNames.length === 0 || (await form.trigger(fieldNames, { shouldFocus: true }))) {
      onStepChange(stepIndex + 1);
      AccessibilityInfo.announceForAccessibility(
        t(`wizard.titles.${steps[stepIndex + 1] ?? 'review'}`),
      );
    } else if (form.getFieldState('category').invalid) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }

  const submitForm = form.handleSubmit(onSubmit, errors =>
    onStepChange(steps.findIndex(name => STEP_FIELDS[name].some(fieldName => fieldName in errors))),
  );

  const footer = (
    <>
      {stepIndex > 0 && (
        <Button
          label={t('common:actions.back')}
          variant="secondary"
          isDisabled={isSending}
          onPress={() => onStepChange(stepIndex - 1)}
        />
      )}
      {step === 'review' ? (
        <Button
          label={t(`wizard.${mode}.submit`)}
          isDisabled={!isOnline}
          isLoading={isSending}
          onPress={submitForm}
          style={styles.primary}
        />
      ) : (
        <Button
          label={t('common:actions.continue')}
          isDisabled={step === 'media' && isPreparingMedia}
          onPress={continueToNextStep}
          style={styles.primary}
        />
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t(`wizard.${mode}.title`)}
        subtitle={props.subtitle}
        leading="close"
        trailing={props.headerAction}
        isScrollable={false}
        footer={footer}
      >
        <StepIndicator stepIndex={stepIndex} stepCount={steps.length} />
        <ScrollView
          key={step}
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            <Text variant="secondary" color="textSecondary">
              {t('wizard.position', { position: stepIndex + 1, stepCount: steps.length })}
            </Text>
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
              {t(`wizard.titles.${step}`)}
            </Text>
          </View>
          {step === 'location' && <LocationStep />}
          {step === 'identity' && <IdentityStep />}
          {step === 'facilities' && <FacilitiesStep />}
          {step === 'media' && <MediaStep media={media ?? []} mediaImport={mediaImport} />}
          {step === 'review' && (
            <>
              {!isOnline && (
                <Notice
                  tone="warning"
                  icon="cloud-off-outline"
                  message={t(`wizard.${mode}.offline`)}
                />
              )}
              {isOnline && reviewNote ? <Notice tone="info" message={reviewNote} /> : null}
              {props.reviewControls}
              <ReviewStep media={media} onEdit={name => onStepChange(steps.indexOf(name))} />
            </>
          )}
        </ScrollView>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  heading: { gap: 2 },
  title: { fontSize: 24, lineHeight: 30 },
  primary: { flex: 1 },
});
