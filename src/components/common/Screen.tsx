import { useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';
import { BottomActionBar } from './BottomActionBar';
import { useBannerHeight } from './OfflineFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Set it to false if the content is a virtualized list, which then supplies its own padding. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollViewInstance>;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** The controls of the bottom action bar, which stays above the keyboard. */
  footer?: ReactNode;
}

/** A screen with a header, safe-area padding and keyboard avoidance. */
export function Screen({
  children,
  isScrollable = true,
  scrollViewRef,
  refreshControl,
  footer,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bannerHeight = useBannerHeight();
  const [isScrolled, setIsScrolled] = useState(false);
  const isAboveBar = Boolean(footer) || headerProps.leading === 'none';
  const paddingBottom = spacing.xl + (isAboveBar ? 0 : insets.bottom);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={bannerHeight}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenHeader {...headerProps} />
      <View style={[styles.divider, isScrolled && styles.visibleDivider]} />
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          scrollEventThrottle={32}
          onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? <BottomActionBar>{footer}</BottomActionBar> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  divider: { height: 1 },
  visibleDivider: { backgroundColor: colors.border },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
