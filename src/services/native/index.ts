import type { Services } from '..';
import { createNativeAccountServices } from './groups/account';
import { createNativeAlertsServices } from './groups/alerts';
import { createNativeCommunityServices } from './groups/community';
import { createNativeCoreServices } from './groups/core';
import { createNativeRouteServices } from './groups/route';

export function createNativeServices(): Services {
  const core = createNativeCoreServices();
  return {
    ...core,
    ...createNativeAccountServices(),
    ...createNativeAlertsServices(core),
    ...createNativeCommunityServices(),
    ...createNativeRouteServices(),
  };
}
