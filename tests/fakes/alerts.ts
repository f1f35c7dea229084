export function createFakeAlertsServices() {
  return {};
}
