import { useState, type ReactNode } from 'react';

import { useOwnRatingPagesInfiniteQuery } from '../../api/communityApi';
import { useDeleteRatingMutation, type OwnRating } from '../../api/generated/api';
import { IconTile, Text } from '../../components/common';
import { RatingSheet } from '../../components/community/RatingSheet';
import { Stars } from '../../components/community/Stars';
import { usePages } from '../../hooks/usePages';
import { ContributionCard } from './ContributionCard';
import { OwnList } from './OwnList';
import { useStatusPills } from './useStatusPills';

function OwnRatingCard({ rating, onEdit }: { rating: OwnRating; onEdit: () => void }): ReactNode {
  const statusPills = useStatusPills();
  const [deleteRating] = useDeleteRatingMutation();
  return (
    <ContributionCard
      shelterId={rating.shelterId}
      shelterName={rating.shelterName}
      createdAt={rating.createdAt}
      leading={<IconTile icon="star" tone="warning" size={48} />}
      status={statusPills.attachment[rating.shelterStatus]}
      onEdit={rating.shelterStatus === 'hidden' ? undefined : onEdit}
      deletion={{ action: 'deleteRating', send: () => deleteRating({ id: rating.id }).unwrap() }}
    >
      <Stars value={rating.stars} size={20} />
      {rating.comment ? <Text>{rating.comment}</Text> : null}
    </ContributionCard>
  );
}

export function OwnRatingList(): ReactNode {
  const pages = usePages(useOwnRatingPagesInfiniteQuery());
  const [edited, setEdited] = useState<OwnRating | null>(null);
  return (
    <>
      <OwnList
        section="ratings"
        pages={pages}
        getItemId={rating => rating.id}
        renderItem={rating => <OwnRatingCard rating={rating} onEdit={() => setEdited(rating)} />}
      />
      {edited && (
        <RatingSheet
          shelter={{ id: edited.shelterId, name: edited.shelterName }}
          rating={edited}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
