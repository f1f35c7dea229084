import type { Coordinates } from '../domain/coordinates';

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

export interface LocationService {
  /** Returns the current permission without prompting. */
  checkPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the permission is still requestable. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when no fix arrives before the timeout or location is switched off. */
  getCurrentPosition(): Promise<Coordinates>;
  /** Reports each significant movement. Returns the function that stops the watch. */
  watchPosition(listener: (position: Coordinates) => void): () => void;
}
