import type { AudioRoute, SystemCallAdapter, SystemCallListener } from '@/lib/devices/adapters';

let callListener: SystemCallListener | undefined;

function reportRoute(selected: AudioRoute): void {
  callListener?.onAudioRoutesChange({ available: ['speaker', 'earpiece', 'bluetooth'], selected });
}

// To simulate a phone call, run `dispatchEvent(new Event('phonecallstart'))` in the browser's console.
window.addEventListener('phonecallstart', () => callListener?.onInterruptionChange(true));
window.addEventListener('phonecallend', () => callListener?.onInterruptionChange(false));

/** Offers a phone's audio outputs. The browser keeps playing through its own. */
export const fakeSystemCall: SystemCallAdapter = {
  startCall(listener) {
    callListener = listener;
    reportRoute('speaker');
    return () => (callListener = undefined);
  },
  selectAudioRoute: async (route) => reportRoute(route),
};
