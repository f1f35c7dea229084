import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  HelplineButtons,
  IconTile,
  Text,
  type ButtonProps,
  type IconName,
} from '../../components/common';
import { canMatchUnknown, countActiveFilters, EMPTY_FILTER } from '../../domain/shelterFilter';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { NearestShelters } from '../../hooks/useNearestShelters';
import { useOpenShelterWizard } from '../../hooks/useOpenShelterWizard';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { filterChanged, selectShelterFilter } from '../../store/slices/mapSlice';
import { spacing, type Tone } from '../../theme';

interface NearestEmptyStateProps {
  hasOrigin: boolean;
  nearest: NearestShelters;
}

interface Explanation {
  icon: IconName;
  tone?: Tone;
  message: string;
  action?: ButtonProps;
}

/** Only the server's own answer is presented as "no shelters"; a failure never is. */
function useExplanation({ hasOrigin, nearest }: NearestEmptyStateProps): Explanation {
  const { t } = useTranslation(['shelters', 'common']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { requestLocation } = useDeviceLocation();
  const openShelterWizard = useOpenShelterWizard();
  const filter = useAppSelector(selectShelterFilter);
  const isFromServer = nearest.list?.source === 'server';

  if (!hasOrigin) {
    const action = { label: t('list.enableLocation'), onPress: requestLocation };
    return { icon: 'crosshairs-question', message: t('list.needsLocation'), action };
  }
  if (nearest.list !== null && countActiveFilters(filter) > 0) {
    const action =
      canMatchUnknown(filter) && !filter.includeUnknown
        ? {
            label: t('list.showUnknown'),
            onPress: () => dispatch(filterChanged({ includeUnknown: true })),
          }
        : { label: t('filter.clear'), onPress: () => dispatch(filterChanged(EMPTY_FILTER)) };
    return {
      icon: 'filter-outline',
      message: t(isFromServer ? 'list.noMatch' : 'list.noSavedMatch'),
      action,
    };
  }
  if (isFromServer) {
    const action = { label: t('list.addFirst'), onPress: () => openShelterWizard() };
    return { icon: 'home-search-outline', message: t('list.empty'), action };
  }
  if (!isOnline) {
    return { icon: 'cloud-off-outline', tone: 'neutral', message: t('list.nothingSaved') };
  }
  const action = {
    label: t('common:actions.retry'),
    isLoading: nearest.isFetching,
    onPress: nearest.refetch,
  };
  return { icon: 'alert-circle-outline', tone: 'warning', message: t('list.failed'), action };
}

export function NearestEmptyState(props: NearestEmptyStateProps): ReactNode {
  const { icon, tone, message, action } = useExplanation(props);

  return (
    <View style={styles.container}>
      <View style={styles.explanation}>
        <IconTile icon={icon} tone={tone} />
        <Text variant="bodyStrong" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      <HelplineButtons />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.sm },
  explanation: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
