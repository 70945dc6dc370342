import {
  EMPTY_FEATURE_STATE,
  type HostedMeeting,
  type MeetingState,
  type Participant,
} from '@xinglin/protocol';

export function buildMeeting(fields = {}): HostedMeeting {
  return {
    id: 'meeting-1',
    number: '12345678901',
    title: 'Stroke consultation',
    hostId: 'user-1',
    hostName: 'Dr Chen Wei',
    startAt: '2027-01-08T01:30:00.000Z',
    startedAt: '2027-01-08T01:30:00.000Z',
    endedAt: null,
    createdAt: '2027-01-08T01:00:00.000Z',
    status: 'live',
    hasPasscode: false,
    invitationToken: 'abcdefghijklmnopqrstuvwx',
    waitingRoom: false,
    autoRecord: false,
    allowPinning: false,
    allowOwnLayout: false,
    locked: false,
    moderatorPresent: true,
    participantCount: 0,
    ...fields,
  };
}

/** An admitted guest with both devices on. */
export function buildParticipant(fields): Participant {
  return {
    displayName: fields.id,
    role: 'guest',
    state: 'admitted',
    canPin: false,
    breakoutRoomId: null,
    roomId: null,
    audioMuted: false,
    videoOn: true,
    connected: true,
    handRaisedAt: null,
    joinedAt: '2027-01-08T01:30:00.000Z',
    ...fields,
  };
}

/** The viewer is the first participant, unless `selfId` says otherwise. */
export function buildMeetingState({
  participants = [buildParticipant({ id: 'a' })],
  ...fields
} = {}): MeetingState {
  return {
    ...EMPTY_FEATURE_STATE,
    meeting: buildMeeting(),
    selfId: participants[0].id,
    participants,
    ...fields,
  };
}
