import { selectSelf } from '@xinglin/protocol';
import { AppState } from 'react-native';
import { appVisibilityChanged, audioRoutesChanged, interruptionChanged } from '@/store/devicesSlice';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import type { Unsubscribe } from '../ValueStore';
import { recheckDeniedPermissions } from './permissions';

/** Registers the meeting as a call, and records what the operating system does to it. */
export function startSystemCallController(meeting: ActiveMeeting, services: AppServices): Unsubscribe[] {
  const { store, adapters } = services;
  let endCall: Unsubscribe | undefined;

  // Waiting counts too: admission can come in the background, where Android starts no service.
  function startCallAfterPrejoin(): void {
    if (selectSelf(meeting.getState()).state !== 'prejoin') {
      endCall ??= adapters.media.systemCall.startCall({
        onAudioRoutesChange: (audioRoutes) => store.dispatch(audioRoutesChanged(audioRoutes)),
        onInterruptionChange: (isInterrupted) => store.dispatch(interruptionChanged(isInterrupted)),
      });
    }
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    store.dispatch(appVisibilityChanged({ isHidden: appState === 'background' }));
    if (appState === 'active') {
      void recheckDeniedPermissions(services);
    }
  });
  store.dispatch(appVisibilityChanged({ isHidden: AppState.currentState === 'background' }));

  return [
    meeting.onStateChange(startCallAfterPrejoin),
    () => appStateSubscription.remove(),
    () => endCall?.(),
  ];
}
