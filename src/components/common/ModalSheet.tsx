import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '../../theme';
import { BottomActionBar } from './BottomActionBar';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';
import { useMotionStyle } from './useMotionStyle';

interface ModalSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** The controls of the bottom action bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal sheet that grows with its content and then scrolls. */
export function ModalSheet({
  isVisible,
  title,
  onClose,
  footer,
  children,
}: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideIn = useMotionStyle('slideIn');
  if (!isVisible) {
    return null;
  }

  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);
  return (
    <ModalOverlay label={title} position="flex-end" onDismiss={onClose}>
      <Animated.View style={[styles.sheet, slideIn]} onAccessibilityEscape={onClose}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('actions.close')}
            color="textSecondary"
            onPress={onClose}
          />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
        {footer ? <BottomActionBar>{footer}</BottomActionBar> : null}
      </Animated.View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
