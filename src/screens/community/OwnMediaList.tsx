import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOwnMediaPagesInfiniteQuery } from '../../api/communityApi';
import { useDeleteMediaMutation, type MediaItem, type OwnMedia } from '../../api/generated/api';
import { MediaThumbnail } from '../../components/community/MediaThumbnail';
import { usePages } from '../../hooks/usePages';
import { ContributionCard } from './ContributionCard';
import { OwnList } from './OwnList';
import { ReplaceMediaSheet } from './ReplaceMediaSheet';
import { useStatusPills } from './useStatusPills';

function OwnMediaCard({
  media,
  shelterName,
  shelterStatus,
  onEdit,
}: OwnMedia & { onEdit: () => void }): ReactNode {
  const statusPills = useStatusPills();
  const [deleteMedia] = useDeleteMediaMutation();
  return (
    <ContributionCard
      shelterId={media.shelterId}
      shelterName={shelterName}
      createdAt={media.createdAt}
      leading={<MediaThumbnail media={media} style={styles.thumbnail} />}
      status={statusPills.attachment[shelterStatus]}
      onEdit={shelterStatus === 'hidden' ? undefined : onEdit}
      deletion={{ action: 'deleteMedia', send: () => deleteMedia({ id: media.id }).unwrap() }}
    />
  );
}

export function OwnMediaList(): ReactNode {
  const pages = usePages(useOwnMediaPagesInfiniteQuery());
  const [edited, setEdited] = useState<MediaItem | null>(null);

  return (
    <>
      <OwnList
        section="media"
        pages={pages}
        getItemId={item => item.media.id}
        renderItem={item => <OwnMediaCard {...item} onEdit={() => setEdited(item.media)} />}
      />
      {edited && <ReplaceMediaSheet media={edited} onClose={() => setEdited(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 72 } });
