const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'redux-remember',
  'standard-navigation',
];

function createProject(platform, testDirectory) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: [`<rootDir>/${testDirectory}`],
    resolver: '<rootDir>/test/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // Only the native adapters branch on the platform.
  projects: [createProject('android', 'src'), createProject('ios', 'src/services/native')],
  testTimeout: 90_000,
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: '100%',
};
