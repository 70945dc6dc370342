import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { AudioRoutes } from '@/lib/devices/adapters';
import type { CameraFacing, DeviceKind } from '@/lib/media/adapters';
import { meetingClosed, meetingOpened } from './meetingActions';
import { backgroundChosen } from './preferencesSlice';

interface DevicesState {
  /** What the user has turned on. After Pre-join, only their own tap sets one of these to `true`. */
  enabled: Record<DeviceKind, boolean>;
  permissions: Record<DeviceKind, 'unknown' | 'granted' | 'denied'>;
  isPermissionBannerDismissed: boolean;
  cameraFacing: CameraFacing;
  audioRoutes: AudioRoutes;
  /** The app is in the background, or the phone is locked. */
  isAppHidden: boolean;
  /** Another call has the device's audio. */
  isInterrupted: boolean;
  /** Turns the background off for this meeting only, so that the next one starts with the user's default. */
  hasBackgroundFailed: boolean;
}

const initialState: DevicesState = {
  enabled: { microphone: false, camera: false },
  permissions: { microphone: 'unknown', camera: 'unknown' },
  isPermissionBannerDismissed: false,
  cameraFacing: 'front',
  audioRoutes: { available: ['speaker'], selected: 'speaker' },
  isAppHidden: false,
  isInterrupted: false,
  hasBackgroundFailed: false,
};

const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    deviceToggled(state, { payload }: PayloadAction<{ device: DeviceKind; isEnabled: boolean }>) {
      state.enabled[payload.device] = payload.isEnabled;
    },
    permissionChecked(state, { payload }: PayloadAction<{ device: DeviceKind; isGranted: boolean }>) {
      state.permissions[payload.device] = payload.isGranted ? 'granted' : 'denied';
    },
    permissionBannerDismissed(state) {
      state.isPermissionBannerDismissed = true;
    },
    permissionRequestDenied(state) {
      state.isPermissionBannerDismissed = false;
    },
    cameraSwitched(state) {
      state.cameraFacing = state.cameraFacing === 'front' ? 'back' : 'front';
    },
    audioRoutesChanged(state, { payload }: PayloadAction<AudioRoutes>) {
      state.audioRoutes = payload;
    },
    appVisibilityChanged(state, { payload }: PayloadAction<{ isHidden: boolean }>) {
      state.isAppHidden = payload.isHidden;
    },
    interruptionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isInterrupted = payload;
    },
    backgroundFailed(state) {
      state.hasBackgroundFailed = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(backgroundChosen, (state) => {
        state.hasBackgroundFailed = false;
      })
      .addMatcher(isAnyOf(meetingOpened, meetingClosed), () => initialState),
});

/** The devices that are turned on and not paused. A pause never changes `enabled`, so its end turns nothing on. */
export function selectLiveDevices({
  enabled,
  isAppHidden,
  isInterrupted,
}: DevicesState): Record<DeviceKind, boolean> {
  return { microphone: enabled.microphone && !isInterrupted, camera: enabled.camera && !isAppHidden };
}

export const {
  deviceToggled,
  permissionChecked,
  permissionBannerDismissed,
  permissionRequestDenied,
  cameraSwitched,
  audioRoutesChanged,
  appVisibilityChanged,
  interruptionChanged,
  backgroundFailed,
} = devicesSlice.actions;
export const devicesReducer = devicesSlice.reducer;
