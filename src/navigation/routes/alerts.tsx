import { AlertDetailScreen } from '../../screens/alerts/AlertDetailScreen';
import { AlertsScreen } from '../../screens/alerts/AlertsScreen';
import { Stack, Tab } from '../navigators';

export type AlertsParamList = {
  AlertDetail: { alertId: string };
};

export const alertsTab = <Tab.Screen name="Alerts" component={AlertsScreen} />;

export const alertsScreens = <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />;
