import type { Unsubscribe } from '../ValueStore';

export const AUDIO_ROUTES = ['speaker', 'earpiece', 'headphones', 'bluetooth'] as const;
export type AudioRoute = (typeof AUDIO_ROUTES)[number];

export interface AudioRoutes {
  available: AudioRoute[];
  selected: AudioRoute;
}

export interface SystemCallListener {
  onAudioRoutesChange: (audioRoutes: AudioRoutes) => void;
  /** Another call, such as a cellular one, has taken the device's audio or given it back. */
  onInterruptionChange: (isInterrupted: boolean) => void;
}

/** Makes the operating system treat the meeting as a call. */
export interface SystemCallAdapter {
  /** Keeps the screen awake, and audio running in the background, until the returned function is called. */
  startCall: (listener: SystemCallListener) => Unsubscribe;
  selectAudioRoute: (route: AudioRoute) => Promise<void>;
}
