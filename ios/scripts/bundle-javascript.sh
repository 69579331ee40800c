#!/bin/bash
# Xcode's "Bundle React Native code and images" phase. It runs in ios/.
set -e

# Sets NODE_BINARY from .xcode.env and .xcode.env.local.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

# Only a release build embeds a bundle. A debug build loads dev/phone.ts (AppDelegate.swift).
if [[ "$CONFIGURATION" == *Debug* ]]; then
  export SKIP_BUNDLING=1
fi

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed
CLI_PATH=$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")
export CLI_PATH

bundle_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
if [[ -n "$SENTRY_AUTH_TOKEN" ]]; then
  # Runs bundle_script, then uploads the source map.
  /bin/bash ../node_modules/@sentry/react-native/scripts/sentry-xcode.sh "$bundle_script"
else
  /bin/bash "$bundle_script"
fi
