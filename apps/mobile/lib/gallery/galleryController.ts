import { editingEnded, speakersChanged } from '@/store/gallerySlice';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import type { Unsubscribe } from '../ValueStore';
import { selectCanArrangeTiles } from './tileOrder';
import { trackSustainedSpeech } from './trackSustainedSpeech';

export function startGalleryController(meeting: ActiveMeeting, { store }: AppServices): Unsubscribe[] {
  function storeSpeakers(speakerIds: string[]): void {
    store.dispatch(speakersChanged(speakerIds.filter((id) => id !== meeting.grant.participantId)));
  }

  function endEditingIfForbidden(): void {
    if (store.getState().gallery.editor && !selectCanArrangeTiles(meeting.getState())) {
      store.dispatch(editingEnded());
    }
  }

  return [
    ...trackSustainedSpeech(meeting.media.speakingIds, storeSpeakers),
    meeting.onStateChange(endEditingIfForbidden),
  ];
}
