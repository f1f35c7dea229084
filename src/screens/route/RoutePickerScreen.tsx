import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Shelter } from '../../api/generated/api';
import { EmptyState, IconButton, Screen, SkeletonList } from '../../components/common';
import { RouteMap } from '../../components/route/RouteMap';
import { RoutePanel } from '../../components/route/RoutePanel';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRetryToast } from '../../hooks/useRetryToast';
import { useRoutePreviews } from '../../hooks/useRoutePreviews';
import { useShelter } from '../../hooks/useShelter';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectTravelMode } from '../../store/slices/routePreferencesSlice';
import { createThemedStyles, spacing } from '../../theme';

function RoutePicker({ shelter }: { shelter: Shelter }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const previews = useRoutePreviews(shelter);
  const preview = previews[useAppSelector(selectTravelMode)];
  useRetryToast(preview.error, preview.refetch);

  return (
    <View style={styles.screen}>
      <IconButton
        icon="arrow-left"
        label={t('actions.back')}
        variant="floating"
        onPress={navigation.goBack}
        style={[styles.backButton, { top: insets.top + spacing.sm }]}
      />
      <RouteMap shelter={shelter} preview={preview} />
      <RoutePanel shelter={shelter} previews={previews} />
    </View>
  );
}

export function RoutePickerScreen({
  navigation,
  route,
}: RootScreenProps<'RoutePicker'>): ReactNode {
  const { t } = useTranslation('route');
  const { t: translateCommon } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { shelter, isNotFound, error, isFetching, refetch } = useShelter(route.params.shelterId);

  if (shelter) {
    return <RoutePicker shelter={shelter} />;
  }

  let content = <SkeletonList />;
  if (isNotFound) {
    content = (
      <EmptyState
        icon="home-remove-outline"
        title={t('shelter.notFound')}
        action={{
          label: t('shelter.findAnother'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
        }}
      />
    );
  } else if (error) {
    content = (
      <EmptyState
        icon="cloud-off-outline"
        title={t('shelter.loadFailed')}
        message={getErrorMessage(error)}
        action={{
          label: translateCommon('actions.retry'),
          onPress: refetch,
          isLoading: isFetching,
        }}
      />
    );
  }
  return <Screen title={t('title')}>{content}</Screen>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backButton: { position: 'absolute', left: spacing.lg, zIndex: 1 },
}));
