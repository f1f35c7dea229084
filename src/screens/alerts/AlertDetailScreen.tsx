import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Alert } from '../../api/generated/api';
import { AlertAreaMap } from '../../components/alerts/AlertAreaMap';
import { AlertHero } from '../../components/alerts/AlertHero';
import { AlertShelters } from '../../components/alerts/AlertShelters';
import { AlertSteps } from '../../components/alerts/AlertSteps';
import { AlertTipsLink } from '../../components/alerts/AlertTipsLink';
import { OfficialMessage } from '../../components/alerts/OfficialMessage';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components/common';
import { AlertGuidance } from '../../components/guidance/AlertGuidance';
import { useAlertDetail, type AlertDetailState } from '../../hooks/useAlertDetail';
import { useAlertText } from '../../hooks/useAlertText';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import type { RootScreenProps } from '../../navigation/types';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { ALERT_TONES, getBannerColors } from '../../theme/alerts';

function useOpenAlertList(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
}

function MissingAlert({ detail }: { detail: AlertDetailState }): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const openAlertList = useOpenAlertList();

  if (detail.isNotFound) {
    return (
      <EmptyState
        icon="bell-off-outline"
        title={t('detail.notFound')}
        action={{ label: t('detail.seeAlerts'), onPress: openAlertList }}
      />
    );
  }
  if (detail.isUnreachable) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="warning"
        title={t('detail.loadFailed')}
        message={t('detail.loadFailedMessage')}
        action={{
          label: t('common:actions.retry'),
          isLoading: detail.isFetching,
          onPress: detail.refetch,
        }}
      />
    );
  }
  return <SkeletonList />;
}

function LoadedAlert({ alert, detail }: { alert: Alert; detail: AlertDetailState }): ReactNode {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const text = useAlertText();
  const isFocused = useIsFocused();
  const openAlertList = useOpenAlertList();
  const { shareText } = useSystemLinks();
  const { hasEnded, isUnreachable } = detail;
  const bannerColors = getBannerColors(hasEnded ? 'neutral' : ALERT_TONES[alert.urgency]);

  function shareAlert(): void {
    const until = t('time.until', { end: text.formatTime(alert.expires, Date.now()) });
    const title = `${text.getEventName(alert)} · ${until}`;
    void shareText([title, alert.areaDesc, text.getAdvice(alert).summary].join('\n'));
  }

  return (
    <View style={styles.screen}>
      {isFocused && bannerColors.fill === 'emergency' && <StatusBar barStyle="light-content" />}
      <View style={{ paddingTop: insets.top, backgroundColor: colors[bannerColors.fill] }}>
        <ScreenHeader
          title={text.getEventName(alert)}
          color={bannerColors.content}
          trailing={
            !hasEnded && (
              <IconButton
                icon="share-variant"
                label={t('detail.share')}
                color={bannerColors.content}
                onPress={shareAlert}
              />
            )
          }
        />
      </View>
      <ScrollView tabIndex={0} bounces={false}>
        <AlertHero alert={alert} hasEnded={hasEnded} bannerColors={bannerColors} />
        <View style={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}>
          {hasEnded ? (
            <Button label={t('detail.seeAlerts')} onPress={openAlertList} />
          ) : (
            <AlertSteps alert={alert} />
          )}
          {isUnreachable && !hasEnded && (
            <Notice icon="cloud-alert-outline" message={t('detail.mayBeOutdated')} />
          )}
          {!hasEnded && <AlertGuidance alert={alert} />}
          <AlertAreaMap alert={alert} />
          <OfficialMessage alert={alert} />
          {!hasEnded && <AlertShelters alert={alert} />}
          <AlertTipsLink alert={alert} />
        </View>
      </ScrollView>
    </View>
  );
}

export function AlertDetailScreen({ route }: RootScreenProps<'AlertDetail'>): ReactNode {
  const { t } = useTranslation('alerts');
  const detail = useAlertDetail(route.params.alertId);

  return detail.alert ? (
    <LoadedAlert alert={detail.alert} detail={detail} />
  ) : (
    <Screen title={t('detail.title')}>
      <MissingAlert detail={detail} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg, padding: spacing.lg },
}));
