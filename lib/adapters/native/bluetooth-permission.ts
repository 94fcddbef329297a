import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { BleState } from 'react-native-ble-manager';

import type { PermissionHandler, PermissionStatus } from '@/lib/adapters/types/core';

import { watchBleState } from './ble-radio';

/** Set once the system will not prompt again. Neither platform tells the library that after a relaunch. */
const ANSWERED_KEY = 'madang.bluetoothAnswered';
const ANDROID_12_API_LEVEL = 31;
const SCAN_PERMISSION: Permission = 'android.permission.BLUETOOTH_SCAN';
/** Calls use a Bluetooth headset only with it. One prompt, for nearby devices, covers both permissions. */
const CONNECT_PERMISSION: Permission = 'android.permission.BLUETOOTH_CONNECT';

async function hasAnswered(): Promise<boolean> {
  return (await AsyncStorage.getItem(ANSWERED_KEY)) !== null;
}

/** Before Android 12, Bluetooth is granted at installation and a scan needs only the location permission. */
function needsScanPermission(): boolean {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL;
}

const androidPermission: PermissionHandler = {
  getStatus: async () => {
    if (needsScanPermission() && !(await PermissionsAndroid.check(SCAN_PERMISSION))) {
      return (await hasAnswered()) ? 'denied' : 'undetermined';
    }
    // Android can prompt again after a granted permission is revoked.
    await AsyncStorage.removeItem(ANSWERED_KEY);
    return 'granted';
  },
  request: async () => {
    if (needsScanPermission()) {
      const answers = await PermissionsAndroid.requestMultiple([SCAN_PERMISSION, CONNECT_PERMISSION]);
      if (answers[SCAN_PERMISSION] === 'never_ask_again') await AsyncStorage.setItem(ANSWERED_KEY, 'true');
    }
    return androidPermission.getStatus();
  },
};

/** Core Bluetooth's state is unknown until its manager is ready and the user has answered the prompt. */
function waitForIosStatus(): Promise<PermissionStatus> {
  return new Promise((resolve) => {
    const stopWatching = watchBleState((state) => {
      if (state === BleState.Unknown) return;
      stopWatching();
      resolve(state === BleState.Unauthorized ? 'denied' : 'granted');
    });
  });
}

const iosPermission: PermissionHandler = {
  // Reading the state starts the library, which would prompt a user who has not answered yet.
  getStatus: async () => ((await hasAnswered()) ? waitForIosStatus() : 'undetermined'),
  request: async () => {
    const status = await waitForIosStatus();
    await AsyncStorage.setItem(ANSWERED_KEY, 'true');
    return status;
  },
};

export const bluetoothPermission = Platform.OS === 'android' ? androidPermission : iosPermission;
