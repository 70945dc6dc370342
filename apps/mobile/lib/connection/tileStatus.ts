import type { Participant } from '@xinglin/protocol';
import type { RootState } from '@/store/store';

export type TileStatus = 'good' | 'weak' | 'videoPaused' | 'reconnecting' | 'unavailable';

export function selectTileStatus(
  { mediaHealth, linkStatusesByParticipantId }: RootState['connection'],
  { id, connected }: Participant,
  selfId: string,
): TileStatus {
  // The header and the banner describe the viewer's own link.
  if (id === selfId) {
    return mediaHealth.isOwnCameraPaused ? 'videoPaused' : 'good';
  }
  if (mediaHealth.quality === 'unavailable') {
    return 'unavailable';
  }
  const linkStatus = linkStatusesByParticipantId[id] ?? 'good';
  if (!connected || linkStatus === 'silent') {
    return 'reconnecting';
  }
  return linkStatus === 'cameraPaused' || mediaHealth.pausedCameraIds.includes(id)
    ? 'videoPaused'
    : linkStatus;
}
