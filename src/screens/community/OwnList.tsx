import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, type ButtonProps } from '../../components/common';
import { PagedList } from '../../components/community/PagedList';
import { SECTION_ICONS, type ContributionSection } from './sections';

/** The sections whose contributions start on a shelter's detail screen. */
const SHELTER_SECTIONS: ContributionSection[] = ['media', 'ratings', 'reports'];

interface OwnListProps<Item> extends Omit<ComponentProps<typeof PagedList<Item>>, 'emptyState'> {
  section: ContributionSection;
  emptyAction?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

/** The list of one section of My Contributions. */
export function OwnList<Item>({
  section,
  emptyAction,
  ...listProps
}: OwnListProps<Item>): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapAction = {
    label: t('contributions.findShelter'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
  };
  const emptyState = (
    <EmptyState
      icon={SECTION_ICONS[section]}
      title={t(`contributions.empty.${section}.title`)}
      message={t(`contributions.empty.${section}.message`)}
      action={SHELTER_SECTIONS.includes(section) ? mapAction : emptyAction}
    />
  );
  return <PagedList {...listProps} emptyState={emptyState} bottomInset={insets.bottom} />;
}
