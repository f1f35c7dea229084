import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../../components/common';
import { MAP_STYLE_PREFERENCES, type MapStylePreference } from '../../store/slices/mapSlice';
import { createThemedStyles, radius, spacing } from '../../theme';

const STYLE_ICONS: Record<MapStylePreference, IconName> = {
  auto: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
  satellite: 'satellite-variant',
};

/** Above this font scale, four labels no longer fit in one row. */
const MAX_ONE_ROW_FONT_SCALE = 1.15;

interface MapStylePickerProps {
  value: MapStylePreference;
  onChange: (value: MapStylePreference) => void;
}

export function MapStylePicker({ value, onChange }: MapStylePickerProps): ReactNode {
  const { t } = useTranslation('shelters');
  const styles = useStyles();
  const flexBasis = useWindowDimensions().fontScale > MAX_ONE_ROW_FONT_SCALE ? '40%' : '20%';

  return (
    <View role="radiogroup" aria-label={t('map.style.title')} style={styles.tiles}>
      {MAP_STYLE_PREFERENCES.map(style => {
        const isSelected = style === value;
        const color = isSelected ? 'info' : 'textSecondary';
        return (
          <Touchable
            key={style}
            role="radio"
            aria-label={t(`map.style.${style}`)}
            aria-checked={isSelected}
            onPress={() => onChange(style)}
            style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
          >
            <Icon name={STYLE_ICONS[style]} size={26} color={color} />
            <Text variant="captionStrong" color={color} align="center">
              {t(`map.style.${style}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.infoTint },
}));
