import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputInstance } from 'react-native';

import { MIN_QUERY_LENGTH, type PlaceSuggestion } from '../../hooks/usePlaceSuggestions';
import { createThemedStyles, radius, shadows, sizes, spacing, useTheme } from '../../theme';
import { Icon, IconButton } from '../common';
import { PlaceSuggestionList } from './PlaceSuggestionList';

const MAX_QUERY_LENGTH = 100;

const isSearchable = (text: string): boolean => text.trim().length >= MIN_QUERY_LENGTH;

interface PlaceSearchProps {
  onSelect: (place: PlaceSuggestion) => void;
  onSuggestionsToggle?: (isOpen: boolean) => void;
  /** Focuses the field on mount, or when it becomes true. */
  shouldFocus?: boolean;
  /** Uses a shadow instead of a border, for use on a map. */
  isFloating?: boolean;
  /** A control at the end of the field. */
  trailing?: ReactNode;
}

/** A search field with its suggestions below it. The field is cleared after a selection. */
export function PlaceSearch({
  onSelect,
  onSuggestionsToggle,
  shouldFocus = false,
  isFloating = false,
  trailing,
}: PlaceSearchProps): ReactNode {
  const { t } = useTranslation(['shelters', 'common']);
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInputInstance>(null);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const query = text.trim();
  const surfaceStyle = isFloating ? styles.floating : styles.outlined;

  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [shouldFocus]);

  const changeText = (nextText: string): void => {
    setText(nextText);
    setIsSubmitted(false);
    onSuggestionsToggle?.(isSearchable(nextText));
  };

  const selectPlace = (place: PlaceSuggestion): void => {
    changeText('');
    inputRef.current?.blur();
    onSelect(place);
  };

  return (
    <View style={styles.container}>
      <View style={[styles.field, surfaceStyle]}>
        <Icon name="magnify" color="textSecondary" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colors.textSecondary}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => setIsSubmitted(true)}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={1.5}
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            label={t('search.clear')}
            color="textSecondary"
            onPress={() => changeText('')}
          />
        )}
        {text === '' && trailing}
      </View>
      {isSearchable(text) && (
        <View style={[styles.suggestions, surfaceStyle]}>
          <PlaceSuggestionList
            query={query}
            shouldSelectFirst={isSubmitted}
            onSelect={selectPlace}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
  },
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  outlined: {
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: spacing.sm,
    paddingRight: 0,
    paddingVertical: 0,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  suggestions: { overflow: 'hidden', borderRadius: radius.card },
}));
