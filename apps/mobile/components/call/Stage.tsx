import { selectActiveShareItem } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { TileStage } from '@/components/gallery/TileStage';
import { ShareView } from '@/components/share/ShareView';
import { useMeetingState } from '@/hooks/useMeetingState';

export function Stage(): ReactElement {
  const share = useMeetingState((state) => state.share);
  const activeItem = selectActiveShareItem({ share });
  return share && activeItem ? (
    <ShareView key={share.id} share={share} activeItem={activeItem} />
  ) : (
    <TileStage />
  );
}
