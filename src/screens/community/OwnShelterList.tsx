import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnShelterPagesInfiniteQuery } from '../../api/communityApi';
import { useDeleteShelterMutation, type OwnShelter } from '../../api/generated/api';
import { IconTile, Notice } from '../../components/common';
import { useOpenShelterWizard } from '../../hooks/useOpenShelterWizard';
import { usePages } from '../../hooks/usePages';
import { CATEGORY_ICONS } from '../../theme/icons';
import { ContributionCard } from './ContributionCard';
import { OwnList } from './OwnList';
import { useStatusPills } from './useStatusPills';

function OwnShelterCard({ shelter }: { shelter: OwnShelter }): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const status = useStatusPills().shelter[shelter.status];
  const [deleteShelter] = useDeleteShelterMutation();
  return (
    <ContributionCard
      shelterId={shelter.id}
      shelterName={shelter.name}
      createdAt={shelter.createdAt}
      leading={<IconTile icon={CATEGORY_ICONS[shelter.category]} tone={status.tone} size={48} />}
      status={status}
      onEdit={() => navigation.navigate('ShelterWizard', { shelterId: shelter.id })}
      deletion={{ action: 'deleteShelter', send: () => deleteShelter({ id: shelter.id }).unwrap() }}
    >
      {shelter.moderationReason ? (
        <Notice
          icon="message-text-outline"
          title={t('contributions.moderatorNote')}
          message={shelter.moderationReason}
        />
      ) : null}
      {shelter.moderationAction === 'auto_hide' && (
        <Notice message={t('contributions.autoHidden')} />
      )}
    </ContributionCard>
  );
}

export function OwnShelterList(): ReactNode {
  const { t } = useTranslation('community');
  const openWizard = useOpenShelterWizard();
  const pages = usePages(useOwnShelterPagesInfiniteQuery());
  return (
    <OwnList
      section="shelters"
      pages={pages}
      getItemId={shelter => shelter.id}
      renderItem={shelter => <OwnShelterCard shelter={shelter} />}
      emptyAction={{ label: t('addShelter'), icon: 'plus', onPress: openWizard }}
    />
  );
}
