import type { MediaSource } from '@xinglin/protocol';

/** 180p, 360p and 720p, in the order that the server declares to Janus. Four of the lowest fit 500 kbit/s. */
const CAMERA_LAYERS = [
  { rid: 'l', active: true, scaleResolutionDownBy: 4, maxBitrate: 80_000 },
  { rid: 'm', active: true, scaleResolutionDownBy: 2, maxBitrate: 450_000 },
  { rid: 'h', active: true, scaleResolutionDownBy: 1, maxBitrate: 1_700_000 },
];

export const SEND_ENCODINGS: Record<MediaSource, RTCRtpEncodingParameters[]> = {
  microphone: [{ active: true }],
  camera: CAMERA_LAYERS,
  screen: [{ active: true, maxBitrate: 1_500_000, maxFramerate: 8 }],
};

const PACKET_OVERHEAD_FACTOR = 1.1;
const MAX_LOW_LAYER_TILE_SIZE = 180;
const MAX_MEDIUM_LAYER_TILE_SIZE = 420;

export function getLayerKbps(spatialLayer: number): number {
  return Math.round(((CAMERA_LAYERS[spatialLayer]?.maxBitrate ?? 0) * PACKET_OVERHEAD_FACTOR) / 1000);
}

export function selectSpatialLayer(tileSize: number): number {
  if (tileSize <= MAX_LOW_LAYER_TILE_SIZE) {
    return 0;
  }
  return tileSize <= MAX_MEDIUM_LAYER_TILE_SIZE ? 1 : 2;
}
