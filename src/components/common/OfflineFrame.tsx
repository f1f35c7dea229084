import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const BannerHeightContext = createContext(0);

/** Returns the distance from the top of the window to the top of the screens. */
export function useBannerHeight(): number {
  return use(BannerHeightContext);
}

/** Shows the offline banner above all screens. The banner consumes the top inset. */
export function OfflineFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [insets, isOnline],
  );

  return (
    <View style={styles.frame}>
      {!isOnline && (
        <View
          role="alert"
          aria-live="polite"
          onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
          style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}
        >
          <StatusBar barStyle="light-content" />
          <Icon name="cloud-off-outline" size={16} color="onInverse" />
          <Text
            variant="label"
            color="onInverse"
            maxFontSizeMultiplier={1.5}
            style={styles.message}
          >
            {t('offline')}
          </Text>
        </View>
      )}
      <BannerHeightContext value={isOnline ? 0 : bannerHeight}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </BannerHeightContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.inverse,
  },
  message: { flexShrink: 1 },
}));
