import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../../components/common';
import { useNow } from '../../../hooks/useNow';
import { AccommodationGrid } from '../../shelter/AccommodationGrid';
import { ShelterFacts } from '../../shelter/ShelterFacts';
import { LogRow } from '../log/LogRow';
import { AccountRow } from './AccountRow';
import { CommentSection } from './CommentSection';
import { DuplicateSection } from './DuplicateSection';
import { MediaSection } from './MediaSection';
import { OtherActions } from './OtherActions';
import { ReportSection } from './ReportSection';
import { ReviewHeading } from './ReviewHeading';
import type { ReviewSectionProps } from './reviewSection';

export function ReviewContent(props: ReviewSectionProps): ReactNode {
  const { t } = useTranslation('moderation');
  const now = useNow();
  const { history, owner, shelter } = props.item;

  return (
    <>
      <ReviewHeading item={props.item} />
      <ReportSection {...props} />
      <DuplicateSection {...props} />
      <MediaSection {...props} />
      <ShelterFacts shelter={shelter} />
      <AccommodationGrid accommodation={shelter.accommodation} />
      <CommentSection {...props} />
      {owner && (
        <Section title={t('item.owner')}>
          <Card>
            <AccountRow account={owner} onRequest={props.onRequest} />
          </Card>
        </Section>
      )}
      <OtherActions {...props} />
      {history.length > 0 && (
        <Section title={t('item.history')}>
          <Card isList>
            {history.map(entry => (
              <LogRow key={entry.id} entry={entry} now={now} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
