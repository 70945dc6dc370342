import { DeviceEventEmitter } from 'react-native';
import { changeAppState } from '../../../../test/app/appState';
import {
  flushPromises,
  mockSystemCall,
  mockVirtualBackground,
  mockWebRtc,
} from '../../../../test/app/nativeModuleMocks';
import { LocalCapture } from '@/lib/media/capture/LocalCapture';
import { resetAudioSession, selectAudioRoute } from './iosAudioSession';
import { nativeCapture } from './nativeCapture';

let capture;

beforeEach(() => {
  capture = new LocalCapture(nativeCapture);
});
afterEach(() => capture.close());

describe('original audio', () => {
  afterEach(resetAudioSession);

  async function openMicrophone(originalAudio) {
    capture.updateSettings({ isActive: true, isMuted: false, originalAudio });
    await flushPromises();
  }

  it('leaves the chat mode, which would make the others quiet, for as long as it is on', async () => {
    await openMicrophone(true);
    await openMicrophone(false);

    expect(mockSystemCall.setAudioCategory.mock.calls.map(([mode]) => mode)).toEqual([
      'default',
      'videoChat',
    ]);
  });

  it('stays on the speaker when the binding restarts its audio engine', async () => {
    await openMicrophone(true);

    const [{ recording }] = mockWebRtc.audioDeviceModuleSetAutomaticAudioSessionConfiguration.mock.lastCall;
    expect(recording).toEqual({
      audioCategory: 'playAndRecord',
      audioMode: 'default',
      audioCategoryOptions: ['allowBluetooth', 'allowBluetoothA2DP', 'defaultToSpeaker'],
    });
  });

  it('stays on the earpiece that the user chose', async () => {
    await selectAudioRoute('earpiece');

    await openMicrophone(true);

    expect(mockSystemCall.setAudioCategory).toHaveBeenLastCalledWith('default', ['allowBluetooth']);
  });

  it('opens the microphone even if iOS refuses the mode', async () => {
    mockSystemCall.setAudioCategory.mockRejectedValueOnce(new Error('insufficientPriority'));

    await openMicrophone(true);

    expect(capture.streams.getValue().microphone).not.toBeNull();
  });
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
