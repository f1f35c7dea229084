export function createFakeRouteServices() {
  return {};
}
