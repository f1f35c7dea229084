import path from 'node:path';

import { build, createServer, mergeConfig, preview } from 'vite';

import { writeBaseMap } from '../baseMap';
import { LOCAL_DATA_DIRECTORY, REPOSITORY_DIRECTORY } from '../paths';
import { DEFAULT_POSITIONS, type Region } from '../region';
import type { PreviewOptions } from './options';
import { createViteConfig } from './viteConfig';

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

interface DevelopmentPreviewOptions {
  region: Region;
  port: number;
  apiUrl: string;
}

/** Serves the preview from source and reloads it on each change. */
export async function startDevelopmentPreview(
  options: DevelopmentPreviewOptions,
): Promise<PreviewServer> {
  const { region, port, apiUrl } = options;
  const publicDir = path.join(LOCAL_DATA_DIRECTORY, 'base-map');
  await writeBaseMap(publicDir, [region]);

  const previewOptions: PreviewOptions = {
    apiUrl,
    region,
    fixedPosition: DEFAULT_POSITIONS[region],
  };
  const optionsScript = {
    tag: 'script',
    children: `window.previewOptions = ${JSON.stringify(previewOptions)};`,
  };
  const server = await createServer(
    mergeConfig(createViteConfig('development'), {
      publicDir,
      plugins: [{ name: 'preview-options', transformIndexHtml: () => [optionsScript] }],
      server: { host: '127.0.0.1', port, strictPort: true, fs: { allow: [REPOSITORY_DIRECTORY] } },
    }),
  );
  await server.listen();
  return { url: `http://localhost:${port}`, stop: () => server.close() };
}

interface BuiltPreviewOptions {
  outputDirectory: string;
  regions: Region[];
  port: number;
}

/** Builds the preview and serves the result. The client must set `window.previewOptions`. */
export async function startBuiltPreview(options: BuiltPreviewOptions): Promise<PreviewServer> {
  const { outputDirectory, regions, port } = options;
  const config = mergeConfig(createViteConfig('production'), {
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port, strictPort: true },
  });
  await build(config);
  await writeBaseMap(outputDirectory, regions);
  const server = await preview(config);
  return { url: `http://localhost:${port}`, stop: () => server.close() };
}
