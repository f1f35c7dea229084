import type { Coordinates } from '../../domain/coordinates';
import type { NavigationAppId, TravelMode } from '../../domain/navigationApps';
import type { NavigationRequest } from '../navigationLauncher';

export type MobilePlatform = 'ios' | 'android';

/**
 * URLs that only the app itself can open. Each scheme must also be declared in Info.plist
 * (LSApplicationQueriesSchemes) or in AndroidManifest.xml (<queries>).
 */
export const DETECTION_URLS: Record<NavigationAppId, Record<MobilePlatform, string[]>> = {
  appleMaps: { ios: ['maps://'], android: [] },
  // OsmAnd also opens `google.navigation:`, so that scheme does not identify Google Maps.
  googleMaps: { ios: ['comgooglemaps://'], android: ['google.streetview:cbll=0,0'] },
  waze: { ios: ['waze://'], android: ['waze://'] },
  osmAnd: { ios: ['osmandmaps://'], android: ['osmand.api://navigate'] },
  organicMaps: { ios: ['om://'], android: ['om://map'] },
  hereWeGo: { ios: ['here-route://', 'here-location://'], android: ['here.directions://v1.0'] },
};

/** Fixed notation, because `String(0.0000001)` has an exponent. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(6);
}

function formatPoint({ lat, lon }: Coordinates): string {
  return `${formatDegrees(lat)},${formatDegrees(lon)}`;
}

export function buildNavigationUrl(
  appId: NavigationAppId,
  { mode, destination, origin }: NavigationRequest,
  platform: MobilePlatform,
): string {
  const point = formatPoint(destination);
  const name = encodeURIComponent(destination.name);
  const selectByMode = (values: Record<TravelMode, string>): string => values[mode];

  switch (appId) {
    case 'appleMaps':
      return `https://maps.apple.com/?daddr=${point}&dirflg=${selectByMode({ drive: 'd', walk: 'w' })}`;
    case 'googleMaps': {
      const travelMode = selectByMode({ drive: 'driving', walk: 'walking' });
      return platform === 'ios'
        ? `comgooglemaps://?daddr=${point}&directionsmode=${travelMode}`
        : `https://www.google.com/maps/dir/?api=1&destination=${point}&travelmode=${travelMode}&dir_action=navigate`;
    }
    case 'waze':
      return `waze://?ll=${point}&navigate=yes`;
    case 'osmAnd': {
      const profile = selectByMode({ drive: 'car', walk: 'pedestrian' });
      // The iOS scheme ignores the profile, and Android may open the web link in a browser.
      return platform === 'ios'
        ? `https://osmand.net/map/navigate?end=${point}&profile=${profile}`
        : `osmand.api://navigate?dest_lat=${formatDegrees(destination.lat)}&dest_lon=${formatDegrees(destination.lon)}&dest_name=${name}&profile=${profile}`;
    }
    case 'organicMaps': {
      const type = selectByMode({ drive: 'vehicle', walk: 'pedestrian' });
      // `route` requires these five parameters in this order. Without an origin, show a pin.
      return origin
        ? `om://route?sll=${formatPoint(origin)}&saddr=${encodeURIComponent(origin.name)}&dll=${point}&daddr=${name}&type=${type}`
        : `om://map?v=1&ll=${point}&n=${name}`;
    }
    case 'hereWeGo':
      return `https://wego.here.com/r/mylocation/${point}?m=${selectByMode({ drive: 'd', walk: 'w' })}`;
  }
}
