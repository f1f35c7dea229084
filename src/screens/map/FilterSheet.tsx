import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Chip, ChipGroup, ModalSheet, Section, Text } from '../../components/common';
import { HAZARDS } from '../../domain/hazards';
import { ACCOMMODATION_KEYS } from '../../domain/shelter';
import {
  canMatchUnknown,
  countActiveFilters,
  EMPTY_FILTER,
  rankTags,
} from '../../domain/shelterFilter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { filterChanged, selectShelterFilter } from '../../store/slices/mapSlice';
import { selectCachedShelters } from '../../store/slices/shelterCacheSlice';
import { useFilterChips, type FilterChip } from './useFilterChips';

const MAX_SUGGESTED_TAG_COUNT = 24;

function ChipSection({ title, chips }: { title: string; chips: FilterChip[] }): ReactNode {
  return (
    <Section title={title}>
      <ChipGroup>
        {chips.map(chip => (
          <Chip key={chip.label} {...chip} />
        ))}
      </ChipGroup>
    </Section>
  );
}

/** Changes apply at once, so closing the sheet in any way keeps them. */
export function FilterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['shelters', 'common']);
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectShelterFilter);
  const cachedShelters = useAppSelector(selectCachedShelters);
  const chips = useFilterChips();
  const [initialTags] = useState(filter.tags);
  const tags = [
    ...new Set([...rankTags(cachedShelters).slice(0, MAX_SUGGESTED_TAG_COUNT), ...initialTags]),
  ];

  const footer = (
    <>
      <Button
        label={t('common:actions.clear')}
        accessibilityLabel={t('filter.clear')}
        variant="secondary"
        isDisabled={countActiveFilters(filter) === 0}
        onPress={() => dispatch(filterChanged(EMPTY_FILTER))}
      />
      <Button label={t('filter.apply')} onPress={onClose} style={styles.apply} />
    </>
  );

  return (
    <ModalSheet isVisible title={t('filter.title')} onClose={onClose} footer={footer}>
      <ChipSection title={t('filter.status')} chips={[chips.openNow, chips.verifiedOnly]} />
      <ChipSection
        title={t('filter.accommodation')}
        chips={ACCOMMODATION_KEYS.map(chips.getAccommodationChip)}
      />
      <ChipSection title={t('filter.hazards')} chips={HAZARDS.map(chips.getHazardChip)} />
      {tags.length > 0 && (
        <ChipSection title={t('filter.tags')} chips={tags.map(chips.getTagChip)} />
      )}
      {canMatchUnknown(filter) && (
        <Section title={t('filter.missingDetails')}>
          <ChipGroup>
            <Chip
              label={t('filter.includeUnknown')}
              icon="help-circle-outline"
              isSelected={filter.includeUnknown}
              onPress={() => dispatch(filterChanged({ includeUnknown: !filter.includeUnknown }))}
            />
          </ChipGroup>
          <Text variant="secondary" color="textSecondary">
            {t('filter.includeUnknownHint')}
          </Text>
        </Section>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  apply: { flex: 1 },
});
