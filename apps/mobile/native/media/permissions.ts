import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { PermissionsAndroid, Platform } from 'react-native';
import type { DeviceKind } from '@/lib/media/adapters';

/** For a headset, and for the notification that shows a call is still running. A call works without them. */
const ANDROID_CALL_PERMISSIONS = [
  { permission: 'android.permission.BLUETOOTH_CONNECT', minApiLevel: 31 },
  { permission: 'android.permission.POST_NOTIFICATIONS', minApiLevel: 33 },
] as const;

const PERMISSIONS = {
  camera: { request: Camera.requestCameraPermissionsAsync, get: Camera.getCameraPermissionsAsync },
  microphone: { request: requestRecordingPermissionsAsync, get: getRecordingPermissionsAsync },
};

async function requestAndroidCallPermissions(): Promise<void> {
  for (const { permission, minApiLevel } of ANDROID_CALL_PERMISSIONS) {
    if (Platform.OS === 'android' && Platform.Version >= minApiLevel) {
      await PermissionsAndroid.request(permission);
    }
  }
}

export async function hasPermission(device: DeviceKind): Promise<boolean> {
  return (await PERMISSIONS[device].get()).granted;
}

export async function requestPermission(device: DeviceKind): Promise<boolean> {
  // On Android even a request that shows no prompt can pause the app, and with it the camera.
  if (await hasPermission(device)) {
    return true;
  }
  const { granted } = await PERMISSIONS[device].request();
  // Asked along with the microphone, so that they already apply when the first call starts.
  if (granted && device === 'microphone') {
    await requestAndroidCallPermissions();
  }
  return granted;
}
