import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [];
