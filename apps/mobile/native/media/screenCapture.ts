import { systemCallModule } from '@/modules/system-call';
import { onAppActive } from '@/lib/onAppActive';
import { stopCapture } from './webRtc';

const PICKER_TIMEOUT_MS = 60_000;
/** The picker can be closed during its three-second countdown, and the broadcast still starts. */
const COUNTDOWN_TIMEOUT_MS = 5000;

/** iOS reports no refusal. The only sign is that the app becomes active again and no broadcast follows. */
async function requestBroadcast(): Promise<boolean> {
  const timers: ReturnType<typeof setTimeout>[] = [];
  const subscriptions: { remove: () => void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      const startTimeout = (timeoutMs: number): void =>
        void timers.push(setTimeout(resolve, timeoutMs, false));
      subscriptions.push(
        systemCallModule.addListener('onBroadcastStart', () => resolve(true)),
        onAppActive(() => startTimeout(COUNTDOWN_TIMEOUT_MS)),
      );
      startTimeout(PICKER_TIMEOUT_MS);
      systemCallModule.showBroadcastPicker().catch(reject);
    });
  } finally {
    timers.forEach((timer) => clearTimeout(timer));
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

export async function captureIosScreen(): Promise<MediaStream | null> {
  // This asks nothing: it only opens the socket to which the broadcast extension connects.
  const stream = await navigator.mediaDevices.getDisplayMedia();
  let hasStarted = false;
  try {
    hasStarted = await requestBroadcast();
    return hasStarted ? stream : null;
  } finally {
    if (!hasStarted) {
      stopCapture(stream);
    }
  }
}

/** The binding's error is no `Error`, and has the W3C's error name as its message. */
function isRefusal(error: unknown): boolean {
  return error instanceof Object && 'message' in error && error.message === 'NotAllowedError';
}

export async function captureAndroidScreen(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getDisplayMedia();
  } catch (error) {
    if (isRefusal(error)) {
      return null;
    }
    throw error;
  }
}
