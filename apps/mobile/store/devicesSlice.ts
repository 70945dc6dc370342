import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CameraFacing, DeviceKind } from '@/lib/media/adapters';
import { meetingOpened } from './meetingActions';

interface DevicesState {
  /** What the user has turned on. After Pre-join, only their own tap sets one of these to `true`. */
  enabled: Record<DeviceKind, boolean>;
  permissions: Record<DeviceKind, 'unknown' | 'granted' | 'denied'>;
  cameraFacing: CameraFacing;
}

const initialState: DevicesState = {
  enabled: { microphone: false, camera: false },
  permissions: { microphone: 'unknown', camera: 'unknown' },
  cameraFacing: 'front',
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
    cameraSwitched(state) {
      state.cameraFacing = state.cameraFacing === 'front' ? 'back' : 'front';
    },
  },
  extraReducers: (builder) => builder.addCase(meetingOpened, () => initialState),
});

export const { deviceToggled, permissionChecked, cameraSwitched } = devicesSlice.actions;
export const devicesReducer = devicesSlice.reducer;
