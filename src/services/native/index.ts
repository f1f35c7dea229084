import type { Services } from '..';
import { createNativeAccountServices } from './groups/account';
import { createNativeAlertsServices } from './groups/alerts';
import { createNativeCommunityServices } from './groups/community';
import { createNativeCoreServices } from './groups/core';
import { createNativeRouteServices } from './groups/route';

export function createNativeServices(): Services {
  return {
    ...createNativeCoreServices(),
    ...createNativeAccountServices(),
    ...createNativeAlertsServices(),
    ...createNativeCommunityServices(),
    ...createNativeRouteServices(),
  };
}
