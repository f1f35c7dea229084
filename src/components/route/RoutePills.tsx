import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteResponse, RouteTraffic } from '../../api/generated/api';
import type { TravelMode } from '../../domain/navigationApps';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Pill, PillGroup } from '../common';
import { useFormatDuration } from './useFormatDuration';

/** A shorter delay would round to zero minutes. */
const MIN_DELAY_SECONDS = 30;

function TrafficPills({ traffic }: { traffic: RouteTraffic | null }): ReactNode {
  const { t } = useTranslation('route');
  const { formatAge } = useFormatters();
  const formatDuration = useFormatDuration();
  const now = useNow();

  if (traffic === null) {
    return <Pill icon="traffic-light-outline" label={t('traffic.none')} />;
  }
  const delay = formatDuration(traffic.delaySeconds);
  return (
    <>
      {traffic.delaySeconds >= MIN_DELAY_SECONDS && (
        <Pill tone="warning" icon="car-multiple" label={t('traffic.delay', { delay })} />
      )}
      <Pill
        icon="traffic-light-outline"
        label={t('traffic.age', { age: formatAge(traffic.updatedAt, now) })}
      />
    </>
  );
}

export function RoutePills({ route, mode }: { route: RouteResponse; mode: TravelMode }): ReactNode {
  const { t } = useTranslation('route');
  // Beside a warning that the route does cross, the pill would read as an all-clear.
  const avoidsWarnings = route.avoidedWarnings.length > 0 && route.crossedWarnings.length === 0;

  if (mode === 'walk' && !avoidsWarnings) {
    return null;
  }
  return (
    <PillGroup>
      {avoidsWarnings && <Pill tone="success" icon="check" label={t('warnings.avoided')} />}
      {mode === 'drive' && <TrafficPills traffic={route.traffic} />}
    </PillGroup>
  );
}
