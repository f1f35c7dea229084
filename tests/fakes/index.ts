import { createFakeAccountServices } from './account';
import { createFakeAlertsServices } from './alerts';
import { createFakeCommunityServices } from './community';
import { createFakeCoreServices } from './core';
import { createFakeRouteServices } from './route';

export function createFakeServices(overrides = {}) {
  return {
    ...createFakeCoreServices(),
    ...createFakeAccountServices(),
    ...createFakeAlertsServices(),
    ...createFakeCommunityServices(),
    ...createFakeRouteServices(),
    ...overrides,
  };
}
