import { useMemo } from 'react';

import type { RouteResponse } from '../../api/generated/api';
import { decodeAlertArea } from '../../domain/alertArea';
import { useAlertAreas } from '../../hooks/useAlertAreas';
import type { MapPolygon } from '../../services/mapView';
import { useTheme } from '../../theme';

/** The alpha channel of the fill, appended to a six-digit hexadecimal colour. */
const FILL_ALPHA = '21';

/** Returns the areas of the user's own alerts, and those that `route` crosses or avoids. */
export function useWarningPolygons(route: RouteResponse | null): MapPolygon[] {
  const { colors } = useTheme();
  const alertPolygons = useAlertAreas();

  return useMemo(() => {
    const warnings = route ? [...route.avoidedWarnings, ...route.crossedWarnings] : [];
    const routePolygons = warnings.flatMap(({ alertId, area }) =>
      decodeAlertArea(area).map((polygon, index) => ({
        ...polygon,
        id: `${alertId}/${index}`,
        strokeColor: colors.danger,
        fillColor: `${colors.danger}${FILL_ALPHA}`,
      })),
    );
    return [
      ...alertPolygons,
      ...routePolygons.filter(polygon => !alertPolygons.some(({ id }) => id === polygon.id)),
    ];
  }, [alertPolygons, colors, route]);
}
