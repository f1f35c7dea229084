import path from 'node:path';

import type { Page } from '@playwright/test';

import type { DeviceAction, PreviewOptions } from '../../dev/preview/options';
import { DEFAULT_POSITIONS } from '../../dev/region';
import type { Coordinates } from '../../dev/sampleTown';
import { getTestRun } from './testRun';

export interface LaunchOptions extends Pick<PreviewOptions, 'baseMap'> {
  /** The `nearhaven://` link that launches the app. */
  initialUrl?: string;
  /** Defaults to the centre of the dataset's region. `null` denies the location permission. */
  position?: Coordinates | null;
}

/** In a browser, React Navigation reads a deep link from the path. */
function getPreviewUrl(deepLink: string): string {
  return `${getTestRun().previewUrl}/${deepLink.replace('nearhaven://', '')}`;
}

/** One phone with the app installed: a browser context with its own storage. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly previewOptions: PreviewOptions,
  ) {}

  /** Starts the app, or starts it again with its stored state. */
  async launch(options: LaunchOptions = {}): Promise<void> {
    const {
      position = DEFAULT_POSITIONS[this.previewOptions.region],
      initialUrl = '',
      ...overrides
    } = options;
    if (position) await this.setPosition(position);
    await this.page.addInitScript(
      previewOptions => {
        window.previewOptions = previewOptions;
      },
      { ...this.previewOptions, ...overrides },
    );
    await this.page.goto(getPreviewUrl(initialUrl));
  }

  /** Restarts the app with the options of the last launch. */
  async restart(): Promise<void> {
    await this.page.goto(getTestRun().previewUrl);
  }

  /** Grants the location permission and moves the device. */
  async setPosition({ lat, lon }: Coordinates): Promise<void> {
    await this.page.context().setGeolocation({ latitude: lat, longitude: lon });
    await this.page.context().grantPermissions(['geolocation']);
  }

  /** Airplane mode. The app's own files stay available, as on a phone, so it can restart offline. */
  async setOffline(isOffline: boolean): Promise<void> {
    const { previewUrl, previewDirectory } = getTestRun();
    await this.page.context().route(`${previewUrl}/**`, route => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill({
        path: path.join(
          previewDirectory,
          route.request().isNavigationRequest() ? 'index.html' : pathname,
        ),
      });
    });
    await this.page.context().setOffline(isOffline);
  }

  async openDeepLink(url: string): Promise<void> {
    await this.page.evaluate(previewUrl => {
      history.pushState(null, '', previewUrl);
      window.dispatchEvent(new PopStateEvent('popstate'));
    }, getPreviewUrl(url));
  }

  async setFontScale(fontScale: number): Promise<void> {
    await this.page.evaluate(scale => window.previewControls.setFontScale(scale), fontScale);
  }

  async setLanguage(language: string): Promise<void> {
    await this.page.evaluate(tag => window.previewControls.setLanguage(tag), language);
  }

  /** Returns the calls, shares and links that the app has handed to the system since it started. */
  getDeviceActions(): Promise<DeviceAction[]> {
    return this.page.evaluate(() => window.deviceActions ?? []);
  }
}
