import { RoutePickerScreen } from '../../screens/route/RoutePickerScreen';
import { Stack } from '../navigators';

export type RouteParamList = {
  RoutePicker: { shelterId: string };
};

export const routeScreens = <Stack.Screen name="RoutePicker" component={RoutePickerScreen} />;
