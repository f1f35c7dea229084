import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOwnReportPagesInfiniteQuery } from '../../api/communityApi';
import { useDeleteReportMutation, type OwnReport } from '../../api/generated/api';
import { IconTile, Text } from '../../components/common';
import { REPORT_REASON_ICONS, ReportSheet } from '../../components/community/ReportSheet';
import { usePages } from '../../hooks/usePages';
import { ContributionCard } from './ContributionCard';
import { OwnList } from './OwnList';
import { useStatusPills } from './useStatusPills';

function OwnReportCard({ report, onEdit }: { report: OwnReport; onEdit: () => void }): ReactNode {
  const { t } = useTranslation('community');
  const statusPills = useStatusPills();
  const [deleteReport] = useDeleteReportMutation();
  return (
    <ContributionCard
      shelterId={report.shelterId}
      shelterName={report.shelterName}
      createdAt={report.createdAt}
      leading={<IconTile icon={REPORT_REASON_ICONS[report.reason]} size={48} />}
      status={statusPills.report[report.state]}
      onEdit={report.state === 'open' ? onEdit : undefined}
      deletion={{ action: 'deleteReport', send: () => deleteReport({ id: report.id }).unwrap() }}
    >
      <View>
        <Text variant="label">{t(`reports.reasons.${report.reason}`)}</Text>
        {report.note ? <Text color="textSecondary">{report.note}</Text> : null}
      </View>
    </ContributionCard>
  );
}

export function OwnReportList(): ReactNode {
  const pages = usePages(useOwnReportPagesInfiniteQuery());
  const [edited, setEdited] = useState<OwnReport | null>(null);
  return (
    <>
      <OwnList
        section="reports"
        pages={pages}
        getItemId={report => report.id}
        renderItem={report => <OwnReportCard report={report} onEdit={() => setEdited(report)} />}
      />
      {edited && (
        <ReportSheet
          shelter={{ id: edited.shelterId, name: edited.shelterName }}
          report={edited}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
