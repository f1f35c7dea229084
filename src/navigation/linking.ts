import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './types';

const LINK_PREFIX = 'nearhaven://';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: '',
          Alerts: 'alerts',
          Tips: 'tips',
          Community: 'community',
          Settings: 'settings',
        },
      },
      ShelterDetail: 'shelters/:shelterId',
      AlertDetail: 'alerts/:alertId',
    },
  },
};

export function getShelterLink(shelterId: string): string {
  return `${LINK_PREFIX}shelters/${shelterId}`;
}
