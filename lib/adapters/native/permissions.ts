import * as Audio from 'expo-audio';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type { CoreAdapters, PermissionHandler, PermissionStatus } from '@/lib/adapters/types/core';

import { bluetoothPermission } from './bluetooth-permission';

type ExpoPermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

async function readStatus(call: ExpoPermissionCall): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await call();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function createHandler(get: ExpoPermissionCall, request: ExpoPermissionCall): PermissionHandler {
  return { getStatus: () => readStatus(get), request: () => readStatus(request) };
}

export const permissions: CoreAdapters['permissions'] = {
  notifications: createHandler(Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync),
  camera: createHandler(ImagePicker.getCameraPermissionsAsync, ImagePicker.requestCameraPermissionsAsync),
  photos: createHandler(ImagePicker.getMediaLibraryPermissionsAsync, ImagePicker.requestMediaLibraryPermissionsAsync),
  microphone: createHandler(Audio.getRecordingPermissionsAsync, Audio.requestRecordingPermissionsAsync),
  location: createHandler(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),
  backgroundLocation: createHandler(Location.getBackgroundPermissionsAsync, Location.requestBackgroundPermissionsAsync),
  bluetooth: bluetoothPermission,
};
