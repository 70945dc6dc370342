import { startScreenShare } from '../../browser/sharing';
import { createAccount, scheduleMeeting } from '../../support/scenarios';
import { DecodedRecording, listStartsBetween } from './DecodedRecording';
import { expect, expectMarkersInSync, MARKER, POINTS, recordInterval, SIGNATURES, test } from './markers';

/** Runs in the page. As on a phone held upright, the camera's frames lie on their side and carry a rotation. */
function replaceDevices({ frequency, color, periodMs, durationMs }) {
  const isMarker = () => Date.now() % periodMs < durationMs;

  function createVideoStream(rotation, drawFrame) {
    const canvas = new OffscreenCanvas(960, 540);
    const track = new MediaStreamTrackGenerator({ kind: 'video' });
    const writer = track.writable.getWriter();
    const timer = setInterval(() => {
      drawFrame(canvas.getContext('2d'));
      writer
        .write(new VideoFrame(canvas, { timestamp: performance.now() * 1000, rotation }))
        .catch(() => clearInterval(timer));
    }, 50);
    return new MediaStream([track]);
  }

  function createCameraStream() {
    return createVideoStream(90, (context) => {
      Object.assign(context, { fillStyle: color }).fillRect(0, 0, 480, 540);
      Object.assign(context, { fillStyle: isMarker() ? 'white' : 'black' }).fillRect(480, 0, 480, 540);
    });
  }

  function createMicrophoneStream() {
    const context = new AudioContext();
    const oscillator = new OscillatorNode(context, { frequency });
    const gainNode = context.createGain();
    const destination = context.createMediaStreamDestination();
    oscillator.connect(gainNode).connect(destination);
    oscillator.start();
    setInterval(() => (gainNode.gain.value = isMarker() ? 0.25 : 0), 10);
    return destination.stream;
  }

  navigator.mediaDevices.getUserMedia = async ({ video }) =>
    video ? createCameraStream() : createMicrophoneStream();
}

async function startRecordedCall({ openApp, server }) {
  const account = await createAccount(server);
  await scheduleMeeting(server, account, { autoRecord: true });
  const host = await openApp({ account });
  await host.page.evaluate(replaceDevices, { ...SIGNATURES.host, ...MARKER });
  await host.startCall();
  return { account, host };
}

async function endCall(host) {
  await host.getButton('call.leave').click();
  await host.tapDialogButton('call.endMeeting');
  await host.getTab('recordings.title').waitFor();
}

test("the app's portrait camera is upright and unstretched, and in sync after both devices were off", async ({
  openApp,
  server,
}) => {
  const { account, host } = await startRecordedCall({ openApp, server });
  await recordInterval(3000);
  await host.tapToolbarButton('devices.mute');
  await host.tapToolbarButton('devices.turnCameraOff');
  const gap = await recordInterval(3000);
  await host.tapToolbarButton('devices.unmute');
  await host.tapToolbarButton('devices.turnCameraOn');
  const afterGap = await recordInterval(6000);
  await endCall(host);

  const video = await DecodedRecording.load(server, account);

  // An unstretched 9:16 picture spans x = 437 to 843.
  const colors = [425, 445, 835, 855].map((x) => video.getColor(afterGap.endMs - 500, [x, 100]));
  expect(colors).toEqual(['tile', 'red', 'red', 'tile']);
  expect(video.getColor(gap.middleMs, POINTS.avatar)).toBe('avatar');
  expect(
    listStartsBetween(video.listToneIntervals(SIGNATURES.host.frequency), gap.middleMs, gap.endMs),
  ).toEqual([]);
  expectMarkersInSync(video, SIGNATURES.host, afterGap);
});

test("the app's shared screen is shown beside the speaker", async ({ openApp, server }) => {
  const { account, host } = await startRecordedCall({ openApp, server });
  await startScreenShare(host);
  await host.getText('share.sharingScreen').waitFor();
  const { endMs } = await recordInterval(3000);
  await endCall(host);

  const video = await DecodedRecording.load(server, account);

  // The portrait screen spans x = 310 to 714, and has no text near its right edge.
  expect(video.getColor(endMs, [660, 360])).toBe('white');
  expect(video.getColor(endMs, POINTS.sideSpeaker)).toBe('red');
});
