import type { ReactNode } from 'react';

import { Tab } from './navigators';
import { alertsTab } from './routes/alerts';
import { communityTab } from './routes/community';
import { settingsTab } from './routes/settings';
import { mapTab } from './routes/shelters';
import { tipsTab } from './routes/tips';
import { TabBar } from './TabBar';

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {mapTab}
      {alertsTab}
      {tipsTab}
      {communityTab}
      {settingsTab}
    </Tab.Navigator>
  );
}
