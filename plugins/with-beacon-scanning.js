const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';

/** react-native-ble-manager's own manifest declares neverForLocation, under which Android withholds beacon frames. */
function removeNeverForLocation(androidManifest) {
  AndroidConfig.Manifest.ensureToolsAvailable(androidManifest);
  const permissions = androidManifest.manifest['uses-permission'] ?? [];
  androidManifest.manifest['uses-permission'] = [
    ...permissions.filter((permission) => permission.$['android:name'] !== SCAN_PERMISSION),
    { $: { 'android:name': SCAN_PERMISSION, 'tools:remove': 'android:usesPermissionFlags' } },
  ];
}

/** Lets the app receive beacon frames on Android, and scan in the background on iOS. */
module.exports = function withBeaconScanning(config) {
  const androidConfig = withAndroidManifest(config, (mod) => {
    removeNeverForLocation(mod.modResults);
    return mod;
  });
  return withInfoPlist(androidConfig, (mod) => {
    mod.modResults.UIBackgroundModes = [...new Set([...(mod.modResults.UIBackgroundModes ?? []), 'bluetooth-central'])];
    return mod;
  });
};
