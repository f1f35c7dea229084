import { NeedsScreen } from '../../screens/guidance/NeedsScreen';
import { PlanScreen } from '../../screens/guidance/PlanScreen';
import { PlansScreen } from '../../screens/guidance/PlansScreen';
import { Stack } from '../navigators';

export type GuidanceParamList = {
  Needs: undefined;
  Plans: undefined;
  Plan: { placeId: string };
};

export const guidanceScreens = (
  <>
    <Stack.Screen name="Needs" component={NeedsScreen} />
    <Stack.Screen name="Plans" component={PlansScreen} />
    <Stack.Screen name="Plan" component={PlanScreen} />
  </>
);
