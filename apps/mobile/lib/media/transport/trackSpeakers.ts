import { selectRoomParticipants } from '@xinglin/protocol';
import { shallowEqual } from 'react-redux';
import type { MeetingChannel } from '../../meeting/MeetingChannel';
import type { Unsubscribe, ValueStore } from '../../ValueStore';

/** Keeps `speakingIds` current. No end of speech is reported after a mute or a room move, or during an outage. */
export function trackSpeakers(channel: MeetingChannel, speakingIds: ValueStore<string[]>): Unsubscribe[] {
  function publishSpeakers(reportedIds: string[]): void {
    const participants = selectRoomParticipants(channel.getState());
    const audibleIds = [...new Set(reportedIds)].filter((id) =>
      participants.some(
        (participant) => participant.id === id && participant.connected && !participant.audioMuted,
      ),
    );
    if (!shallowEqual(audibleIds, speakingIds.getValue())) {
      speakingIds.setValue(audibleIds);
    }
  }

  return [
    channel.onStateChange(() => publishSpeakers(speakingIds.getValue())),
    channel.socket.status.subscribe(() => publishSpeakers([])),
    channel.socket.onSignal('media.speaking', ({ participantId, speaking }) => {
      const ids = speakingIds.getValue();
      publishSpeakers(speaking ? [...ids, participantId] : ids.filter((id) => id !== participantId));
    }),
  ];
}
