import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRateShelterMutation } from '../../api/generated/api';
import { MAX_COMMENT_LENGTH } from '../../domain/contributions';
import { useContributionAction } from '../../hooks/useContributionAction';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { FieldError, TextField } from '../common';
import { FormSheet } from './FormSheet';
import { StarInput } from './Stars';

interface RatingSheetProps {
  shelter: { id: string; name: string };
  /** The user's current rating, which saving replaces. */
  rating?: { stars: number; comment: string | null } | null;
  onClose: () => void;
}

export function RatingSheet({ shelter, rating, onClose }: RatingSheetProps): ReactNode {
  const { t } = useTranslation('community');
  const [rateShelter] = useRateShelterMutation();
  const { isSending, sendContribution } = useContributionAction();
  const initialComment = rating?.comment ?? '';
  const [stars, setStars] = useState(rating?.stars ?? 0);
  const [comment, setComment] = useState(initialComment);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const retry = useLatestCallback(submitRating);

  function submitRating(): void {
    setWasSubmitted(true);
    if (stars > 0) {
      const ratingInput = { stars, comment: comment.trim() || null };
      void sendContribution({
        send: () => rateShelter({ id: shelter.id, ratingInput }).unwrap(),
        successMessage: t('ratings.saved'),
        onSuccess: onClose,
        retry,
      });
    }
  }

  return (
    <FormSheet
      title={t(rating ? 'ratings.edit' : 'ratings.sheetTitle')}
      subtitle={shelter.name}
      submitLabel={t('ratings.submit')}
      isSending={isSending}
      hasUnsavedText={comment !== initialComment}
      onSubmit={submitRating}
      onClose={onClose}
    >
      <StarInput value={stars} onChange={setStars} />
      <FieldError
        message={wasSubmitted && stars === 0 ? t('validation.starsRequired') : undefined}
      />
      <TextField
        label={t('ratings.comment')}
        placeholder={t('ratings.commentPlaceholder')}
        hint={t('characterCount', { length: comment.length, maxLength: MAX_COMMENT_LENGTH })}
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        value={comment}
        onChangeText={setComment}
      />
    </FormSheet>
  );
}
