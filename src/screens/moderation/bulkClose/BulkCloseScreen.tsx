import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListOpenSheltersQuery, type OpenShelter } from '../../../api/generated/api';
import { Button, EmptyState, Notice, Screen, Text, TextField } from '../../../components/common';
import { PagedList } from '../../../components/community/PagedList';
import { createNameSearch } from '../../../domain/nameSearch';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { useNow } from '../../../hooks/useNow';
import { usePages } from '../../../hooks/usePages';
import { spacing } from '../../../theme';
import type { ActionRequest } from '../actionRequest';
import { ActionSheet } from '../ActionSheet';
import { OpenShelterRow } from './OpenShelterRow';

function filterShelters(shelters: OpenShelter[], searchText: string): OpenShelter[] {
  if (searchText.trim() === '') {
    return shelters;
  }
  const entries = shelters.map(shelter => ({
    shelter,
    name: `${shelter.name} ${shelter.address ?? ''}`,
  }));
  return createNameSearch(entries)(searchText).map(entry => entry.shelter);
}

export function BulkCloseScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const now = useNow();
  // The first position is kept, so that rows do not reorder while the moderator selects them.
  const [origin] = useState(useDeviceLocation().position);
  const query = useListOpenSheltersQuery(
    { lat: origin?.lat, lon: origin?.lon },
    { refetchOnMountOrArgChange: true },
  );
  const [searchText, setSearchText] = useState('');
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const [request, setRequest] = useState<ActionRequest | null>(null);

  const openIds = query.data?.items.map(shelter => shelter.id) ?? [];
  const selectedIds = openIds.filter(id => checkedIds.has(id));
  const matches = filterShelters(query.data?.items ?? [], searchText);
  const pages = usePages({
    ...query,
    currentData: query.data && { pages: [{ items: matches }] },
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: query.refetch,
  });
  const matchIds = matches.map(shelter => shelter.id);
  const areAllChecked = matchIds.every(id => checkedIds.has(id));

  function setChecked(ids: string[], isChecked: boolean): void {
    const otherIds = [...checkedIds].filter(id => !ids.includes(id));
    setCheckedIds(new Set(isChecked ? [...otherIds, ...ids] : otherIds));
  }

  function requestClose(): void {
    const subjectName = t('bulkClose.shelterCount', { count: selectedIds.length });
    setRequest({ kind: 'close', shelterIds: selectedIds, subjectName });
  }

  const header = (
    <View style={styles.header}>
      <TextField
        label={t('bulkClose.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
      />
      {query.data?.isTruncated && (
        <Notice message={t('bulkClose.truncated', { limit: openIds.length })} />
      )}
      {matchIds.length > 0 && (
        <View style={styles.summary}>
          <Text variant="label" color="textSecondary">
            {t('bulkClose.shelterCount', { count: matchIds.length })}
          </Text>
          <Button
            label={t(areAllChecked ? 'bulkClose.selectNone' : 'bulkClose.selectAll')}
            variant="text"
            isCompact
            onPress={() => setChecked(matchIds, !areAllChecked)}
          />
        </View>
      )}
    </View>
  );

  const hasOpenShelters = openIds.length > 0;
  const footer = (
    <Button
      label={
        selectedIds.length === 0
          ? t('bulkClose.selectPrompt')
          : t('bulkClose.submit', { count: selectedIds.length })
      }
      isDisabled={selectedIds.length === 0}
      onPress={requestClose}
      style={styles.footerButton}
    />
  );

  return (
    <Screen title={t('bulkClose.title')} isScrollable={false} footer={hasOpenShelters && footer}>
      <PagedList
        pages={pages}
        getItemId={item => item.id}
        header={hasOpenShelters ? header : undefined}
        renderItem={item => (
          <OpenShelterRow
            shelter={item}
            now={now}
            isSelected={checkedIds.has(item.id)}
            onToggle={() => setChecked([item.id], !checkedIds.has(item.id))}
          />
        )}
        emptyState={
          hasOpenShelters ? (
            <EmptyState icon="magnify" tone="neutral" title={t('bulkClose.noMatch')} isCompact />
          ) : (
            <EmptyState
              icon="door-closed-lock"
              title={t('bulkClose.emptyTitle')}
              message={t('bulkClose.emptyMessage')}
            />
          )
        }
      />
      {request && (
        <ActionSheet
          request={request}
          onClose={() => setRequest(null)}
          onCompleted={() => setCheckedIds(new Set())}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.sm },
  summary: {
    marginRight: -spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  footerButton: { flex: 1 },
});
