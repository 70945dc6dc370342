import type { Size } from '@xinglin/protocol';
import type { Scene } from './timeline';

/** In pixels. Every value is even, as 4:2:0 video requires. */
export interface Area extends Size {
  x: number;
  y: number;
}

export const FRAME_AREA: Area = { x: 0, y: 0, width: 1280, height: 720 };
export const SHARE_AREA: Area = { x: 0, y: 0, width: 1024, height: 720 };
const SIDE_SPEAKER_AREA: Area = { x: 1032, y: 240, width: 240, height: 240 };

export const FRAME_COLORS = {
  background: '#020617',
  tile: '#1E293B',
  avatar: '#15803D',
  label: 'rgba(15, 23, 42, 0.82)',
  text: '#FFFFFF',
};

export function getSpeakerArea({ isSharing }: Pick<Scene, 'isSharing'>): Area {
  return isSharing ? SIDE_SPEAKER_AREA : FRAME_AREA;
}
