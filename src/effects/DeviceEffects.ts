import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { baseApi } from '../api/baseApi';
import { showErrorToast } from '../components/common/toasts';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { locateDevice } from '../store/locateDevice';
import {
  foregroundStatusChanged,
  networkStatusChanged,
  selectHasStorageFailure,
  selectIsForeground,
} from '../store/slices/deviceSlice';
import { positionReceived, selectLocationStatus } from '../store/slices/locationSlice';

const { onFocus, onFocusLost, onOffline, onOnline } = baseApi.internalActions;

function useNetworkStatusSync(): void {
  const dispatch = useAppDispatch();
  const { networkStatus } = useServices();

  useEffect(() => {
    let wasOnline = true;
    return networkStatus.subscribe(isOnline => {
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        dispatch(networkStatusChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      }
    });
  }, [dispatch, networkStatus]);
}

function useForegroundStatusSync(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      const isForeground = appState !== 'background';
      dispatch(foregroundStatusChanged(isForeground));
      dispatch(isForeground ? onFocus() : onFocusLost());
    });
    return () => subscription.remove();
  }, [dispatch]);
}

function useLocationSync(): void {
  const dispatch = useAppDispatch();
  const { location } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const status = useAppSelector(selectLocationStatus);
  const canWatch = isForeground && (status === 'available' || status === 'unavailable');
  const hasPrompted = useRef(false);

  // The permission can change in the system settings, so it is read again on every resume.
  useEffect(() => {
    if (isForeground) {
      void dispatch(locateDevice({ canPrompt: !hasPrompted.current }));
      hasPrompted.current = true;
    }
  }, [dispatch, isForeground]);

  useEffect(() => {
    if (canWatch) {
      return location.watchPosition(position => dispatch(positionReceived(position)));
    }
  }, [canWatch, dispatch, location]);
}

function useStorageFailureToast(): void {
  const { t } = useTranslation();
  const hasStorageFailure = useAppSelector(selectHasStorageFailure);

  useEffect(() => {
    if (hasStorageFailure) {
      showErrorToast(t('storageFull'));
    }
  }, [hasStorageFailure, t]);
}

/** Keeps the store's view of the network, app state, location and storage current. */
export function DeviceEffects(): null {
  useNetworkStatusSync();
  useForegroundStatusSync();
  useLocationSync();
  useStorageFailureToast();
  return null;
}
