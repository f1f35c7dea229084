import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, ModalSheet, Section, Text, type IconName } from '../../components/common';
import type { ShelterAppearance } from '../../components/shelters/shelterAppearance';
import { StatusPin } from '../../components/shelters/ShelterPin';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  MAP_STYLE_PREFERENCES,
  mapStyleChosen,
  selectMapStylePreference,
  type MapStylePreference,
} from '../../store/slices/mapSlice';
import { spacing } from '../../theme';

const STYLE_ICONS: Record<MapStylePreference, IconName> = {
  auto: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
  satellite: 'satellite-variant',
};

const LEGEND: ShelterAppearance[] = [
  'open',
  'verified',
  'unverified',
  'disputed',
  'full',
  'closed',
];

interface MapStyleSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function MapStyleSheet({ isVisible, onClose }: MapStyleSheetProps): ReactNode {
  const { t } = useTranslation('shelters');
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectMapStylePreference);

  const chooseStyle = (style: MapStylePreference): void => {
    dispatch(mapStyleChosen(style));
    onClose();
  };

  return (
    <ModalSheet isVisible={isVisible} title={t('map.style.title')} onClose={onClose}>
      <ChipGroup>
        {MAP_STYLE_PREFERENCES.map(style => (
          <Chip
            key={style}
            role="radio"
            label={t(`map.style.${style}`)}
            icon={STYLE_ICONS[style]}
            isSelected={style === preference}
            onPress={() => chooseStyle(style)}
          />
        ))}
      </ChipGroup>
      <Section title={t('map.legend.title')}>
        <View>
          {LEGEND.map(appearance => (
            <View key={appearance} style={styles.legendRow}>
              <StatusPin appearance={appearance} />
              <Text style={styles.legendText}>{t(`map.legend.${appearance}`)}</Text>
            </View>
          ))}
        </View>
      </Section>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendText: { flex: 1 },
});
