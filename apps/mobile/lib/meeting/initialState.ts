import { EMPTY_FEATURE_STATE, type JoinGrant, type MeetingState } from '@xinglin/protocol';

/** Lets Pre-join render before the first snapshot arrives. */
export function buildInitialState({ meeting, participantId }: JoinGrant, displayName: string): MeetingState {
  return {
    ...EMPTY_FEATURE_STATE,
    meeting,
    selfId: participantId,
    participants: [
      {
        id: participantId,
        displayName,
        role: 'guest',
        state: 'prejoin',
        canPin: false,
        breakoutRoomId: null,
        roomId: null,
        audioMuted: true,
        videoOn: false,
        connected: false,
        handRaisedAt: null,
        joinedAt: meeting.startAt,
      },
    ],
  };
}
