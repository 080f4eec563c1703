const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

/** Removes INTERNET from release builds. Debug builds keep it, to reach Metro. */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
