import {
  EMPTY_REMOTE_STREAMS,
  GOOD_MEDIA_HEALTH,
  type MediaTransport,
} from '@/lib/media/transport/MediaTransport';
import { trackSpeakers } from '@/lib/media/transport/trackSpeakers';
import { ValueStore } from '@/lib/ValueStore';

/** Gives each registered tile a stream at once. */
export function createTestTransport(channel): MediaTransport {
  const remoteStreams = new ValueStore(EMPTY_REMOTE_STREAMS);
  const speakingIds = new ValueStore([]);
  trackSpeakers(channel, speakingIds);
  return {
    remoteStreams,
    speakingIds,
    health: new ValueStore(GOOD_MEDIA_HEALTH),
    restartIce: jest.fn(),
    sendStreams: jest.fn(),
    setOriginalAudio: jest.fn(),
    close: jest.fn(),
    registerTile({ participantId }) {
      const { cameras, screen } = remoteStreams.getValue();
      remoteStreams.setValue({ screen, cameras: { ...cameras, [participantId]: {} } });
      return jest.fn();
    },
  };
}
