import { selectRoomParticipants } from '@xinglin/protocol';
import { shallowEqual } from 'react-redux';
import type { MeetingChannel } from '../../meeting/MeetingChannel';
import type { Unsubscribe, ValueStore } from '../../ValueStore';

/** Keeps `speakingIds` current. Janus reports no end of speech for someone who mutes or leaves. */
export function trackSpeakers(channel: MeetingChannel, speakingIds: ValueStore<string[]>): Unsubscribe[] {
  const reportedIds = new Set<string>();

  function publishSpeakers(): void {
    const participants = selectRoomParticipants(channel.getState());
    const audibleIds = [...reportedIds].filter((id) =>
      participants.some(
        (participant) => participant.id === id && participant.connected && !participant.audioMuted,
      ),
    );
    if (!shallowEqual(audibleIds, speakingIds.getValue())) {
      speakingIds.setValue(audibleIds);
    }
  }

  return [
    channel.onStateChange(publishSpeakers),
    channel.socket.onSignal('media.speaking', ({ participantId, speaking }) => {
      if (speaking) {
        reportedIds.add(participantId);
      } else {
        reportedIds.delete(participantId);
      }
      publishSpeakers();
    }),
  ];
}
