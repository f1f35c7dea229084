import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shelter } from '../../api/generated/api';
import {
  NAVIGATION_APP_NAMES,
  type NavigationAppId,
  type TravelMode,
} from '../../domain/navigationApps';
import { useNavigationApps } from '../../hooks/useNavigationApps';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { useAppDispatch } from '../../store/hooks';
import { startTrip } from '../../store/startTrip';
import { spacing } from '../../theme';
import { Icon, ListRow, SkeletonList, Text, type IconName } from '../common';

const APP_ICONS: Record<NavigationAppId, IconName> = {
  appleMaps: 'apple',
  googleMaps: 'google-maps',
  waze: 'waze',
  osmAnd: 'compass-outline',
  organicMaps: 'leaf',
  hereWeGo: 'navigation-variant-outline',
};

export function NavigationAppList({
  shelter,
  mode,
}: {
  shelter: Shelter;
  mode: TravelMode;
}): ReactNode {
  const { t } = useTranslation('route');
  const dispatch = useAppDispatch();
  const { appIds, openApp } = useNavigationApps(mode);
  const { shareText } = useSystemLinks();
  const coordinates = `${shelter.lat.toFixed(5)}, ${shelter.lon.toFixed(5)}`;

  function startNavigation(appId: NavigationAppId): void {
    dispatch(startTrip(shelter));
    void openApp(appId, shelter);
  }

  return (
    <View>
      <Text role="heading" variant="label" color="textSecondary">
        {t('apps.title')}
      </Text>
      {appIds === null && <SkeletonList rowCount={2} />}
      {appIds?.map(appId => (
        <ListRow
          key={appId}
          title={NAVIGATION_APP_NAMES[appId]}
          accessibilityLabel={t('apps.open', { app: NAVIGATION_APP_NAMES[appId] })}
          icon={APP_ICONS[appId]}
          tone="neutral"
          trailing={<Icon name="open-in-new" size={22} color="textSecondary" />}
          onPress={() => startNavigation(appId)}
          hasDivider
        />
      ))}
      {appIds?.length === 0 && (
        <ListRow
          title={t('apps.share')}
          subtitle={coordinates}
          icon="share-variant"
          tone="neutral"
          onPress={() =>
            void shareText([shelter.name, shelter.address, coordinates].filter(Boolean).join('\n'))
          }
          hasDivider
        />
      )}
      {appIds && (
        <Text variant="secondary" color="textSecondary" style={styles.footnote}>
          {appIds.length > 0 ? t('apps.footnote') : t(`apps.noneInstalled.${mode}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: spacing.sm },
});
