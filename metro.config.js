const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { checkReleaseConfig } = require('./scripts/lib/releaseConfig');

// Expo's default config, plus the debug IDs that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname);

// Expo CLI sets NODE_ENV and reads .env.production before it loads this file.
if (process.env.NODE_ENV === 'production') {
  checkReleaseConfig(process.env);

  // A release bundle inlines these variables, and Metro's cache key does not include them.
  const inlinedVariables = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  config.cacheVersion = JSON.stringify(inlinedVariables.sort());
}

module.exports = config;
