import { useEffect } from 'react';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useStoreValue } from './useStore';

/** A participant's camera, requested at the quality that `tileSize` needs. A `tileSize` of `null` requests none. */
export function useCameraStream(participantId: string, tileSize: number | null): MediaStream | null {
  const { media, grant } = useActiveMeeting();
  const isSelf = participantId === grant.participantId;
  const localStream = useStoreValue(media.localStreams, ({ camera }) => (isSelf ? camera : null));
  const remoteStream = useStoreValue(media.remoteStreams, ({ cameras }) => cameras[participantId] ?? null);
  useEffect(
    () =>
      isSelf || tileSize === null
        ? undefined
        : media.transport.registerTile({ participantId, size: tileSize }),
    [media, participantId, isSelf, tileSize],
  );
  return tileSize === null ? null : (localStream ?? remoteStream);
}
