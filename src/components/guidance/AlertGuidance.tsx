import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '../../api/generated/api';
import type { Coordinates } from '../../domain/coordinates';
import { useAlertChecks } from '../../hooks/useAlertChecks';
import { useAlertOrigin } from '../../hooks/useAlertShelters';
import { useBestMatch } from '../../hooks/useBestMatch';
import { Card } from '../common';
import { BestMatchContent } from './BestMatchContent';
import { NeedsRow } from './NeedsRow';

interface MatchCardProps {
  origin: Coordinates;
  alerts: Alert[];
  placeLabel: string | null;
}

function MatchCard({ origin, alerts, placeLabel }: MatchCardProps): ReactNode {
  const { t } = useTranslation('guidance');
  const result = useBestMatch(origin, alerts);
  const isTakingCover = result.alert?.protectiveAction === 'take_cover';

  // The steps above this card already say to stay.
  if (result.travel === null || (isTakingCover && result.primary === null)) {
    return null;
  }
  const label = placeLabel ? t('match.titleForPlace', { label: placeLabel }) : undefined;
  return (
    <>
      <Card>
        <BestMatchContent result={result} origin={origin} label={label} />
      </Card>
      <Card isList>
        <NeedsRow />
      </Card>
    </>
  );
}

/** The best match for the watched location that `alert` covers, given all the alerts there. */
export function AlertGuidance({ alert }: { alert: Alert }): ReactNode {
  const { location, coordinates } = useAlertOrigin(alert);
  const check = useAlertChecks().find(other => other.location.id === location?.id);

  return check && coordinates && alert.urgency !== 'low' ? (
    <MatchCard origin={coordinates} alerts={check.alerts} placeLabel={check.location.label} />
  ) : null;
}
