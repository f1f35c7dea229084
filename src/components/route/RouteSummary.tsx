import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shelter } from '../../api/generated/api';
import { getCompassDirection } from '../../domain/compass';
import { getDistanceMeters } from '../../domain/coordinates';
import type { TravelMode } from '../../domain/navigationApps';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useFormatters } from '../../hooks/useFormatters';
import type { RoutePreview } from '../../hooks/useRoutePreviews';
import { useAppSelector } from '../../store/hooks';
import { selectIsStepFree } from '../../store/slices/routePreferencesSlice';
import { radius, spacing } from '../../theme';
import { Notice, Skeleton, Text } from '../common';
import { RouteHeadline } from './RouteHeadline';
import { RouteNotices } from './RouteNotices';
import { RoutePills } from './RoutePills';
import { useFormatDuration } from './useFormatDuration';

interface RouteSummaryProps {
  shelter: Shelter;
  mode: TravelMode;
  preview: RoutePreview;
}

export function RouteSummary({ shelter, mode, preview }: RouteSummaryProps): ReactNode {
  const { t } = useTranslation('route');
  const { t: translateCommon } = useTranslation();
  const { formatDistance } = useFormatters();
  const formatDuration = useFormatDuration();
  const { position, requestLocation } = useDeviceLocation();
  const isStepFree = useAppSelector(selectIsStepFree) && mode === 'walk';
  const { name } = shelter;

  if (preview.status === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('loading')}
        aria-busy
        style={styles.skeleton}
      >
        <Skeleton width="75%" height={30} />
        <Skeleton width="45%" height={26} borderRadius={radius.control} />
      </View>
    );
  }

  if (preview.status === 'ready') {
    const { route } = preview;
    return (
      <>
        <RouteHeadline
          figure={formatDuration(route.durationSeconds)}
          detail={t('distanceTo', { distance: formatDistance(route.distanceMeters), name })}
        />
        <RouteNotices route={route} />
        <RoutePills route={route} mode={mode} />
      </>
    );
  }

  if (preview.status === 'unavailable' && position) {
    const { reason, refetch } = preview;
    return (
      <>
        <RouteHeadline
          figure={t('straightLine.figure', {
            distance: formatDistance(getDistanceMeters(position, shelter)),
            direction: t(`directions.${getCompassDirection(position, shelter)}`),
          })}
          detail={t('straightLine.detail', { name })}
        />
        <Notice
          tone="warning"
          message={t(
            `unavailable.${reason === 'no_route' && isStepFree ? 'no_step_free_route' : reason}`,
          )}
          action={
            reason === 'failed'
              ? { label: translateCommon('actions.retry'), onPress: refetch }
              : undefined
          }
        />
      </>
    );
  }

  return (
    <>
      <Text variant="heading">{name}</Text>
      <Notice
        tone="info"
        icon="map-marker-off-outline"
        message={t('noOrigin.message')}
        action={{ label: t('noOrigin.action'), onPress: () => void requestLocation() }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
