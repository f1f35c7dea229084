import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipTabs, Screen } from '../../components/common';
import { BlockedUserList } from './BlockedUserList';
import { OwnMediaList } from './OwnMediaList';
import { OwnNoticeList } from './OwnNoticeList';
import { OwnRatingList } from './OwnRatingList';
import { OwnReportList } from './OwnReportList';
import { OwnShelterList } from './OwnShelterList';
import { CONTRIBUTION_SECTIONS, type ContributionSection } from './sections';

const LISTS: Record<ContributionSection, ComponentType> = {
  shelters: OwnShelterList,
  media: OwnMediaList,
  ratings: OwnRatingList,
  reports: OwnReportList,
  notices: OwnNoticeList,
  blocks: BlockedUserList,
};

export function MyContributionsScreen(): ReactNode {
  const { t } = useTranslation('community');
  const [section, setSection] = useState<ContributionSection>('shelters');
  const List = LISTS[section];
  return (
    <Screen title={t('contributions.title')} isScrollable={false}>
      <ChipTabs
        label={t('contributions.title')}
        tabs={CONTRIBUTION_SECTIONS.map(value => ({
          value,
          label: t(`contributions.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      <List />
    </Screen>
  );
}
