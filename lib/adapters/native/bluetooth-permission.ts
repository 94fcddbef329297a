import { PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';

import type { PermissionHandler, PermissionStatus } from '@/lib/adapters/types/core';

const androidPermission: PermissionHandler = {
  getStatus: async () =>
    (await PermissionsAndroid.check('android.permission.BLUETOOTH_SCAN')) ? 'granted' : 'undetermined',
  request: async () =>
    (await PermissionsAndroid.request('android.permission.BLUETOOTH_SCAN')) === 'granted' ? 'granted' : 'denied',
};

async function getIosStatus(): Promise<PermissionStatus> {
  if (!(await BleManager.isStarted())) return 'undetermined';
  return (await BleManager.checkState()) === BleState.Unauthorized ? 'denied' : 'granted';
}

const iosPermission: PermissionHandler = {
  getStatus: getIosStatus,
  request: () => BleManager.start({ showAlert: false }).then(getIosStatus),
};

export const bluetoothPermission = Platform.OS === 'android' ? androidPermission : iosPermission;
