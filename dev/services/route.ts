import type { RouteServices } from '../../src/services/groups/route';
import { createNavigationLauncher } from '../../src/services/native/navigationLauncher';
import { recordDeviceAction } from './deviceActions';

/** An Android phone with Google Maps and Waze. */
const INSTALLED_SCHEMES = ['google.streetview', 'waze'];

export function createBrowserRouteServices(): RouteServices {
  return {
    navigationLauncher: createNavigationLauncher('android', {
      canOpenURL: async url => INSTALLED_SCHEMES.includes(url.split(':')[0]),
      openURL: url => recordDeviceAction('navigate', url),
    }),
  };
}
