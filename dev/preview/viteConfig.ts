import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

import { LOCAL_DATA_DIRECTORY, REPOSITORY_DIRECTORY } from '../paths';

/** The `.web.*` extensions select files that the libraries ship. The app has none. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

/** Some React Native libraries ship JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Applies the Babel plugin that Metro applies to the app's Reanimated callbacks. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: 'react-native-reanimated',
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: REPOSITORY_DIRECTORY,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    mode,
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: path.join(LOCAL_DATA_DIRECTORY, 'vite'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [workletsPlugin],
    oxc: { jsx: { runtime: 'automatic' } },
    define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: {
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, pluginTimings: false },
      },
    },
  };
}
