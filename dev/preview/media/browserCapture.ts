import type { CaptureAdapter, DeviceKind } from '@/lib/media/adapters';
import { createCanvasBackground } from './canvasBackground';

const HEAD_AND_SHOULDERS = `
  <svg xmlns="http://www.w3.org/2000/svg" width="320" height="180">
    <ellipse cx="160" cy="80" rx="48" ry="64"/>
    <ellipse cx="160" cy="190" rx="105" ry="62"/>
  </svg>`;

export const browserCapture: CaptureAdapter = {
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  captureScreen: () => navigator.mediaDevices.getDisplayMedia().catch(() => null),
  stopCapture: (stream) => stream.getTracks().forEach((track) => track.stop()),
  background: createCanvasBackground(HEAD_AND_SHOULDERS),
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
