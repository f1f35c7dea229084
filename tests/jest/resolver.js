const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** Prefers a package's "react-native" entry field over "main", as Metro does. */
function selectNativeEntry(manifest) {
  const nativeEntry = manifest['react-native'];
  return typeof nativeEntry === 'string' ? { ...manifest, main: nativeEntry } : manifest;
}

module.exports = (request, options) =>
  resolveReanimated(request, { ...options, packageFilter: selectNativeEntry });
