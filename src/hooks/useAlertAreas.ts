import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import type { Alert } from '../api/generated/api';
import { decodeAlertArea } from '../domain/alertArea';
import type { MapPolygon } from '../services/mapView';
import { useTheme, type Colors } from '../theme';
import { ALERT_TONES } from '../theme/alerts';
import { useAlertChecks } from './useAlertChecks';

/** The alpha channel of the fill, appended to a six-digit hexadecimal colour. */
const FILL_ALPHA = '26';

export const getAlertPolygons = weakMapMemoize((alert: Alert, colors: Colors): MapPolygon[] => {
  const color = colors[ALERT_TONES[alert.urgency]];
  return decodeAlertArea(alert.area).map((polygon, index) => ({
    ...polygon,
    id: `${alert.id}/${index}`,
    strokeColor: color,
    fillColor: `${color}${FILL_ALPHA}`,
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
