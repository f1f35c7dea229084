import type { Coordinates } from '../domain/coordinates';
import type { NavigationAppId, TravelMode } from '../domain/navigationApps';

export interface NavigationRequest {
  mode: TravelMode;
  /** The name is only a label; every app navigates to the coordinates. */
  destination: Coordinates & { name: string };
  /** Null if the device position is unknown. */
  origin: (Coordinates & { name: string }) | null;
}

/** Hands a destination to an external turn-by-turn navigation app. */
export interface NavigationLauncher {
  /** Never rejects. */
  listInstalledApps(): Promise<NavigationAppId[]>;
  /** Rejects if the app cannot be opened. */
  openApp(appId: NavigationAppId, request: NavigationRequest): Promise<void>;
}
