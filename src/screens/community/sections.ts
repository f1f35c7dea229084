import type { IconName } from '../../components/common';

export const CONTRIBUTION_SECTIONS = [
  'shelters',
  'media',
  'ratings',
  'reports',
  'notices',
  'blocks',
] as const;

export type ContributionSection = (typeof CONTRIBUTION_SECTIONS)[number];

export const SECTION_ICONS: Record<ContributionSection, IconName> = {
  shelters: 'home-plus',
  media: 'image-multiple',
  ratings: 'star',
  reports: 'flag',
  notices: 'shield-check',
  blocks: 'account-cancel',
};
