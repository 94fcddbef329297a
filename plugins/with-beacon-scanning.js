const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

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

/** Lets the app receive beacon frames on Android. */
module.exports = function withBeaconScanning(config) {
  return withAndroidManifest(config, (mod) => {
    removeNeverForLocation(mod.modResults);
    return mod;
  });
};
