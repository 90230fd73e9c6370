#!/bin/bash
# The "Bundle React Native code and images" build phase. with-environment.sh has set NODE_BINARY.
set -e

BUNDLE_SCRIPT="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
# With a source map, Hermes leaves debug information out of the bytecode.
export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"

if [[ "$CONFIGURATION" != *Debug* ]]; then
  "$NODE_BINARY" "$SRCROOT/../scripts/check-release-config.mjs"
fi

if [[ -n "$SENTRY_AUTH_TOKEN" ]]; then
  # Runs BUNDLE_SCRIPT, then uploads the source map of a release build.
  /bin/bash "$SRCROOT/../../../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$BUNDLE_SCRIPT"
else
  "$BUNDLE_SCRIPT"
fi
