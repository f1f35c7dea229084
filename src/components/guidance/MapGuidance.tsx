import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '../../api/generated/api';
import { isTravelDiscouraged } from '../../domain/alertAdvice';
import type { Coordinates } from '../../domain/coordinates';
import type { Destination } from '../../domain/destination';
import { countActiveFilters } from '../../domain/shelterFilter';
import { findPrimaryAlert } from '../../domain/travelAdvice';
import { usePrimaryAlertCheck } from '../../hooks/useAlertChecks';
import { useAlertText } from '../../hooks/useAlertText';
import { useBestMatch } from '../../hooks/useBestMatch';
import { useDestinationStatus } from '../../hooks/useDestinationStatus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDevicePosition } from '../../store/slices/locationSlice';
import { selectSearchOrigin, selectShelterFilter } from '../../store/slices/mapSlice';
import { selectNeeds } from '../../store/slices/needsSlice';
import { selectDestination, tripEnded } from '../../store/slices/tripSlice';
import { createThemedStyles, spacing } from '../../theme';
import { Button, Notice } from '../common';
import { BestMatchContent } from './BestMatchContent';
import { MatchRow } from './MatchRow';
import { TripSummary } from './TripSummary';

interface SituationProps {
  origin: Coordinates;
  alerts: Alert[];
}

function Frame({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().frame}>{children}</View>;
}

function Backup({
  origin,
  alerts,
  excludedId,
}: SituationProps & { excludedId: string }): ReactNode {
  const { t } = useTranslation('guidance');
  const result = useBestMatch(origin, alerts, excludedId);
  return <BestMatchContent result={result} origin={origin} label={t('trip.backup')} />;
}

function Trip({
  destination,
  ...situation
}: SituationProps & { destination: Destination }): ReactNode {
  const { t } = useTranslation('guidance');
  const dispatch = useAppDispatch();
  const text = useAlertText();
  const { shelter, problem } = useDestinationStatus(destination);
  const primaryAlert = findPrimaryAlert(situation.alerts);

  if (problem) {
    return (
      <Frame>
        <Notice tone="danger" message={t(`trip.problems.${problem}`, { name: destination.name })} />
        <Backup {...situation} excludedId={shelter?.id ?? destination.shelterId} />
        <Button
          label={t('trip.end')}
          variant="text"
          isCompact
          onPress={() => dispatch(tripEnded())}
        />
      </Frame>
    );
  }
  return (
    <Frame>
      {primaryAlert && isTravelDiscouraged(primaryAlert.protectiveAction) && (
        <Notice tone="warning" icon="car-off" message={text.getAdvice(primaryAlert).summary} />
      )}
      <TripSummary destination={destination} shelter={shelter} />
    </Frame>
  );
}

/** In full during a warning or a watch. Otherwise one row, which gives way to a filtered list. */
function Suggestion({ origin, alerts }: SituationProps): ReactNode {
  const result = useBestMatch(origin, alerts);
  const hasNeeds = useAppSelector(selectNeeds).length > 0;
  const isFiltered = countActiveFilters(useAppSelector(selectShelterFilter)) > 0;
  const { alert, travel, primary, status } = result;

  if (alert || (hasNeeds && primary === null && status === 'ready')) {
    return (
      <Frame>
        <BestMatchContent result={result} origin={origin} />
      </Frame>
    );
  }
  return primary && travel && !isFiltered ? (
    <MatchRow kind="best" match={primary} origin={origin} mode={travel.mode} />
  ) : null;
}

/** The top of the map's sheet: the trip in progress, or else the best match. */
export function MapGuidance(): ReactNode {
  const check = usePrimaryAlertCheck();
  const position = useAppSelector(selectDevicePosition);
  const destination = useAppSelector(selectDestination);
  const isListElsewhere = useAppSelector(selectSearchOrigin) !== null && position !== null;

  if (!check || isListElsewhere) {
    return null;
  }
  const situation = { origin: position ?? check.location.coordinates, alerts: check.alerts };
  return destination ? (
    <Trip {...situation} destination={destination} />
  ) : (
    <Suggestion {...situation} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    gap: 10,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
