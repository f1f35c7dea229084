const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Cargo's build directory and the development data hold many files that Metro need not watch.
    blockList: [/[\\/]server[\\/]target[\\/].*/, /[\\/]\.data[\\/].*/],
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
