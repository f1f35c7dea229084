import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModalSheet, Section, Text } from '../../components/common';
import type { ShelterAppearance } from '../../components/shelters/shelterAppearance';
import { StatusPin } from '../../components/shelters/ShelterPin';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  mapStyleChosen,
  selectMapStylePreference,
  type MapStylePreference,
} from '../../store/slices/mapSlice';
import { spacing } from '../../theme';
import { MapStylePicker } from './MapStylePicker';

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
      <MapStylePicker value={preference} onChange={chooseStyle} />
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
