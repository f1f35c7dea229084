import type { CommunityServices } from '../../groups/community';

export function createNativeCommunityServices(): CommunityServices {
  return {};
}
