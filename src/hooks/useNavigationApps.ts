import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/common/toasts';
import {
  listUsableApps,
  NAVIGATION_APP_NAMES,
  type NavigationAppId,
  type TravelMode,
} from '../domain/navigationApps';
import type { NavigationRequest } from '../services/navigationLauncher';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsForeground } from '../store/slices/deviceSlice';
import {
  routePreferencesChanged,
  selectLastUsedAppId,
} from '../store/slices/routePreferencesSlice';
import { useDeviceLocation } from './useDeviceLocation';

export interface NavigationApps {
  /** The installed apps that support the mode, the last used one first. Null until detected. */
  appIds: NavigationAppId[] | null;
  /** Shows a failure as a toast, so it never rejects. */
  openApp(appId: NavigationAppId, destination: NavigationRequest['destination']): Promise<void>;
}

export function useNavigationApps(mode: TravelMode): NavigationApps {
  const { t } = useTranslation('route');
  const dispatch = useAppDispatch();
  const { navigationLauncher } = useServices();
  const { position, status } = useDeviceLocation();
  const lastUsedAppId = useAppSelector(selectLastUsedAppId);
  const isForeground = useAppSelector(selectIsForeground);
  const [installedAppIds, setInstalledAppIds] = useState<NavigationAppId[] | null>(null);

  // The user may install an app while this one is in the background.
  useEffect(() => {
    void navigationLauncher.listInstalledApps().then(setInstalledAppIds);
  }, [isForeground, navigationLauncher]);

  return {
    appIds: installedAppIds && listUsableApps(installedAppIds, mode, lastUsedAppId),
    async openApp(appId, { lat, lon, name }) {
      const origin =
        position && status === 'available' ? { ...position, name: t('apps.origin') } : null;
      try {
        await navigationLauncher.openApp(appId, { mode, destination: { lat, lon, name }, origin });
        dispatch(routePreferencesChanged({ lastUsedAppId: appId }));
      } catch {
        showErrorToast(t('apps.openFailed', { app: NAVIGATION_APP_NAMES[appId] }));
      }
    },
  };
}
