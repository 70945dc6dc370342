import { flushPromises, mockVirtualBackground, mockWebRtc } from '../../../../test/app/nativeModuleMocks';
import { LocalCapture } from '@/lib/media/capture/LocalCapture';
import { nativeCapture } from './nativeCapture';

const BLUR = { kind: 'blur' };
const onBackgroundFailed = jest.fn();
let capture;

beforeEach(() => {
  capture = new LocalCapture(nativeCapture).on('backgroundFailed', onBackgroundFailed);
});
afterEach(() => capture.close());

async function applySettings(settings) {
  capture.updateSettings({ isActive: true, ...settings });
  await flushPromises();
}

async function emitFrames(frameCount, fields = {}) {
  const report = { processingMs: 10, maskAgeMs: 40, hasFailed: false, ...fields };
  for (let index = 0; index < frameCount; index += 1) {
    mockVirtualBackground.emitEvent('onFrame', report);
    await jest.advanceTimersByTimeAsync(100);
  }
}

async function openBlurredCamera() {
  capture.setBackground(BLUR);
  await applySettings({ cameraFacing: 'front' });
}

function listSentSources() {
  return Object.entries(capture.streams.getValue()).flatMap(([source, stream]) => (stream ? [source] : []));
}

describe('devices', () => {
  it('releases the native track when the camera is turned off', async () => {
    await applySettings({ cameraFacing: 'front' });

    await applySettings({ cameraFacing: null });

    expect(mockWebRtc.mediaStreamTrackRelease.mock.calls).toEqual([['camera']]);
  });

  it('releases a camera that opens after the meeting has closed', async () => {
    const openDevice = mockWebRtc.getUserMedia.getMockImplementation();
    mockWebRtc.getUserMedia.mockImplementationOnce((...args) => setTimeout(openDevice, 500, ...args));
    await applySettings({ cameraFacing: 'front' });

    capture.close();
    await jest.advanceTimersByTimeAsync(500);

    expect(mockWebRtc.mediaStreamTrackRelease.mock.calls).toEqual([['camera']]);
  });

  it('reports a camera that does not open', async () => {
    const onFailed = jest.fn();
    capture.on('failed', onFailed);
    mockWebRtc.getUserMedia.mockImplementationOnce((_constraints, _onSuccess, onError) =>
      onError('DOMException', 'AbortError'),
    );

    await applySettings({ cameraFacing: 'front' });

    expect(onFailed.mock.calls).toEqual([['camera']]);
  });

  it('previews the camera without sending it', async () => {
    await applySettings({ isActive: false, isPreviewing: true, cameraFacing: 'front' });

    expect(capture.previewStream.getValue().toURL()).toBe('camera-stream');
    expect(listSentSources()).toEqual([]);
  });
});

describe('original audio', () => {
  it('reopens the microphone without noise suppression, automatic gain or the high-pass filter', async () => {
    await applySettings({ isMuted: false });

    await applySettings({ originalAudio: true });

    expect(mockWebRtc.getUserMedia.mock.lastCall[0]).toEqual({
      audio: {
        echoCancellation: true,
        noiseSuppression: false,
        autoGainControl: false,
        highpassFilter: false,
      },
    });
  });

  it('keeps a muted microphone muted', async () => {
    await applySettings({ isMuted: false });
    await applySettings({ isMuted: true });

    await applySettings({ originalAudio: true });

    expect(listSentSources()).toEqual([]);
  });

  it('keeps an unmuted microphone unmuted', async () => {
    await applySettings({ isMuted: false });

    await applySettings({ originalAudio: true });

    expect(listSentSources()).toEqual(['microphone']);
  });
});

describe('virtual background', () => {
  it('attaches the frame processor to the front camera', async () => {
    await openBlurredCamera();

    expect(mockWebRtc.mediaStreamTrackSetVideoEffects.mock.calls).toEqual([
      ['camera', ['virtual-background']],
    ]);
  });

  it('leaves the rear camera unprocessed', async () => {
    capture.setBackground(BLUR);

    await applySettings({ cameraFacing: 'back' });

    expect(listSentSources()).toEqual(['camera']);
    expect(mockWebRtc.mediaStreamTrackSetVideoEffects).not.toHaveBeenCalled();
  });

  it('stops sending the raw camera the moment that a background is chosen', async () => {
    await applySettings({ cameraFacing: 'front' });

    capture.setBackground(BLUR);

    expect(listSentSources()).toEqual([]);
  });

  it('changes the image without reopening the camera', async () => {
    await openBlurredCamera();
    await emitFrames(1);

    capture.setBackground({ kind: 'image', source: 'file:///ward.jpg' });
    await flushPromises();

    expect(mockVirtualBackground.setImage.mock.calls).toEqual([[null], ['file:///ward.jpg']]);
    expect(mockWebRtc.getUserMedia).toHaveBeenCalledTimes(1);
  });

  it('falls back to the plain camera after 5 s of slow frames', async () => {
    await openBlurredCamera();

    await emitFrames(60, { processingMs: 100 });

    expect(onBackgroundFailed.mock.calls).toEqual([['tooSlow']]);
    expect(listSentSources()).toEqual(['camera']);
  });

  it('falls back to the plain camera after 12 consecutive failed frames', async () => {
    await openBlurredCamera();

    await emitFrames(12, { hasFailed: true });

    expect(onBackgroundFailed.mock.calls).toEqual([['failed']]);
    expect(listSentSources()).toEqual(['camera']);
  });

  it('keeps the background when frames fail only briefly', async () => {
    await openBlurredCamera();

    await emitFrames(11, { hasFailed: true });
    await emitFrames(1);
    await emitFrames(11, { hasFailed: true });

    expect(onBackgroundFailed).not.toHaveBeenCalled();
  });

  it('keeps the background when the camera is turned off before its first frame', async () => {
    await openBlurredCamera();

    await applySettings({ cameraFacing: null });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(onBackgroundFailed).not.toHaveBeenCalled();
  });

  it('releases at once a camera that is turned off before its first frame', async () => {
    await openBlurredCamera();

    await applySettings({ cameraFacing: null });

    expect(mockWebRtc.mediaStreamTrackRelease.mock.calls).toEqual([['camera']]);
  });

  it('fails when the image cannot be read', async () => {
    mockVirtualBackground.setImage.mockRejectedValueOnce(new Error('UnreadableImage'));

    capture.setBackground({ kind: 'image', source: 'file:///missing.jpg' });
    await flushPromises();

    expect(onBackgroundFailed.mock.calls).toEqual([['failed']]);
  });
});
