import { useCallback, useEffect } from 'react';

import { toApiError } from '../../api/apiError';
import { getJitteredDelayMs } from '../../api/retryDelay';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../services/ServicesContext';
import { selectWatchedDeviceLocation, selectWatchedPlaces } from '../../store/alertSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { checkNotificationPermission } from '../../store/notificationPermission';
import { selectIsForeground } from '../../store/slices/deviceSlice';
import {
  registrationStatusChanged,
  selectAlertHazards,
  selectDeviceToken,
} from '../../store/slices/notificationsSlice';
import { selectDestination } from '../../store/slices/tripSlice';

/** Combines a series of taps on hazards into one request. */
const DEBOUNCE_DELAY_MS = 300;
const MIN_RETRY_DELAY_SECONDS = 15;

function getRetryDelayMs(error: unknown): number {
  const retryAfterSeconds = toApiError(error).retryAfterSeconds ?? 0;
  return getJitteredDelayMs(Math.max(MIN_RETRY_DELAY_SECONDS, retryAfterSeconds));
}

/** Returns a function that gives the current settings to the gateway. It changes when they do. */
function useRegistrationUpdate(): () => Promise<void> {
  const { pushGateway } = useServices();
  const language = useLanguage();
  const token = useAppSelector(selectDeviceToken);
  const hazards = useAppSelector(selectAlertHazards);
  const deviceLocation = useAppSelector(selectWatchedDeviceLocation);
  const places = useAppSelector(selectWatchedPlaces);
  const destinationShelterId = useAppSelector(selectDestination)?.shelterId ?? null;

  return useCallback(() => {
    if (token === null) {
      return pushGateway.unregister();
    }
    const position = deviceLocation?.isCovered ? deviceLocation.coordinates : null;
    const savedPlaces = places
      .filter(place => place.isCovered)
      .map(place => ({ ...place.coordinates, label: place.label ?? '' }));
    return pushGateway.register(token, hazards, position?.lat ?? null, position?.lon ?? null, {
      language,
      savedPlaces,
      destinationShelterId,
    });
  }, [destinationShelterId, deviceLocation, hazards, language, places, pushGateway, token]);
}

/** Keeps the server's registration equal to the settings, and retries until it is. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const updateRegistration = useRegistrationUpdate();
  const isOnline = useIsOnline();
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    if (isForeground) {
      void dispatch(checkNotificationPermission());
    }
  }, [dispatch, isForeground]);

  // A resume repeats the update because Android can start its foreground service only then.
  useEffect(() => {
    let isSuperseded = false;
    let timer = setTimeout(attemptUpdate, DEBOUNCE_DELAY_MS);

    async function attemptUpdate(): Promise<void> {
      const [result] = await Promise.allSettled([updateRegistration()]);
      if (isSuperseded) {
        return;
      }
      dispatch(registrationStatusChanged(result.status === 'fulfilled' ? 'registered' : 'failed'));
      if (result.status === 'rejected' && isOnline) {
        timer = setTimeout(attemptUpdate, getRetryDelayMs(result.reason));
      }
    }

    return () => {
      isSuperseded = true;
      clearTimeout(timer);
    };
  }, [dispatch, isForeground, isOnline, updateRegistration]);
}
