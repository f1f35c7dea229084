import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '../../components/common';
import { createThemedStyles, spacing } from '../../theme';

interface ShelterTopBarProps {
  name: string;
  /** The bar is a floating back button over the map, and opaque once content scrolls beneath it. */
  isOpaque: boolean;
}

export function ShelterTopBar({ name, isOpaque }: ShelterTopBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;

  return (
    <View style={[styles.bar, { paddingTop }, isOpaque && styles.opaque]}>
      <IconButton
        icon="arrow-left"
        variant={isOpaque ? 'plain' : 'floating'}
        label={t('actions.back')}
        onPress={navigation.goBack}
      />
      {isOpaque && (
        <Text
          aria-hidden
          variant="button"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {name}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  opaque: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'auto',
  },
  name: { flex: 1 },
}));
