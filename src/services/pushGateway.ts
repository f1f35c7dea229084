import type { Delivery } from '../api/generated/api';
import type { Coordinates } from '../domain/coordinates';
import type { Hazard } from '../domain/hazards';
import type { Language } from '../domain/language';

export interface PushOptions {
  language: Language;
  /** The labels name the place in a notification and are never sent to the server. */
  savedPlaces: (Coordinates & { label: string })[];
  destinationShelterId: string | null;
}

/** Registers this device for alerts and displays each delivery once. */
export interface PushGateway {
  /** Replaces the registration. `lat` and `lon` are null when there is no position to watch. */
  register(
    token: string,
    hazards: Hazard[],
    lat: number | null,
    lon: number | null,
    options: PushOptions,
  ): Promise<void>;
  /** Stops notifications at once. Rejects if the server still holds the registration. */
  unregister(): Promise<void>;
  /** Asks the server for a delivery that takes the same path as an alert. */
  sendTestNotification(): Promise<void>;
  /** Reports each new delivery after it is displayed. Returns the function that unsubscribes. */
  subscribe(listener: (delivery: Delivery) => void): () => void;
  /** Listens on the socket for the stored registration. Needs no mounted app. */
  resume(): Promise<void>;
  /** Fetches, displays and acknowledges pending deliveries over HTTP. Needs no mounted app. */
  fetchPendingDeliveries(): Promise<void>;
}
