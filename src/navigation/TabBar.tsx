import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useActiveAlerts } from '../hooks/useAlertChecks';
import { createThemedStyles } from '../theme';
import { TabBarItem } from './TabBarItem';
import type { TabParamList } from './types';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const alertCount = useActiveAlerts().length;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const selectTab = (): void => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name);
          }
        };
        return (
          <TabBarItem
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={isSelected}
            badgeCount={route.name === 'Alerts' ? alertCount : 0}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
