import type { NavigationLauncher } from '../navigationLauncher';

export interface RouteServices {
  navigationLauncher: NavigationLauncher;
}
