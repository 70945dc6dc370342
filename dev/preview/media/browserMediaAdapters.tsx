import { selectSelf } from '@xinglin/protocol';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MeasuredView } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import type { CameraFacing, CaptureAdapter, DeviceKind, MediaAdapters } from '@/lib/media/adapters';
import { LocalCapture } from '@/lib/media/capture/LocalCapture';
import { MediaSession } from '@/lib/media/MediaSession';
import { WebRtcTransport } from '@/lib/media/transport/WebRtcTransport';
import type { MeetingChannel } from '@/lib/meeting/MeetingChannel';
import { previewSettings } from '../settings';
import { browserCapture, hasBrowserPermission, requestBrowserPermission } from './browserCapture';
import { BrowserVideoView } from './BrowserVideoView';
import { browserWebRtc } from './browserWebRtc';
import { browserBackgroundStorage } from './canvasBackground';
import { createFakeCapture } from './fakeCapture';
import { fakeSystemCall } from './fakeSystemCall';
import { FakeTransport } from './FakeTransport';

const { usesFakeMedia } = previewSettings;

function selectCapture(channel: MeetingChannel): CaptureAdapter {
  return usesFakeMedia ? createFakeCapture(selectSelf(channel.getState()).displayName) : browserCapture;
}

/** The fake devices need no prompt, but a permission that the browser has blocked stays denied. */
async function isPermissionUnblocked(name: DeviceKind): Promise<boolean> {
  return (await navigator.permissions.query({ name })).state !== 'denied';
}

function BrowserCameraPreview({ facing }: { facing: CameraFacing }): ReactElement {
  const meeting = useActiveMeeting();
  const [stream, setStream] = useState<MediaStream | null>(null);
  useEffect(() => {
    const capture = new LocalCapture(selectCapture(meeting));
    capture.streams.subscribe(() => setStream(capture.streams.getValue().camera));
    capture.updateSettings({ isActive: true, cameraFacing: facing });
    return () => capture.close();
  }, [meeting, facing]);
  return (
    <MeasuredView style={StyleSheet.absoluteFill}>
      {(size) =>
        stream && <BrowserVideoView stream={stream} fit="cover" isMirrored={facing === 'front'} {...size} />
      }
    </MeasuredView>
  );
}

export const browserMediaAdapters: MediaAdapters = {
  createSession: (channel) =>
    new MediaSession(
      new LocalCapture(selectCapture(channel)),
      usesFakeMedia ? new FakeTransport(channel) : new WebRtcTransport(browserWebRtc, channel),
    ),
  requestPermission: usesFakeMedia ? isPermissionUnblocked : requestBrowserPermission,
  hasPermission: usesFakeMedia ? isPermissionUnblocked : hasBrowserPermission,
  systemCall: fakeSystemCall,
  backgroundStorage: browserBackgroundStorage,
  VideoView: BrowserVideoView,
  CameraPreview: BrowserCameraPreview,
};
