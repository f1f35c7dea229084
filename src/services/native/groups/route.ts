import type { RouteServices } from '../../groups/route';

export function createNativeRouteServices(): RouteServices {
  return {};
}
