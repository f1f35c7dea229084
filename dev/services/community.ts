import type { CommunityServices } from '../../src/services/groups/community';

export function createBrowserCommunityServices(): CommunityServices {
  return {};
}
