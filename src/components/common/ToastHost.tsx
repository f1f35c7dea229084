import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createThemedStyles, radius, shadows, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TRANSITION_DURATION_MS } from './useMotionStyle';

/** Clears the tab bar and the bottom action bar. */
const BOTTOM_BAR_CLEARANCE = 84;

/** A larger toast would cover the screen that it comments on. */
const MAX_FONT_SCALE = 1.5;

type ToastContentProps = ToastConfigParams<{ onRetry?: () => void }>;

function ToastContent({ type, text1, props, isVisible, hide }: ToastContentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }

  const retryRequest = (): void => {
    hide();
    props.onRetry?.();
  };
  return (
    <View style={styles.toast}>
      <Icon
        name={type === 'success' ? 'check-circle' : 'alert-circle'}
        size={20}
        color="onInverse"
      />
      <Text
        variant="secondary"
        color="onInverse"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {text1}
      </Text>
      {props.onRetry && (
        <Touchable onPress={retryRequest} style={styles.action}>
          <Text variant="label" color="inverseAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('actions.retry')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastContent {...params} />,
  error: params => <ToastContent {...params} />,
};

export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }): ReactNode {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={{ type: 'timing', duration }}
      position={position}
      topOffset={insets.top + spacing.xxxl}
      bottomOffset={insets.bottom + BOTTOM_BAR_CLEARANCE}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
