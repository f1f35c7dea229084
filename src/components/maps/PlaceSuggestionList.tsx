import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlaceSuggestions, type PlaceSuggestion } from '../../hooks/usePlaceSuggestions';
import { sizes, spacing, useTheme } from '../../theme';
import { Button, Icon, Text, Touchable } from '../common';

/** Leaves room for the keyboard. */
const MAX_WINDOW_FRACTION = 0.38;

interface PlaceSuggestionListProps {
  query: string;
  /** Selects the best suggestion as soon as the search for `query` has finished. */
  shouldSelectFirst: boolean;
  onSelect: (place: PlaceSuggestion) => void;
}

export function PlaceSuggestionList({
  query,
  shouldSelectFirst,
  onSelect,
}: PlaceSuggestionListProps): ReactNode {
  const { t } = useTranslation(['shelters', 'common']);
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { suggestions, status, retry } = usePlaceSuggestions(query);
  const placeToSelect = shouldSelectFirst && status === 'complete' ? suggestions[0] : undefined;
  const hasMessage = suggestions.length === 0 || status === 'offline' || status === 'failed';

  const selectPlace = useEffectEvent(onSelect);
  useEffect(() => {
    if (placeToSelect) {
      selectPlace(placeToSelect);
    }
  }, [placeToSelect]);

  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight: height * MAX_WINDOW_FRACTION }}
      contentContainerStyle={styles.list}
    >
      {suggestions.map(place => (
        <Touchable
          key={`${place.label}:${place.lat}:${place.lon}`}
          aria-label={place.locality ? `${place.name}, ${place.locality}` : place.name}
          onPress={() => onSelect(place)}
          style={styles.row}
        >
          <Icon
            name={place.shelterId ? 'shield-home-outline' : 'map-marker-outline'}
            size={22}
            color={place.shelterId ? 'primary' : 'textSecondary'}
          />
          <View style={styles.label}>
            <Text variant="bodyStrong">{place.name}</Text>
            {place.locality ? (
              <Text variant="secondary" color="textSecondary">
                {place.locality}
              </Text>
            ) : null}
          </View>
        </Touchable>
      ))}
      {hasMessage && (
        <View aria-live="polite" style={styles.row}>
          {status === 'searching' && <ActivityIndicator aria-hidden color={colors.primary} />}
          <Text variant="secondary" color="textSecondary" style={styles.label}>
            {t(`search.status.${status}`)}
          </Text>
          {status === 'failed' && (
            <Button label={t('common:actions.retry')} variant="text" isCompact onPress={retry} />
          )}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
