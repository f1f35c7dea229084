import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable, type IconName } from '../components/common';
import { createThemedStyles, radius, spacing } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Map: { selected: 'map', unselected: 'map-outline' },
  Alerts: { selected: 'bell', unselected: 'bell-outline' },
  Tips: { selected: 'lightbulb', unselected: 'lightbulb-outline' },
  Community: { selected: 'account-group', unselected: 'account-group-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

interface TabBarItemProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabBarItem({ name, isSelected, badgeCount, onPress }: TabBarItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('tabBadge', { label, count: badgeCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
      <CountBadge count={badgeCount} tone="danger" style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 40,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  badge: { position: 'absolute', top: 4, left: '50%', marginLeft: 2 },
}));
