import * as Audio from 'expo-audio';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type { CoreAdapters, PermissionHandler, PermissionStatus } from '@/lib/adapters/types/core';

import { bluetoothPermission } from './bluetooth-permission';
import { createNotificationChannel } from './notification-channel';

type ExpoResponse = { granted: boolean; canAskAgain: boolean };

function toStatus({ granted, canAskAgain }: ExpoResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** With an approximate location Android withholds beacon frames, and iOS reports no geofence events. */
function toLocationStatus(response: Location.LocationPermissionResponse): PermissionStatus {
  const isApproximate = response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return response.granted && isApproximate ? 'denied' : toStatus(response);
}

function createHandler(get: () => Promise<ExpoResponse>, request: () => Promise<ExpoResponse>): PermissionHandler {
  return { getStatus: () => get().then(toStatus), request: () => request().then(toStatus) };
}

/** Android 13 shows the prompt only once a channel exists. */
async function requestNotifications(): Promise<ExpoResponse> {
  await createNotificationChannel();
  return Notifications.requestPermissionsAsync();
}

/** Android refuses the background permission without a prompt unless the foreground one is granted. */
async function requestBackgroundLocation(): Promise<ExpoResponse> {
  const foreground = await Location.requestForegroundPermissionsAsync();
  return foreground.granted ? Location.requestBackgroundPermissionsAsync() : foreground;
}

export const permissions: CoreAdapters['permissions'] = {
  notifications: createHandler(Notifications.getPermissionsAsync, requestNotifications),
  camera: createHandler(ImagePicker.getCameraPermissionsAsync, ImagePicker.requestCameraPermissionsAsync),
  photos: createHandler(ImagePicker.getMediaLibraryPermissionsAsync, ImagePicker.requestMediaLibraryPermissionsAsync),
  microphone: createHandler(Audio.getRecordingPermissionsAsync, Audio.requestRecordingPermissionsAsync),
  location: {
    getStatus: () => Location.getForegroundPermissionsAsync().then(toLocationStatus),
    request: () => Location.requestForegroundPermissionsAsync().then(toLocationStatus),
  },
  backgroundLocation: createHandler(Location.getBackgroundPermissionsAsync, requestBackgroundLocation),
  bluetooth: bluetoothPermission,
};
