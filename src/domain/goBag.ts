/** The 14 items of Ready.gov's basic emergency supply kit. */
export const ESSENTIAL_ITEM_IDS = [
  'water',
  'food',
  'radio',
  'flashlight',
  'first_aid',
  'batteries',
  'whistle',
  'masks',
  'sheeting',
  'sanitation',
  'wrench',
  'can_opener',
  'maps',
  'phone',
] as const;

export type EssentialItemId = (typeof ESSENTIAL_ITEM_IDS)[number];

export const MAX_CUSTOM_ITEM_COUNT = 50;
export const MAX_ITEM_LABEL_LENGTH = 60;

export interface ChecklistItem {
  id: string;
  label: string;
  done: boolean;
}

export interface GoBag {
  packedEssentialIds: EssentialItemId[];
  customItems: ChecklistItem[];
}

export interface GoBagProgress {
  packedCount: number;
  totalCount: number;
}

export function getGoBagProgress({ packedEssentialIds, customItems }: GoBag): GoBagProgress {
  return {
    packedCount: packedEssentialIds.length + customItems.filter(item => item.done).length,
    totalCount: ESSENTIAL_ITEM_IDS.length + customItems.length,
  };
}
