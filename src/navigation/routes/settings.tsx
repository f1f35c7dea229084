import { AlertHazardsScreen } from '../../screens/settings/AlertHazardsScreen';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { SavedPlaceScreen } from '../../screens/settings/SavedPlaceScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack, Tab } from '../navigators';

export type SettingsParamList = {
  AlertHazards: undefined;
  /** Without `placeId` the screen adds a place. */
  SavedPlace: { placeId: string } | undefined;
  Credits: undefined;
};

export const settingsTab = <Tab.Screen name="Settings" component={SettingsScreen} />;

export const settingsScreens = (
  <>
    <Stack.Screen name="AlertHazards" component={AlertHazardsScreen} />
    <Stack.Screen name="SavedPlace" component={SavedPlaceScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </>
);
