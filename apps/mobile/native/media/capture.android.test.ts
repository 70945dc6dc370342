import { DeviceEventEmitter } from 'react-native';
import { flushPromises, mockWebRtc } from '../../../../test/app/nativeModuleMocks';
import { LocalCapture } from '@/lib/media/capture/LocalCapture';
import { nativeCapture } from './nativeCapture';

let capture;

beforeEach(() => {
  capture = new LocalCapture(nativeCapture);
});
afterEach(() => capture.close());

it('attaches the frame processor, then sends the camera without waiting for a frame', async () => {
  const steps = [];
  mockWebRtc.mediaStreamTrackSetVideoEffects.mockImplementationOnce(() => steps.push('attach'));
  capture.streams.subscribe(() => capture.streams.getValue().camera && steps.push('send'));
  capture.setBackground({ kind: 'blur' });

  capture.updateSettings({ isActive: true, cameraFacing: 'front' });
  await flushPromises();

  expect(steps).toEqual(['attach', 'send']);
});

describe('screen capture', () => {
  it('sends the screen once the user allows it', async () => {
    await capture.startScreenCapture();

    expect(capture.streams.getValue().screen.toURL()).toBe('screen-stream');
  });

  it('resolves to false when the user declines', async () => {
    mockWebRtc.getDisplayMedia.mockRejectedValueOnce(new Error('NotAllowedError'));

    expect(await capture.startScreenCapture()).toBe(false);
  });

  it('asks again after a refusal', async () => {
    mockWebRtc.getDisplayMedia.mockRejectedValueOnce(new Error('NotAllowedError'));
    await capture.startScreenCapture();

    expect(await capture.startScreenCapture()).toBe(true);
  });

  it('rejects on any other failure', async () => {
    mockWebRtc.getDisplayMedia.mockRejectedValueOnce(new Error('ScreenTrack is null.'));

    await expect(capture.startScreenCapture()).rejects.toMatchObject({ message: 'ScreenTrack is null.' });
  });

  it('releases the projection when the system stops it', async () => {
    await capture.startScreenCapture();

    DeviceEventEmitter.emit('mediaStreamTrackEnded', { trackId: 'screen' });

    expect(capture.streams.getValue().screen).toBeNull();
    expect(mockWebRtc.mediaStreamTrackRelease.mock.calls).toEqual([['screen']]);
  });
});
