import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { test, type Fixtures, type TestOptions } from './fixtures';

export interface SceneContext extends Fixtures {
  page: Page;
  /** Records the current screen under `name`, which is unique within the area. */
  capture(name: string): Promise<void>;
}

/** A walk through the app, in English, that calls `capture` on each screen state worth checking. */
export interface Scene {
  name: string;
  options?: Partial<TestOptions>;
  run(context: SceneContext): Promise<void>;
}

type CaptureHandler = (device: Fixtures['device'], area: string, name: string) => Promise<void>;

const SCENE_DIRECTORY = new URL('../scenes/', import.meta.url);

/** Defines a test for each scene that `scenes/<area>.ts` exports as `scenes`. */
export async function defineSceneTests(handleCapture: CaptureHandler): Promise<void> {
  for (const fileName of readdirSync(SCENE_DIRECTORY).sort()) {
    const area = fileName.replace(/\.ts$/, '');
    const { scenes } = (await import(new URL(fileName, SCENE_DIRECTORY).href)) as {
      scenes: Scene[];
    };
    for (const scene of scenes) {
      test.describe(() => {
        test.use(scene.options ?? {});
        test(`${area}: ${scene.name}`, ({ page, device, stack, createDevice }) =>
          scene.run({
            page,
            device,
            stack,
            createDevice,
            capture: name => handleCapture(device, area, name),
          }));
      });
    }
  }
}
