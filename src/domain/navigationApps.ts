export const TRAVEL_MODES = ['drive', 'walk'] as const;

export type TravelMode = (typeof TRAVEL_MODES)[number];

export const NAVIGATION_APP_IDS = [
  'appleMaps',
  'googleMaps',
  'waze',
  'osmAnd',
  'organicMaps',
  'hereWeGo',
] as const;

export type NavigationAppId = (typeof NAVIGATION_APP_IDS)[number];

export const NAVIGATION_APP_NAMES: Record<NavigationAppId, string> = {
  appleMaps: 'Apple Maps',
  googleMaps: 'Google Maps',
  waze: 'Waze',
  osmAnd: 'OsmAnd',
  organicMaps: 'Organic Maps',
  hereWeGo: 'HERE WeGo',
};

const DRIVING_ONLY_APP_IDS: readonly NavigationAppId[] = ['waze'];

/** Returns the installed apps that support `mode`, with `lastUsedAppId` first. */
export function listUsableApps(
  installedAppIds: readonly NavigationAppId[],
  mode: TravelMode,
  lastUsedAppId: NavigationAppId | null,
): NavigationAppId[] {
  const appIds = installedAppIds.filter(
    id => mode === 'drive' || !DRIVING_ONLY_APP_IDS.includes(id),
  );
  return [
    ...appIds.filter(id => id === lastUsedAppId),
    ...appIds.filter(id => id !== lastUsedAppId),
  ];
}
