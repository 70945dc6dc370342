import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { PermissionsAndroid, Platform } from 'react-native';
import type { DeviceKind } from '@/lib/media/adapters';

const ANDROID_12_API_LEVEL = 31;

const PERMISSIONS = {
  camera: { request: Camera.requestCameraPermissionsAsync, get: Camera.getCameraPermissionsAsync },
  microphone: { request: requestRecordingPermissionsAsync, get: getRecordingPermissionsAsync },
};

export async function hasPermission(device: DeviceKind): Promise<boolean> {
  return (await PERMISSIONS[device].get()).granted;
}

export async function requestPermission(device: DeviceKind): Promise<boolean> {
  // On Android even a request that shows no prompt can pause the app, and with it the camera.
  if (await hasPermission(device)) {
    return true;
  }
  const { granted } = await PERMISSIONS[device].request();
  // Asked along with the microphone, so that a headset already works when the first call starts.
  if (
    granted &&
    device === 'microphone' &&
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_12_API_LEVEL
  ) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
  return granted;
}
