import { NAVIGATION_APP_IDS, type NavigationAppId } from '../../domain/navigationApps';
import type { NavigationLauncher } from '../navigationLauncher';
import { buildNavigationUrl, DETECTION_URLS, type MobilePlatform } from './navigationUrls';

/** The part of React Native's `Linking` that the launcher uses. */
interface UrlOpener {
  canOpenURL(url: string): Promise<boolean>;
  openURL(url: string): Promise<unknown>;
}

export function createNavigationLauncher(
  platform: MobilePlatform,
  urlOpener: UrlOpener,
): NavigationLauncher {
  async function isInstalled(appId: NavigationAppId): Promise<boolean> {
    const results = await Promise.all(
      // iOS rejects instead of answering false for some schemes.
      DETECTION_URLS[appId][platform].map(url => urlOpener.canOpenURL(url).catch(() => false)),
    );
    return results.includes(true);
  }

  return {
    async listInstalledApps() {
      const results = await Promise.all(NAVIGATION_APP_IDS.map(isInstalled));
      return NAVIGATION_APP_IDS.filter((_, index) => results[index]);
    },
    async openApp(appId, request) {
      await urlOpener.openURL(buildNavigationUrl(appId, request, platform));
    },
  };
}
