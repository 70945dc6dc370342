import { MAX_VIDEO_SUBSCRIPTION_COUNT, type VideoDemand } from '@xinglin/protocol';
import type { VisibleTile } from './MediaTransport';
import { getCameraKbps, selectSpatialLayer } from './simulcast';

const AUDIO_KBPS = 50;
// Kept free for the pages of a shared file, or for a shared screen.
export const SHARE_KBPS = 200;
// Gives retransmissions time to arrive. Lip sync extends the delay to the sender's audio, for which the
// phone's binding has no setting.
const WEAK_LINK_PLAYOUT_DELAY_MS = 400;

/** The highest spatial layers of the first camera and of the others. */
interface LayerLimits {
  first: number;
  others: number;
  isFrameRateHalved?: boolean;
}

const LOWEST_LIMITS: LayerLimits = { first: 0, others: 0, isFrameRateHalved: true };
const LAYER_LIMITS: LayerLimits[] = [
  { first: 2, others: 2 },
  { first: 2, others: 1 },
  { first: 2, others: 0 },
  { first: 1, others: 0 },
  { first: 0, others: 0 },
  LOWEST_LIMITS,
];

export type SharedContent = 'none' | 'file' | 'screen';

/** One choice of the video to receive. */
export interface VideoAllocation {
  cameras: VideoDemand[];
  pausedCameraIds: string[];
  isScreenPaused: boolean;
  /** Includes audio and the shared content. */
  requiredKbps: number;
}

export interface DownlinkLimit {
  budgetKbps: number;
  /** Without this, every camera keeps all the frames of its lowest layer, whatever the budget. */
  canDropFrames: boolean;
  /** A budget that was measured beside a file's downloads says nothing about the room for a screen. */
  canPauseScreen: boolean;
}

export function hasPausedVideo(video: Pick<VideoAllocation, 'pausedCameraIds' | 'isScreenPaused'>): boolean {
  return video.pausedCameraIds.length > 0 || video.isScreenPaused;
}

export function hasDroppedFrames(allocation: VideoAllocation): boolean {
  return hasPausedVideo(allocation) || allocation.cameras.some(({ isFrameRateHalved }) => isFrameRateHalved);
}

/** One entry for each participant, at the layer of their largest tile: the speaker first, then by size. */
function rankCameras(tiles: VisibleTile[]): VideoDemand[] {
  const ranked = [...tiles].sort(
    (first, second) =>
      Number(second.isSpeaker) - Number(first.isSpeaker) ||
      second.size - first.size ||
      first.participantId.localeCompare(second.participantId),
  );
  return ranked
    .filter(
      (tile, index) => index === ranked.findIndex((other) => other.participantId === tile.participantId),
    )
    .slice(0, MAX_VIDEO_SUBSCRIPTION_COUNT)
    .map(({ participantId, size, hasWeakLink }) => ({
      participantId,
      spatialLayer: selectSpatialLayer(size),
      minPlayoutDelayMs: hasWeakLink ? WEAK_LINK_PLAYOUT_DELAY_MS : 0,
    }));
}

/** From best to worst: lower layers, half the frame rate, fewer cameras with the speaker's last, no shared screen. */
export function listAllocations(tiles: VisibleTile[], sharedContent: SharedContent): VideoAllocation[] {
  const ranked = rankCameras(tiles);
  const reservedKbps = AUDIO_KBPS + (sharedContent === 'none' ? 0 : SHARE_KBPS);

  function buildAllocation(cameraCount: number, limits: LayerLimits = LOWEST_LIMITS): VideoAllocation {
    const cameras = ranked.slice(0, cameraCount).map((camera, index) => ({
      ...camera,
      spatialLayer: Math.min(camera.spatialLayer, index === 0 ? limits.first : limits.others),
      isFrameRateHalved: limits.isFrameRateHalved,
    }));
    return {
      cameras,
      pausedCameraIds: ranked.slice(cameraCount).map(({ participantId }) => participantId),
      isScreenPaused: false,
      requiredKbps: cameras.reduce((sum, camera) => sum + getCameraKbps(camera), reservedKbps),
    };
  }

  const audioOnly = { ...buildAllocation(0), isScreenPaused: true, requiredKbps: AUDIO_KBPS };
  return [
    ...LAYER_LIMITS.map((limits) => buildAllocation(ranked.length, limits)),
    ...ranked.map((_camera, index) => buildAllocation(ranked.length - 1 - index)),
    ...(sharedContent === 'screen' ? [audioOnly] : []),
  ];
}

/** The best allocation within the limit, or else the worst that the limit permits. */
export function selectAllocation(allocations: VideoAllocation[], limit: DownlinkLimit): VideoAllocation {
  return allocations
    .filter((allocation) => limit.canDropFrames || !hasDroppedFrames(allocation))
    .filter((allocation) => limit.canPauseScreen || !allocation.isScreenPaused)
    .reduce((selected, next) => (selected.requiredKbps <= limit.budgetKbps ? selected : next));
}
