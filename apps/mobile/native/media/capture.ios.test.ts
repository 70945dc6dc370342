import { DeviceEventEmitter } from 'react-native';
import { changeAppState } from '../../../../test/app/appState';
import {
  flushPromises,
  mockSystemCall,
  mockVirtualBackground,
  mockWebRtc,
} from '../../../../test/app/nativeModuleMocks';
import { LocalCapture } from '@/lib/media/capture/LocalCapture';
import { nativeCapture } from './nativeCapture';

let capture;

beforeEach(() => {
  capture = new LocalCapture(nativeCapture);
});
afterEach(() => capture.close());

it.each([true, false])('bypasses Apple’s voice processing if originalAudio is %s', async (originalAudio) => {
  capture.updateSettings({ isActive: true, isMuted: false, originalAudio });

  await flushPromises();

  expect(mockWebRtc.audioDeviceModuleSetVoiceProcessingBypassed.mock.calls).toEqual([[originalAudio]]);
});

describe('virtual background', () => {
  beforeEach(async () => {
    capture.setBackground({ kind: 'blur' });
    capture.updateSettings({ isActive: true, cameraFacing: 'front' });
    await flushPromises();
  });

  it('sends the camera only after its first processed frame', async () => {
    expect(capture.streams.getValue().camera).toBeNull();

    mockVirtualBackground.emitEvent('onFrame', { processingMs: 10, maskAgeMs: 0, hasFailed: false });
    await flushPromises();

    expect(capture.streams.getValue().camera.toURL()).toBe('camera-stream');
  });

  it('fails when no frame is processed for 10 s', async () => {
    const onBackgroundFailed = jest.fn();
    capture.on('backgroundFailed', onBackgroundFailed);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(onBackgroundFailed.mock.calls).toEqual([['failed']]);
  });
});

describe('screen capture', () => {
  let hasStarted;

  beforeEach(async () => {
    hasStarted = capture.startScreenCapture();
    await flushPromises();
  });

  async function startBroadcast() {
    mockSystemCall.emitEvent('onBroadcastStart');
    await flushPromises();
  }

  it('sends the screen only once the broadcast has started', async () => {
    expect(capture.streams.getValue().screen).toBeNull();

    await startBroadcast();

    expect(capture.streams.getValue().screen.toURL()).toBe('screen-stream');
  });

  it('counts a picker that closes without a broadcast as declined', async () => {
    changeAppState('active');

    await jest.advanceTimersByTimeAsync(5000);

    expect(await hasStarted).toBe(false);
  });

  it('accepts a broadcast whose picker was closed during the countdown', async () => {
    changeAppState('active');
    await jest.advanceTimersByTimeAsync(3000);

    await startBroadcast();

    expect(await hasStarted).toBe(true);
  });

  it('closes the extension’s socket after a minute without an answer', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(mockWebRtc.mediaStreamTrackRelease.mock.calls).toEqual([['screen']]);
  });

  it('shows one picker for two taps', async () => {
    capture.startScreenCapture();

    await startBroadcast();

    expect(mockSystemCall.showBroadcastPicker).toHaveBeenCalledTimes(1);
  });

  it('discards a broadcast that starts after the meeting has closed', async () => {
    capture.close();

    await startBroadcast();

    expect(await hasStarted).toBe(false);
    expect(mockWebRtc.mediaStreamTrackRelease.mock.calls).toEqual([['screen']]);
  });

  it('stops sending when the broadcast is stopped from the status bar', async () => {
    await startBroadcast();

    DeviceEventEmitter.emit('mediaStreamTrackEnded', { trackId: 'screen' });

    expect(capture.streams.getValue().screen).toBeNull();
  });
});
