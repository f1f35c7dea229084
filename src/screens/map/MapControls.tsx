import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton } from '../../components/common';
import { getDistanceMeters } from '../../domain/coordinates';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import type { ListOrigin } from '../../hooks/useListOrigin';
import { sizes, spacing } from '../../theme';
import { MapStyleSheet } from './MapStyleSheet';
import type { MapCamera } from './useMapCamera';

/** How far the centre must be from the origin, as a fraction of the map's width. */
const SEARCH_AREA_THRESHOLD = 0.2;

function isAwayFromOrigin({ region, isFollowing }: MapCamera, origin: ListOrigin | null): boolean {
  const thresholdPoint = {
    lat: region.lat,
    lon: region.lon + region.lonDelta * SEARCH_AREA_THRESHOLD,
  };
  return (
    !isFollowing &&
    (origin === null ||
      getDistanceMeters(region, origin) > getDistanceMeters(region, thresholdPoint))
  );
}

interface MapControlsProps {
  /** The height of the sheet that the controls sit above. */
  bottom: number;
  /** Puts the buttons side by side. */
  isCompact: boolean;
  camera: MapCamera;
  origin: ListOrigin | null;
  onSearchArea: () => void;
  onRecenter: () => void;
}

export function MapControls({
  bottom,
  isCompact,
  camera,
  origin,
  onSearchArea,
  onRecenter,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation('shelters');
  const { position } = useDeviceLocation();
  const [isStyleSheetOpen, setIsStyleSheetOpen] = useState(false);
  const isOnDevice = camera.isFollowing && origin?.kind === 'device';

  return (
    <View style={[styles.controls, isCompact && styles.compact, { bottom: bottom + spacing.md }]}>
      <View style={styles.searchArea}>
        {isAwayFromOrigin(camera, origin) && (
          <Chip label={t('map.searchArea')} icon="magnify" isFloating onPress={onSearchArea} />
        )}
      </View>
      <View style={[styles.buttons, isCompact && styles.buttonRow]}>
        <IconButton
          icon="layers-outline"
          variant="floating"
          label={t('map.style.title')}
          onPress={() => setIsStyleSheetOpen(true)}
        />
        <IconButton
          icon={position ? 'crosshairs-gps' : 'crosshairs-question'}
          variant="floating"
          color={isOnDevice ? 'primary' : 'text'}
          label={t('map.recenter')}
          onPress={onRecenter}
        />
      </View>
      <MapStyleSheet isVisible={isStyleSheetOpen} onClose={() => setIsStyleSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.lg + sizes.touchTarget,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  searchArea: {
    flex: 1,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  compact: { left: spacing.sm },
  buttonRow: { flexDirection: 'row' },
  buttons: { gap: spacing.sm, pointerEvents: 'box-none' },
});
