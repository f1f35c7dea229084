import type { Services } from '../../src/services';
import type { PreviewOptions } from '../preview/options';
import { createBrowserAccountServices } from './account';
import { createBrowserAlertsServices } from './alerts';
import { createBrowserCommunityServices } from './community';
import { createBrowserCoreServices } from './core';
import { createBrowserRouteServices } from './route';

/** Browser stand-ins for every device capability. */
export function createBrowserServices(options: PreviewOptions): Services {
  const core = createBrowserCoreServices(options);
  return {
    ...core,
    ...createBrowserAccountServices(),
    ...createBrowserAlertsServices(core),
    ...createBrowserCommunityServices(),
    ...createBrowserRouteServices(),
  };
}
