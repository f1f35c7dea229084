import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '../../theme';
import { useBannerHeight } from './OfflineFrame';
import { ToastHost } from './ToastHost';
import { repeatRecentToast } from './toasts';

interface ModalOverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  /** Called for a press on the scrim and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The scrim and the keyboard avoidance shared by sheets and dialogs. */
export function ModalOverlay({
  label,
  position,
  onDismiss,
  children,
}: ModalOverlayProps): ReactNode {
  const { colors } = useTheme();
  // A modal would cover a screen that opens above its own, such as Sign In.
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const paddingTop = useSafeAreaInsets().top + useBannerHeight() + spacing.lg;

  useEffect(() => repeatRecentToast, []);

  return (
    <Modal
      aria-label={label}
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          { justifyContent: position, paddingTop, backgroundColor: colors.scrim },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
      {/* A modal is a separate native window, which covers the root toast host. */}
      <ToastHost position="top" />
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
});
