import type { AccountServices } from './groups/account';
import type { AlertsServices } from './groups/alerts';
import type { CommunityServices } from './groups/community';
import type { CoreServices } from './groups/core';
import type { RouteServices } from './groups/route';

/** Every device capability that the app uses. The entry point passes it to `<App>`. */
export type Services = CoreServices &
  AccountServices &
  AlertsServices &
  CommunityServices &
  RouteServices;
