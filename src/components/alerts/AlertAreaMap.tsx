import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '../../api/generated/api';
import { getAreaRegion } from '../../domain/alertArea';
import { getAlertPolygons } from '../../hooks/useAlertAreas';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectDevicePosition } from '../../store/slices/locationSlice';
import { createThemedStyles, radius, useTheme } from '../../theme';
import { Section, Text } from '../common';

/** The alert's area in words and, once its shape is known, on a map. */
export function AlertAreaMap({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  const { MapView } = useServices();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const position = useAppSelector(selectDevicePosition);
  const polygons = getAlertPolygons(alert, colors);
  const region = getAreaRegion(polygons);

  return (
    <Section title={t('detail.area')}>
      {region && (
        <View style={styles.frame}>
          <MapView
            key={alert.id}
            accessibilityLabel={t('detail.areaMap')}
            initialRegion={region}
            mapStyle={isDark ? 'dark' : 'light'}
            polygons={polygons}
            userPosition={position}
            isInteractive={false}
            style={styles.map}
          />
        </View>
      )}
      <Text variant="secondary" color="textSecondary">
        {alert.areaDesc}
      </Text>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: 190,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  map: { flex: 1 },
}));
