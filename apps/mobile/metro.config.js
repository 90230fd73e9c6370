const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// npm hoists dependencies to the repository root, which also holds the workspace packages.
const repositoryRoot = path.resolve(__dirname, '../..');
const config = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [repositoryRoot] });

// Adds the debug id by which Sentry matches a bundle with its source map.
module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
