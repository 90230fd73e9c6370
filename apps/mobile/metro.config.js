const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// npm hoists dependencies to the repository root, which also holds the workspace packages.
const repositoryRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [repositoryRoot] });
