import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/common/toasts';
import type { Coordinates } from '../domain/coordinates';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { locateDevice } from '../store/locateDevice';
import {
  selectDevicePosition,
  selectLocationStatus,
  type LocationStatus,
} from '../store/slices/locationSlice';
import { useSystemLinks } from './useSystemLinks';

export interface DeviceLocation {
  status: LocationStatus;
  /** The latest fix. It may come from an earlier launch unless `status` is `available`. */
  position: Coordinates | null;
  /** Prompts for the permission, or opens the system settings if it is blocked. */
  requestLocation(): Promise<void>;
}

export function useDeviceLocation(): DeviceLocation {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const systemLinks = useSystemLinks();
  const status = useAppSelector(selectLocationStatus);
  const position = useAppSelector(selectDevicePosition);

  const requestLocation = useCallback(async () => {
    const nextStatus = await dispatch(locateDevice({ canPrompt: true }));
    if (nextStatus === 'blocked') {
      await systemLinks.openAppSettings();
    } else if (nextStatus === 'unavailable') {
      showErrorToast(t('locationUnavailable'));
    }
  }, [dispatch, systemLinks, t]);

  return { status, position, requestLocation };
}
