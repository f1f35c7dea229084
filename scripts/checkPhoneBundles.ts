// Builds the Android and iOS release bundles and checks what needs no platform SDK: the bundled
// sources, the Hermes bytecode size, autolinking and codegen.
import assert from 'node:assert/strict';
import { mkdir, readFile, stat } from 'node:fs/promises';
import { relative, resolve } from 'node:path';
import { $ } from 'execa';

const OUTPUT_DIRECTORY = 'out/bundles';
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE =
  /^(dev|e2e|tests|bench|scripts)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom|maplibre-gl)\//;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, unknown> }>;
}

function listSources(map: SourceMap): string[] {
  return map.sources ?? map.sections?.flatMap(section => listSources(section.map)) ?? [];
}

async function checkBundle(platform: string): Promise<void> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  await $`react-native bundle --platform ${platform} --dev false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;

  const sourceMap: SourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const sources = listSources(sourceMap).map(source => relative('.', resolve(source)));
  assert(sources.includes('src/App.tsx'), `the ${platform} source map does not list src/App.tsx`);
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE.test(source));
  assert.deepEqual(developmentSources, [], `the ${platform} bundle contains development code`);

  // The flags of both release builds: Gradle's default, and Xcode's with SOURCEMAP_FILE set.
  await $`${HERMESC_PATH} -O -output-source-map -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
  const { size } = await stat(`${bundlePath}.hbc`);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `the ${platform} bytecode has ${size} bytes, over ${MAX_BYTECODE_BYTES}`,
  );

  await $`react-native codegen --platform ${platform} --outputPath ${OUTPUT_DIRECTORY}/codegen-${platform}`;
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of bytecode`);
}

async function checkAutolinking(): Promise<void> {
  const config: AutolinkingConfig = JSON.parse((await $`react-native config`).stdout);
  const dependencies = Object.entries(config.dependencies);
  for (const [name, { platforms }] of dependencies) {
    for (const platform of PLATFORMS) {
      assert(platforms[platform], `${name} does not autolink on ${platform}`);
    }
  }
  console.log(`${dependencies.length} native modules autolink on both platforms`);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await checkAutolinking();
for (const platform of PLATFORMS) {
  await checkBundle(platform);
}
