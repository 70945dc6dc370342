import { MAX_VIDEO_SUBSCRIPTION_COUNT, type MediaSource, type VideoDemand } from '@xinglin/protocol';
import type { VisibleTile } from './MediaTransport';

/** The camera's layers are 180p, 360p and 720p, in the order that the server declares to Janus. */
export const SEND_ENCODINGS: Record<MediaSource, RTCRtpEncodingParameters[]> = {
  microphone: [{ active: true }],
  camera: [
    { rid: 'l', active: true, scaleResolutionDownBy: 4, maxBitrate: 160_000 },
    { rid: 'm', active: true, scaleResolutionDownBy: 2, maxBitrate: 450_000 },
    { rid: 'h', active: true, scaleResolutionDownBy: 1, maxBitrate: 1_700_000 },
  ],
  screen: [{ active: true, maxBitrate: 1_500_000, maxFramerate: 8 }],
};

const MAX_LOW_LAYER_TILE_SIZE = 180;
const MAX_MEDIUM_LAYER_TILE_SIZE = 420;

function selectSpatialLayer(tileSize: number): number {
  if (tileSize <= MAX_LOW_LAYER_TILE_SIZE) {
    return 0;
  }
  return tileSize <= MAX_MEDIUM_LAYER_TILE_SIZE ? 1 : 2;
}

/** One entry for each participant, at the layer of their largest tile. */
export function buildVideoDemand(tiles: VisibleTile[]): VideoDemand[] {
  const sizesByParticipantId = new Map<string, number>();
  for (const { participantId, size } of tiles) {
    sizesByParticipantId.set(participantId, Math.max(size, sizesByParticipantId.get(participantId) ?? 0));
  }
  return [...sizesByParticipantId].slice(0, MAX_VIDEO_SUBSCRIPTION_COUNT).map(([participantId, size]) => ({
    participantId,
    spatialLayer: selectSpatialLayer(size),
    temporalLayer: 2,
  }));
}
