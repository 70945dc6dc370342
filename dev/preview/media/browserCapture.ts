import type { CaptureAdapter, DeviceKind } from '@/lib/media/adapters';

export const browserCapture: CaptureAdapter = {
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  captureScreen: () => navigator.mediaDevices.getDisplayMedia().catch(() => null),
  stopCapture: (stream) => stream.getTracks().forEach((track) => track.stop()),
};

export async function hasBrowserPermission(name: DeviceKind): Promise<boolean> {
  return (await navigator.permissions.query({ name })).state === 'granted';
}

/** A browser prompts only when the device is opened. */
export async function requestBrowserPermission(device: DeviceKind): Promise<boolean> {
  if (await hasBrowserPermission(device)) {
    return true;
  }
  const stream = await browserCapture
    .getUserMedia({ audio: device === 'microphone', video: device === 'camera' })
    .catch(() => null);
  if (stream) {
    browserCapture.stopCapture(stream);
  }
  return stream !== null;
}
