import { activeSpeakerChanged } from '@/store/gallerySlice';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import type { Unsubscribe } from '../ValueStore';

const ACTIVE_SPEAKER_DELAY_MS = 1000;

/** Makes another participant the active speaker after one second of speech. */
export function startGalleryController(
  { media, grant }: ActiveMeeting,
  { store }: AppServices,
): Unsubscribe[] {
  let candidateId: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateCandidate(): void {
    const speakerId = media.speakingIds.getValue().find((id) => id !== grant.participantId);
    if (speakerId === candidateId) {
      return;
    }
    candidateId = speakerId;
    clearTimeout(timer);
    if (speakerId) {
      timer = setTimeout(() => store.dispatch(activeSpeakerChanged(speakerId)), ACTIVE_SPEAKER_DELAY_MS);
    }
  }

  return [media.speakingIds.subscribe(updateCandidate), () => clearTimeout(timer)];
}
