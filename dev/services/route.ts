import type { RouteServices } from '../../src/services/groups/route';

export function createBrowserRouteServices(): RouteServices {
  return {};
}
