import { Linking, Platform } from 'react-native';

import type { RouteServices } from '../../groups/route';
import { createNavigationLauncher } from '../navigationLauncher';

export function createNativeRouteServices(): RouteServices {
  return {
    navigationLauncher: createNavigationLauncher(
      Platform.OS === 'ios' ? 'ios' : 'android',
      Linking,
    ),
  };
}
