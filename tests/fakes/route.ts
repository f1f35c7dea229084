export function createFakeNavigationLauncher(installedAppIds = ['googleMaps', 'waze']) {
  return {
    listInstalledApps: jest.fn(async () => installedAppIds),
    openApp: jest.fn(async () => {}),
  };
}

export function createFakeRouteServices() {
  return { navigationLauncher: createFakeNavigationLauncher() };
}
