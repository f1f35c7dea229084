import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button, FieldError, Text } from '../../components/common';
import { PlaceSearch } from '../../components/maps/PlaceSearch';
import { createRegion, type Coordinates, type MapRegion } from '../../domain/coordinates';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useMapStyle } from '../../hooks/useMapStyle';
import type { MapViewHandle } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, radius, spacing } from '../../theme';
import { createLocationMarker, STREET_SPAN_DEGREES } from './locationMarker';
import { useShelterField } from './useShelterForm';

const USA_REGION: MapRegion = { lat: 38, lon: -97, latDelta: 30, lonDelta: 60 };

export function LocationStep(): ReactNode {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { MapView } = useServices();
  const mapStyle = useMapStyle();
  const { status, position, requestLocation } = useDeviceLocation();
  const { value: location, error, onChange } = useShelterField('location');
  const isAnimated = !useReducedMotion();
  const mapRef = useRef<MapViewHandle>(null);
  const [positionRequestCount, setPositionRequestCount] = useState(0);

  function showLocation({ lat, lon }: Coordinates): void {
    onChange({ lat, lon });
    mapRef.current?.moveToRegion(createRegion({ lat, lon }, STREET_SPAN_DEGREES), isAnimated);
  }

  // The stored position may be from an earlier launch, so the pin waits for a fresh fix.
  const showPosition = useEffectEvent(
    () => status === 'available' && position && showLocation(position),
  );
  useEffect(() => {
    if (positionRequestCount > 0) {
      showPosition();
    }
  }, [positionRequestCount]);

  async function requestPosition(): Promise<void> {
    await requestLocation();
    setPositionRequestCount(count => count + 1);
  }

  const center = location ?? position;
  return (
    <View style={styles.step}>
      <PlaceSearch onSelect={showLocation} />
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text aria-live="polite" variant="secondary" color="textSecondary">
          {t(location ? 'wizard.location.placed' : 'wizard.location.hint')}
        </Text>
      )}
      <View style={styles.frame}>
        <MapView
          ref={mapRef}
          style={styles.map}
          accessibilityLabel={t('wizard.location.map')}
          mapStyle={mapStyle}
          initialRegion={center ? createRegion(center, STREET_SPAN_DEGREES) : USA_REGION}
          userPosition={position}
          markers={location ? [createLocationMarker(location, t('wizard.location.pin'))] : []}
          onPress={onChange}
        />
        <Button
          label={t('wizard.location.useMine')}
          icon="crosshairs-gps"
          variant="outline"
          isCompact
          onPress={requestPosition}
          style={styles.locate}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flexGrow: 1, gap: spacing.md },
  frame: {
    flexGrow: 1,
    minHeight: 220,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  map: { flex: 1 },
  locate: { position: 'absolute', right: spacing.sm, top: spacing.sm, maxWidth: '94%' },
}));
