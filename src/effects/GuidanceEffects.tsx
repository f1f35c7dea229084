import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { showErrorToast } from '../components/common';
import { isDestinationExpired, type Destination } from '../domain/destination';
import { useDestinationStatus } from '../hooks/useDestinationStatus';
import { useNow } from '../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectDestination, tripEnded } from '../store/slices/tripSlice';

function DestinationWatch({ destination }: { destination: Destination }): null {
  const { t } = useTranslation('guidance');
  const dispatch = useAppDispatch();
  const navigationContainer = use(NavigationContainerRefContext);
  const isExpired = isDestinationExpired(destination, useNow());
  const { problem } = useDestinationStatus(destination);

  useEffect(() => {
    if (isExpired) {
      dispatch(tripEnded());
    }
  }, [dispatch, isExpired]);

  const reportProblem = useEffectEvent(() => {
    if (problem === null || isExpired) {
      return;
    }
    const message = t(`trip.problems.${problem}`, { name: destination.name });
    // On the map a toast would cover the backup's Route button.
    if (navigationContainer?.getCurrentRoute()?.name === 'Map') {
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      showErrorToast(t('trip.problemToast', { problem: message }));
    }
  });
  useEffect(() => reportProblem(), [problem]);

  return null;
}

/** Reports a change at the destination on whichever screen is open, and ends an expired trip. */
export function GuidanceEffects(): ReactNode {
  const destination = useAppSelector(selectDestination);
  return destination && <DestinationWatch destination={destination} />;
}
