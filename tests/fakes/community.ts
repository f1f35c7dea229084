export function createFakeCommunityServices() {
  return {};
}
