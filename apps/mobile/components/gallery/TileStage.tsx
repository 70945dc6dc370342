import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { Gallery } from './Gallery';
import { InvitePrompt } from './InvitePrompt';
import { SpeakerView } from './SpeakerView';

/** The stage while nothing is shared. */
export function TileStage(): ReactElement {
  const viewMode = useAppSelector((state) => state.gallery.viewMode);
  return (
    <>
      {viewMode === 'speaker' ? <SpeakerView /> : <Gallery />}
      <InvitePrompt />
    </>
  );
}
