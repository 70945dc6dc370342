import { useEffect } from 'react';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { selectActiveSpeakerId } from '@/store/gallerySlice';
import { useAppSelector, useStoreValue } from './useStore';

/** A participant's camera, requested at the quality that `tileSize` needs. A `tileSize` of `null` requests none. */
export function useCameraStream(participantId: string, tileSize: number | null): MediaStream | null {
  const { media, grant } = useActiveMeeting();
  const isSelf = participantId === grant.participantId;
  const localStream = useStoreValue(media.localStreams, ({ camera }) => (isSelf ? camera : null));
  const remoteStream = useStoreValue(media.remoteStreams, ({ cameras }) => cameras[participantId] ?? null);
  const isSpeaker = useAppSelector(({ gallery }) => selectActiveSpeakerId(gallery) === participantId);
  const size = useAppSelector(({ connection }) => (connection.isAudioOnly && !isSelf ? null : tileSize));
  // The last frame of a paused camera would pass for live video.
  const isPaused = useAppSelector(
    ({ connection }) =>
      connection.linkStatusesByParticipantId[participantId] === 'cameraPaused' ||
      connection.mediaHealth.pausedCameraIds.includes(participantId),
  );
  const hasWeakLink = useAppSelector(
    ({ connection }) =>
      connection.linkStatusesByParticipantId[participantId] === 'weak' ||
      connection.mediaHealth.quality !== 'good',
  );
  useEffect(
    () =>
      isSelf || size === null
        ? undefined
        : media.transport.registerTile({ participantId, size, isSpeaker, hasWeakLink }),
    [media, participantId, isSelf, size, isSpeaker, hasWeakLink],
  );
  return size === null ? null : (localStream ?? (isPaused ? null : remoteStream));
}
