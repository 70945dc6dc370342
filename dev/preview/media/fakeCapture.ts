import type { CaptureAdapter } from '@/lib/media/adapters';
import { drawPortrait, drawSilhouette } from '../../simulation/portrait';
import { browserCapture } from './browserCapture';
import { createCanvasBackground } from './canvasBackground';
import { createDrawingStream } from './drawingStream';

const HEARTBEAT_PATH = 'h60l12-18 12 18h22l10 22 14-130 14 160 10-52h30q22-44 44 0h52';
export const MONITOR_DRAWING = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720" font-family="sans-serif" font-weight="700">
    <rect width="1280" height="720" fill="#0B1220"/>
    <path d="M40 220${HEARTBEAT_PATH.repeat(3)}" fill="none" stroke="#4ADE80" stroke-width="5"/>
    <path d="M40 470${'q35-150 70-30t70 30'.repeat(6)}" fill="none" stroke="#38BDF8" stroke-width="5"/>
    <text x="940" y="220" font-size="84" fill="#4ADE80">HR 88</text>
    <text x="940" y="470" font-size="72" fill="#38BDF8">SpO₂ 97</text>
    <text x="40" y="660" font-size="72" fill="#F8FAFC">NIBP 150/95</text>
  </svg>`;

/** Local test streams: the named person's portrait, a silent microphone, and a bedside monitor as the screen. */
export function createFakeCapture(displayName: string): CaptureAdapter {
  return {
    getUserMedia: async ({ video }) =>
      video ? createDrawingStream(drawPortrait(displayName)) : new MediaStream(),
    captureScreen: async () => createDrawingStream(MONITOR_DRAWING),
    stopCapture: browserCapture.stopCapture,
    background: createCanvasBackground(drawSilhouette(displayName)),
  };
}
