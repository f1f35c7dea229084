import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { AlertCheckContent } from '../../components/alerts/AlertCheckContent';
import { LocationChips } from '../../components/alerts/LocationChips';
import { NotificationPrompt } from '../../components/alerts/NotificationPrompt';
import { EmptyState, IconButton, Notice, Screen, SkeletonList } from '../../components/common';
import { getInitialLocationId, type AlertCheck } from '../../domain/alertCheck';
import { useAlertChecks } from '../../hooks/useAlertChecks';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRetryToast } from '../../hooks/useRetryToast';
import { DEVICE_LOCATION_ID } from '../../store/alertSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshAlerts } from '../../store/refreshAlerts';
import { selectAlertsError } from '../../store/slices/alertCacheSlice';

function UnknownPosition(): ReactNode {
  const { t } = useTranslation('alerts');
  const { status, requestLocation } = useDeviceLocation();

  return status === 'locating' ? (
    <SkeletonList rowCount={3} />
  ) : (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('noLocation.title')}
      message={t('noLocation.message')}
      action={{ label: t('noLocation.action'), onPress: requestLocation }}
    />
  );
}

function useCheckSubtitle(check: AlertCheck | undefined, now: number): string {
  const { t } = useTranslation('alerts');
  const { formatAge } = useFormatters();

  if (check?.status === 'checking') {
    return t('checking');
  }
  return check?.status === 'current' && check.checkedAt
    ? t('checked', { age: formatAge(check.checkedAt, now) })
    : t('subtitle');
}

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation('alerts');
  const dispatch = useAppDispatch();
  const now = useNow();
  const checks = useAlertChecks();
  const { status: locationStatus } = useDeviceLocation();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const isChoiceValid =
    chosenId === DEVICE_LOCATION_ID || checks.some(({ location }) => location.id === chosenId);
  const selectedId =
    (isChoiceValid ? chosenId : getInitialLocationId(checks)) ?? DEVICE_LOCATION_ID;
  const check = checks.find(({ location }) => location.id === selectedId);
  const subtitle = useCheckSubtitle(check, now);
  const isPositionOutdated = selectedId === DEVICE_LOCATION_ID && locationStatus === 'unavailable';

  async function refreshAlertList(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(refreshAlerts());
    setIsRefreshing(false);
  }

  const error = useAppSelector(state => selectAlertsError(state, selectedId));
  useRetryToast(useIsFocused() ? error : undefined, refreshAlertList);
  useFocusEffect(useCallback(() => void dispatch(refreshAlerts()), [dispatch]));

  return (
    <Screen
      title={t('title')}
      subtitle={subtitle}
      leading="none"
      trailing={
        <IconButton
          icon="refresh"
          label={t('refresh')}
          isDisabled={isRefreshing}
          onPress={refreshAlertList}
        />
      }
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshAlertList} />}
    >
      <LocationChips checks={checks} selectedId={selectedId} onSelect={setChosenId} />
      {check && isPositionOutdated && (
        <Notice tone="warning" icon="crosshairs-question" message={t('lastKnownPosition')} />
      )}
      {check ? (
        <AlertCheckContent
          check={check}
          now={now}
          isRefreshing={isRefreshing}
          onRefresh={refreshAlertList}
        />
      ) : (
        <UnknownPosition />
      )}
      {check?.location.isCovered && (
        <>
          <NotificationPrompt />
          <Notice message={t('source')} />
        </>
      )}
    </Screen>
  );
}
