const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@dr.pogodin',
  '@reduxjs',
  'immer',
  'kdbush',
  'react-error-boundary',
  'react-freeze',
  'react-redux',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  resolver: './tests/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./tests/jest/setup.js'],
  testTimeout: 60_000,
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};
