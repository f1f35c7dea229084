import type { Coordinates } from '../../src/domain/coordinates';
import type { Region } from '../region';

/** `blank` needs no WebGL. `failing` is blank and reports a load error. */
export type BaseMapMode = 'vector' | 'blank' | 'failing';

export interface PreviewOptions {
  apiUrl: string;
  region: Region;
  /** The device position. Without it, the preview uses the browser's geolocation. */
  fixedPosition?: Coordinates;
  /** Defaults to `vector`. */
  baseMap?: BaseMapMode;
  /** The deep link that launched the app. */
  initialUrl?: string;
}

/** A request that the app handed to the operating system. */
export interface DeviceAction {
  type: string;
  value?: string;
}

/** What a user would do outside the app. The phone frame and the browser tests call these. */
export interface PreviewControls {
  setFontScale(fontScale: number): void;
  setLanguage(language: string): Promise<void>;
  openDeepLink(url: string): void;
}

declare global {
  interface Window {
    /** Set before the app loads, by the development server or by a test. */
    previewOptions: PreviewOptions;
    previewControls: PreviewControls;
    deviceActions?: DeviceAction[];
  }
}
