import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['src/**/*.test.{ts,tsx}'];

const TOOLING_IMPORTS = {
  regex:
    '^(\\.\\./)+(dev|e2e|tests|bench|scripts)/|^(react-dom|react-native-web|maplibre-gl)(/|$)|^node:',
  message: 'src/ runs on the phone and must not import development tooling or browser packages.',
};

const NATIVE_SERVICE_IMPORTS = {
  regex: '/services/native(/|$)',
  message: 'Only index.js imports native services. Use useServices() or the thunk extra argument.',
};

/** Forbids the files in src/<directories> from importing src/<higherLayers>. */
function restrictImports(directories, higherLayers) {
  const layerImports = {
    regex: `^(\\.\\./)+(${higherLayers.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Imports point one way: screens, hooks and components, api and store, domain.',
  };
  return {
    files: directories.map(directory => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [TOOLING_IMPORTS, NATIVE_SERVICE_IMPORTS, layerImports] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'android/',
    'ios/',
    'server/target/',
    'out/',
    '.data/',
    'coverage/',
    'src/api/generated/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  { files: ['src/**', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, NATIVE_SERVICE_IMPORTS] }],
    },
  },
  restrictImports(['components', 'hooks'], ['screens']),
  restrictImports(['api', 'store'], ['screens', 'components', 'hooks']),
  restrictImports(['domain'], ['screens', 'components', 'hooks', 'api', 'store', 'services']),
);
