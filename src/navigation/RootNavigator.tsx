import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppEffects } from '../effects/AppEffects';
import { useTheme } from '../theme';
import { linking } from './linking';
import { Stack } from './navigators';
import { accountScreens } from './routes/account';
import { alertsScreens } from './routes/alerts';
import { communityScreens } from './routes/community';
import { guidanceScreens } from './routes/guidance';
import { moderationScreens } from './routes/moderation';
import { routeScreens } from './routes/route';
import { settingsScreens } from './routes/settings';
import { sheltersScreens } from './routes/shelters';
import { tipsScreens } from './routes/tips';
import { getScreenOptions } from './screenOptions';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactNode {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer linking={linking} theme={navigationTheme}>
      <Stack.Navigator screenOptions={({ route }) => getScreenOptions(route.name, isMotionReduced)}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {sheltersScreens}
        {routeScreens}
        {alertsScreens}
        {guidanceScreens}
        {tipsScreens}
        {communityScreens}
        {moderationScreens}
        {accountScreens}
        {settingsScreens}
      </Stack.Navigator>
      <AppEffects />
    </NavigationContainer>
  );
}
