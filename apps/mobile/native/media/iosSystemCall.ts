import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { SystemCallAdapter } from '@/lib/devices/adapters';
import { onAppActive } from '@/lib/onAppActive';
import { systemCallModule } from '@/modules/system-call';
import { readAudioRoutes, resetAudioSession, selectAudioRoute } from './iosAudioSession';

const KEEP_AWAKE_TAG = 'call';

export const iosSystemCall: SystemCallAdapter = {
  startCall({ onAudioRoutesChange, onInterruptionChange }) {
    let isInterrupted = false;

    function setInterrupted(value: boolean): void {
      isInterrupted = value;
      onInterruptionChange(value);
    }

    // iOS does not always announce the end of an interruption, but refuses the session while one lasts.
    function recheckInterruption(): void {
      if (isInterrupted) {
        systemCallModule.activateAudioSession().then(
          () => setInterrupted(false),
          () => undefined,
        );
      }
    }

    const subscriptions = [
      systemCallModule.addListener('onAudioRouteChange', () => onAudioRoutesChange(readAudioRoutes())),
      systemCallModule.addListener('onInterruptionChange', (event) => setInterrupted(event.isInterrupted)),
      onAppActive(recheckInterruption),
    ];
    onAudioRoutesChange(readAudioRoutes());
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      void resetAudioSession();
      void deactivateKeepAwake(KEEP_AWAKE_TAG);
    };
  },

  selectAudioRoute,
};
