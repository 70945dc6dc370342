import { selectSelf } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { Gallery } from './Gallery';
import { InvitePrompt } from './InvitePrompt';
import { SpeakerView } from './SpeakerView';

/** The stage while nothing is shared. */
export function TileStage(): ReactElement {
  const showsGallery = useAppSelector(
    ({ gallery }) => gallery.viewMode === 'gallery' || gallery.editor !== null,
  );
  const roomId = useMeetingState((state) => selectSelf(state).roomId);
  return (
    <>
      {showsGallery ? <Gallery key={roomId} /> : <SpeakerView />}
      <InvitePrompt />
    </>
  );
}
