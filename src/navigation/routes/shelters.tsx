import { MapScreen } from '../../screens/map/MapScreen';
import { ShelterDetailScreen } from '../../screens/shelter/ShelterDetailScreen';
import { Stack, Tab } from '../navigators';

export type SheltersParamList = {
  ShelterDetail: { shelterId: string };
};

export const mapTab = <Tab.Screen name="Map" component={MapScreen} />;

export const sheltersScreens = (
  <Stack.Screen name="ShelterDetail" component={ShelterDetailScreen} />
);
