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
  /** Overrides the browser's languages. */
  languageTags?: string[];
}

/** A request that the app handed to the operating system. */
export interface DeviceAction {
  type: string;
  value?: string;
}

/** What a user would do outside the app. The phone frame and the browser tests call these. */
export interface PreviewControls {
  setFontScale(fontScale: number): void;
  setLanguage(language: string): void;
}

declare global {
  interface Window {
    /** Set before the app loads, by the development server or by a test. */
    previewOptions: PreviewOptions;
    previewControls: PreviewControls;
    deviceActions?: DeviceAction[];
  }
}
