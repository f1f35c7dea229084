import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isInsideAlertCoverage } from '../../domain/alertCoverage';
import { createRegion } from '../../domain/coordinates';
import type { PlaceLocation } from '../../domain/savedPlace';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import type { MapViewHandle } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/hooks';
import { selectDevicePosition, selectLocationStatus } from '../../store/slices/locationSlice';
import { createThemedStyles, radius, useTheme } from '../../theme';
import { Button, FieldError, Icon, Notice, Section, Text } from '../common';
import { PlaceSearch } from '../maps/PlaceSearch';

const MAP_SPAN_DEGREES = 0.04;

interface PlaceMapProps {
  location: PlaceLocation;
  onChange: (location: PlaceLocation) => void;
}

function PlaceMap({ location, onChange }: PlaceMapProps): ReactNode {
  const { t } = useTranslation('settings');
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const styles = useStyles();
  const mapRef = useRef<MapViewHandle>(null);
  const description = location.description ?? t('places.pinned');

  useEffect(() => {
    mapRef.current?.moveToRegion(createRegion(location, MAP_SPAN_DEGREES), false);
  }, [location]);

  return (
    <>
      <View style={styles.frame}>
        <MapView
          ref={mapRef}
          accessibilityLabel={t('places.map')}
          initialRegion={createRegion(location, MAP_SPAN_DEGREES)}
          mapStyle={isDark ? 'dark' : 'light'}
          markers={[
            {
              id: isDark ? 'place-dark' : 'place-light',
              coordinates: location,
              anchor: 'bottom',
              content: <Icon name="map-marker" size={40} color="primary" />,
              accessibilityLabel: description,
            },
          ]}
          onPress={({ lat, lon }) => onChange({ lat, lon, description: null })}
          style={styles.map}
        />
      </View>
      <Text variant="secondary" color="textSecondary">
        {`${description} · ${t('places.mapHint')}`}
      </Text>
      {!isInsideAlertCoverage(location) && <Notice tone="warning" message={t('places.noAlerts')} />}
    </>
  );
}

interface PlaceLocationFieldProps {
  location: PlaceLocation | null;
  error?: string;
  onChange: (location: PlaceLocation) => void;
}

/** Locates a place by search, by the device position or by a tap on the map. */
export function PlaceLocationField({
  location,
  error,
  onChange,
}: PlaceLocationFieldProps): ReactNode {
  const { t } = useTranslation('settings');
  const store = useAppStore();
  const { requestLocation } = useDeviceLocation();
  const [isLocating, setIsLocating] = useState(false);

  async function applyDevicePosition(): Promise<void> {
    setIsLocating(true);
    await requestLocation();
    setIsLocating(false);
    const position = selectDevicePosition(store.getState());
    // The stored position may be from an earlier launch.
    if (position && selectLocationStatus(store.getState()) === 'available') {
      onChange({ ...position, description: null });
    }
  }

  return (
    <Section title={t('places.where')}>
      <PlaceSearch onSelect={({ lat, lon, label }) => onChange({ lat, lon, description: label })} />
      <FieldError message={error} />
      <Button
        label={t('places.useCurrent')}
        icon="crosshairs-gps"
        variant="secondary"
        isCompact
        isLoading={isLocating}
        onPress={applyDevicePosition}
      />
      {location && <PlaceMap location={location} onChange={onChange} />}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  map: { flex: 1 },
}));
