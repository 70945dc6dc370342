import type { MediaSource, VideoDemand } from '@xinglin/protocol';

/** 180p, 360p and 720p, in the order that the server declares to Janus. Four of the lowest fit 500 kbit/s. */
const CAMERA_LAYERS = [
  { rid: 'l', active: true, scaleResolutionDownBy: 4, maxBitrate: 70_000 },
  { rid: 'm', active: true, scaleResolutionDownBy: 2, maxBitrate: 450_000 },
  { rid: 'h', active: true, scaleResolutionDownBy: 1, maxBitrate: 1_700_000 },
];

export const SEND_ENCODINGS: Record<MediaSource, RTCRtpEncodingParameters[]> = {
  microphone: [{ active: true }],
  camera: CAMERA_LAYERS,
  screen: [{ active: true, maxBitrate: 1_500_000, maxFramerate: 8 }],
};

const PACKET_OVERHEAD_FACTOR = 1.1;
// WebRTC gives this share of a layer's bitrate to its two lower temporal layers.
const HALF_FRAME_RATE_FACTOR = 0.6;
const MAX_LOW_LAYER_TILE_SIZE = 180;
const MAX_MEDIUM_LAYER_TILE_SIZE = 420;

export function getCameraKbps({ spatialLayer, isFrameRateHalved }: VideoDemand): number {
  const layerKbps = ((CAMERA_LAYERS[spatialLayer]?.maxBitrate ?? 0) * PACKET_OVERHEAD_FACTOR) / 1000;
  return Math.round(isFrameRateHalved ? layerKbps * HALF_FRAME_RATE_FACTOR : layerKbps);
}

export function selectSpatialLayer(tileSize: number): number {
  if (tileSize <= MAX_LOW_LAYER_TILE_SIZE) {
    return 0;
  }
  return tileSize <= MAX_MEDIUM_LAYER_TILE_SIZE ? 1 : 2;
}
