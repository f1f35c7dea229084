import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import type { Alert } from '../api/generated/api';
import { decodeAlertArea } from '../domain/alertArea';
import type { MapPolygon } from '../services/mapView';
import { useTheme, type Colors } from '../theme';
import { ALERT_TONES } from '../theme/alerts';
import { useAlertChecks } from './useAlertChecks';

// Alpha channels, appended to a six-digit hexadecimal colour. A watch often lies under a warning.
const WARNING_FILL_ALPHA = '21';
const WATCH_FILL_ALPHA = '0A';

export const getAlertPolygons = weakMapMemoize((alert: Alert, colors: Colors): MapPolygon[] => {
  const tone = ALERT_TONES[alert.urgency];
  const color = colors[tone];
  return decodeAlertArea(alert.area).map((polygon, index) => ({
    ...polygon,
    id: `${alert.id}/${index}`,
    strokeColor: color,
    fillColor: `${color}${tone === 'danger' ? WARNING_FILL_ALPHA : WATCH_FILL_ALPHA}`,
  }));
});

/** Returns the areas to draw on the map, most urgent on top. Advisories would tint all of it. */
export function useAlertAreas(): MapPolygon[] {
  const { colors } = useTheme();
  const checks = useAlertChecks();

  return useMemo(
    () =>
      [...new Set(checks.flatMap(check => check.alerts))]
        .filter(alert => alert.urgency !== 'low')
        .sort((a, b) => a.rank - b.rank)
        .flatMap(alert => getAlertPolygons(alert, colors)),
    [checks, colors],
  );
}
