import { MapScreen } from '../../screens/map/MapScreen';
import { Tab } from '../navigators';

export type SheltersParamList = {
  ShelterDetail: { shelterId: string };
};

export const mapTab = <Tab.Screen name="Map" component={MapScreen} />;

export const sheltersScreens = <></>;
