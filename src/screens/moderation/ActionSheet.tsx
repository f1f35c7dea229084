import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isApiError } from '../../api/apiError';
import {
  Button,
  Chip,
  ChipGroup,
  ModalSheet,
  Notice,
  showSuccessToast,
  Text,
  TextField,
} from '../../components/common';
import { MAX_COMMENT_LENGTH } from '../../domain/contributions';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import type translations from '../../i18n/locales/en/moderation.json';
import { useAppDispatch } from '../../store/hooks';
import { submitAction, type ActionKind, type ActionRequest } from './actionRequest';

type SuggestedReason = keyof typeof translations.suggestedReasons;

/** The actions that take something from a user. They require a reason and suggest some. */
const SUGGESTED_REASONS: Partial<Record<ActionKind, SuggestedReason[]>> = {
  hide: ['notShelter', 'closed', 'unsafe', 'private'],
  remove_media: ['personal', 'offensive', 'unrelated'],
  remove_comment: ['personal', 'offensive', 'spam'],
  suspend: ['falseReports', 'offensive', 'spam'],
};

interface ActionSheetProps {
  request: ActionRequest;
  onClose: () => void;
  /** Called after `onClose` when the action succeeded. */
  onCompleted?: (kind: ActionKind) => void;
}

/** Explains an action, asks for its reason and submits it. */
export function ActionSheet({ request, onClose, onCompleted }: ActionSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [reason, setReason] = useState('');
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const { kind, subjectName } = request;
  const suggestions = SUGGESTED_REASONS[kind]?.map(key => t(`suggestedReasons.${key}`));
  const isReasonMissing = suggestions !== undefined && reason.trim() === '';
  const hasConflict =
    isApiError(error) && (error.code === 'review_conflict' || error.status === 404);

  async function confirmAction(): Promise<void> {
    setHasTriedSubmit(true);
    if (isReasonMissing) {
      return;
    }
    setIsSubmitting(true);
    try {
      await dispatch(submitAction(request, reason));
      onClose();
      showSuccessToast(t(`actions.${kind}.done`));
      onCompleted?.(kind);
    } catch (submitError) {
      setError(submitError);
      setIsSubmitting(false);
    }
  }

  const footer = hasConflict ? (
    <Button label={t('conflict.review')} onPress={onClose} style={styles.button} />
  ) : (
    <Button
      label={t(`actions.${kind}.confirm`)}
      variant={suggestions ? 'danger' : 'primary'}
      isLoading={isSubmitting}
      isDisabled={!isOnline}
      onPress={confirmAction}
      style={styles.button}
    />
  );

  function renderProblem(): ReactNode {
    if (hasConflict) {
      return <Notice tone="danger" title={t('conflict.title')} message={t('conflict.message')} />;
    }
    if (!isOnline) {
      return <Notice tone="warning" icon="cloud-off-outline" message={t('offlineAction')} />;
    }
    return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
  }

  return (
    <ModalSheet isVisible title={t(`actions.${kind}.title`)} onClose={onClose} footer={footer}>
      {renderProblem()}
      <Text color="textSecondary">{t(`actions.${kind}.message`, { name: subjectName })}</Text>
      {suggestions && (
        <ChipGroup>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              role="radio"
              label={suggestion}
              isSelected={reason === suggestion}
              onPress={() => setReason(suggestion)}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        label={t(suggestions ? 'reason.required' : 'reason.optional')}
        value={reason}
        onChangeText={setReason}
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        hint={t('reason.hint')}
        error={hasTriedSubmit && isReasonMissing ? t('reason.missing') : undefined}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
