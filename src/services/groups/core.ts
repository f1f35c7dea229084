import type { Metrics } from 'react-native-safe-area-context';

import type { DeviceLocale } from '../deviceLocale';
import type { KeyValueStorage } from '../keyValueStorage';
import type { LocationService } from '../location';
import type { MapViewComponent } from '../mapView';
import type { NetworkStatusService } from '../networkStatus';
import type { SystemLinks } from '../systemLinks';

export interface CoreServices {
  /** The server's origin, without a trailing slash. */
  apiBaseUrl: string;
  /** The window frame and insets at launch, or null to wait for the first measurement. */
  initialWindowMetrics: Metrics | null;
  storage: KeyValueStorage;
  location: LocationService;
  networkStatus: NetworkStatusService;
  systemLinks: SystemLinks;
  deviceLocale: DeviceLocale;
  MapView: MapViewComponent;
}
