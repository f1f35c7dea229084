import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReportShelterMutation, useUpdateReportMutation } from '../../api/generated/api';
import { MAX_COMMENT_LENGTH, REPORT_REASONS, type ReportReason } from '../../domain/contributions';
import { useContributionAction } from '../../hooks/useContributionAction';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { Chip, ChipGroup, FieldError, Section, TextField, type IconName } from '../common';
import { FormSheet } from './FormSheet';

export const REPORT_REASON_ICONS: Record<ReportReason, IconName> = {
  closed: 'door-closed-lock',
  wrong_location: 'map-marker-off-outline',
  unsafe: 'alert-outline',
  duplicate: 'content-duplicate',
  inappropriate_media: 'image-off-outline',
  other: 'dots-horizontal',
};

interface ReportSheetProps {
  shelter: { id: string; name: string };
  /** The report to edit. Without it, the sheet files a new one. */
  report?: { id: string; reason: ReportReason; note: string | null };
  onClose: () => void;
}

export function ReportSheet({ shelter, report, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation('community');
  const [reportShelter] = useReportShelterMutation();
  const [updateReport] = useUpdateReportMutation();
  const { isSending, sendContribution } = useContributionAction();
  const initialNote = report?.note ?? '';
  const [reason, setReason] = useState(report?.reason);
  const [note, setNote] = useState(initialNote);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const retry = useLatestCallback(submitReport);

  function submitReport(): void {
    setWasSubmitted(true);
    if (reason !== undefined) {
      const reportInput = { reason, note: note.trim() || null };
      void sendContribution<unknown>({
        send: () =>
          report
            ? updateReport({ id: report.id, reportInput }).unwrap()
            : reportShelter({ id: shelter.id, reportInput }).unwrap(),
        successMessage: t('reports.saved'),
        onSuccess: onClose,
        retry,
      });
    }
  }

  return (
    <FormSheet
      title={t(report ? 'reports.edit' : 'reports.sheetTitle')}
      subtitle={shelter.name}
      submitLabel={t('reports.submit')}
      isSending={isSending}
      hasUnsavedText={note !== initialNote}
      onSubmit={submitReport}
      onClose={onClose}
    >
      <Section title={t('reports.reason')}>
        <View role="radiogroup" aria-label={t('reports.reason')}>
          <ChipGroup>
            {REPORT_REASONS.map(value => (
              <Chip
                key={value}
                role="radio"
                label={t(`reports.reasons.${value}`)}
                icon={REPORT_REASON_ICONS[value]}
                isSelected={value === reason}
                onPress={() => setReason(value)}
              />
            ))}
          </ChipGroup>
        </View>
        <FieldError
          message={
            wasSubmitted && reason === undefined ? t('validation.reasonRequired') : undefined
          }
        />
      </Section>
      <TextField
        label={t('reports.note')}
        hint={t('reports.noteHint')}
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </FormSheet>
  );
}
