import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoadHazard, RouteResponse, RouteWarning } from '../../api/generated/api';
import { useFormatters } from '../../hooks/useFormatters';
import { HAZARD_ICONS } from '../../theme/icons';
import { Notice } from '../common';

/** A smaller gap is the usual distance between a building and its street. */
const MIN_NOTABLE_OFFSET_METERS = 150;

/** `warnings` share one hazard. A shelter inside the area matters most, then the user's position. */
function WarningNotice({
  hazard,
  warnings,
}: {
  hazard: RoadHazard;
  warnings: RouteWarning[];
}): ReactNode {
  const { t } = useTranslation('route');
  let relation: 'crossed' | 'containsOrigin' | 'containsDestination' = 'crossed';
  if (warnings.some(warning => warning.containsDestination)) {
    relation = 'containsDestination';
  } else if (warnings.some(warning => warning.containsOrigin)) {
    relation = 'containsOrigin';
  }

  return (
    <Notice
      tone="danger"
      icon={HAZARD_ICONS[hazard]}
      title={t(`warnings.${relation}`, { area: t(`warnings.areas.${hazard}`) })}
      message={t(`warnings.advice.${hazard}`)}
    />
  );
}

export function RouteNotices({ route }: { route: RouteResponse }): ReactNode {
  const { t } = useTranslation('route');
  const { formatDistance } = useFormatters();
  const { crossedWarnings, originOffsetMeters, destinationOffsetMeters } = route;
  const hazards = [...new Set(crossedWarnings.map(warning => warning.hazard))];

  return (
    <>
      {hazards.map(hazard => (
        <WarningNotice
          key={hazard}
          hazard={hazard}
          warnings={crossedWarnings.filter(warning => warning.hazard === hazard)}
        />
      ))}
      {route.entersRestrictedRoad && (
        <Notice tone="warning" icon="gate" message={t('restrictedRoad')} />
      )}
      {originOffsetMeters >= MIN_NOTABLE_OFFSET_METERS && (
        <Notice message={t('offset.origin', { distance: formatDistance(originOffsetMeters) })} />
      )}
      {destinationOffsetMeters >= MIN_NOTABLE_OFFSET_METERS && (
        <Notice
          message={t('offset.destination', { distance: formatDistance(destinationOffsetMeters) })}
        />
      )}
    </>
  );
}
