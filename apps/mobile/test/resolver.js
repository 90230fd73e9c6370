const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Resolves @gorhom/bottom-sheet by its `react-native` field, as Metro does. */
function applyReactNativeField(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

// Jest takes one resolver, and both the preset and Reanimated need their own.
module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    defaultResolver: (path, reanimatedOptions) =>
      resolveForReactNative(path, {
        ...reanimatedOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: applyReactNativeField,
      }),
  });
