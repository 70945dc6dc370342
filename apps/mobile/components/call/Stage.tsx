import type { ReactElement } from 'react';
import { TileStage } from '@/components/gallery/TileStage';

export function Stage(): ReactElement {
  return <TileStage />;
}
