import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `none` gives the large title of a tab's root screen. */
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** An IconButton. */
  trailing?: ReactNode;
  color?: ColorName;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  trailing,
  color,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLarge = leading === 'none';

  return (
    <View style={[styles.header, isLarge && styles.large, trailing ? styles.withButton : null]}>
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? 'arrow-left' : 'close'}
          label={t(`actions.${leading}`)}
          color={color}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isLarge ? 'title' : 'heading'}
          color={color}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={color ?? 'textSecondary'}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  large: { paddingLeft: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  withButton: { paddingRight: spacing.xs },
  titles: { flex: 1 },
});
