import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, Screen } from '../../components/common';
import { spacing } from '../../theme';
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
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('contributions.title')}
        showsHorizontalScrollIndicator={false}
        style={styles.sections}
        contentContainerStyle={styles.sectionsContent}
      >
        {CONTRIBUTION_SECTIONS.map(value => (
          <Chip
            key={value}
            role="radio"
            label={t(`contributions.sections.${value}`)}
            isSelected={value === section}
            onPress={() => setSection(value)}
          />
        ))}
      </ScrollView>
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { flexGrow: 0, flexShrink: 0 },
  sectionsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
