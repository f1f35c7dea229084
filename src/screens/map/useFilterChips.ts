import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/common';
import type { Hazard } from '../../domain/hazards';
import type { AccommodationKey } from '../../domain/shelter';
import { MAX_FILTER_TAG_COUNT, toggleValue, type ShelterFilter } from '../../domain/shelterFilter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { filterChanged, selectShelterFilter } from '../../store/slices/mapSlice';
import { ACCOMMODATION_ICONS, HAZARD_ICONS } from '../../theme/icons';

export interface FilterChip {
  label: string;
  icon: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export interface FilterChips {
  openNow: FilterChip;
  verifiedOnly: FilterChip;
  getAccommodationChip(key: AccommodationKey): FilterChip;
  getHazardChip(hazard: Hazard): FilterChip;
  getTagChip(tag: string): FilterChip;
}

/** Returns the Chip props of each filter value, for the quick filters and the filter sheet. */
export function useFilterChips(): FilterChips {
  const { t } = useTranslation(['shelters', 'common']);
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectShelterFilter);
  const changeFilter = (change: Partial<ShelterFilter>): void =>
    void dispatch(filterChanged(change));

  return {
    openNow: {
      label: t('filter.openNow'),
      icon: 'door-open',
      isSelected: filter.openNow,
      onPress: () => changeFilter({ openNow: !filter.openNow }),
    },
    verifiedOnly: {
      label: t('filter.verifiedOnly'),
      icon: 'shield-check',
      isSelected: filter.verifiedOnly,
      onPress: () => changeFilter({ verifiedOnly: !filter.verifiedOnly }),
    },
    getAccommodationChip: key => ({
      label: t(`common:accommodation.${key}`),
      icon: ACCOMMODATION_ICONS[key],
      isSelected: filter.accommodation.includes(key),
      onPress: () => changeFilter({ accommodation: toggleValue(filter.accommodation, key) }),
    }),
    getHazardChip: hazard => ({
      label: t(`common:hazards.${hazard}`),
      icon: HAZARD_ICONS[hazard],
      isSelected: filter.hazards.includes(hazard),
      onPress: () => changeFilter({ hazards: toggleValue(filter.hazards, hazard) }),
    }),
    getTagChip: tag => ({
      label: tag,
      icon: 'tag-outline',
      isSelected: filter.tags.includes(tag),
      isDisabled: !filter.tags.includes(tag) && filter.tags.length >= MAX_FILTER_TAG_COUNT,
      onPress: () => changeFilter({ tags: toggleValue(filter.tags, tag) }),
    }),
  };
}
