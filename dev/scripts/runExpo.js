// Runs the Expo CLI with this process's arguments.

Object.assign(process.env, {
  // The CLI makes no network request.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // One bundle, as on the phone, so that `import()` works after the network is cut.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_BUNDLE_SPLITTING: '1',
  // The default of `expo start --port`.
  RCT_METRO_PORT: process.env.PORT ?? '8081',
});

require('expo/bin/cli');
