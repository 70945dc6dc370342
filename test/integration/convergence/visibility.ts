import { isDeepStrictEqual } from 'node:util';
import {
  applyMeetingEvent,
  EMPTY_FEATURE_STATE,
  isModerator,
  selectParticipant,
  selectSelf,
  type MeetingEvent,
  type MeetingState,
} from '@xinglin/protocol';

const PUBLIC_EVENT_NAMES = ['meeting.state', 'recording.state', 'connection.close'];

function isInViewerRoom(state: MeetingState, participantId) {
  return selectParticipant(state, participantId)?.roomId === selectSelf(state).roomId;
}

/** The events that would have told the viewer what a snapshot tells them. */
function listEquivalentEvents({
  participants,
  chatMessages,
  reactions,
  share,
  strokes,
  takeOverRequest,
}: MeetingState) {
  return [
    ...participants.map((payload) => ({ name: 'participant.state', payload })),
    ...chatMessages.map((payload) => ({ name: 'chat.message', payload })),
    ...reactions.map((payload) => ({ name: 'reaction.set', payload })),
    ...strokes.map((payload) => ({ name: 'stroke.added', payload })),
    ...(takeOverRequest ? [{ name: 'share.takeOverRequested', payload: takeOverRequest }] : []),
    { name: 'share.active', payload: { share } },
  ] as MeetingEvent[];
}

function mayReceiveBeforeAdmission(state: MeetingState, { name, payload }: MeetingEvent) {
  const { selfId, meeting, recording } = state;
  if (name === 'meeting.snapshot') {
    const participants = [selectSelf(state)];
    return isDeepStrictEqual(payload, { ...EMPTY_FEATURE_STATE, selfId, meeting, recording, participants });
  }
  return name === 'participant.state' ? payload.id === selfId : PUBLIC_EVENT_NAMES.includes(name);
}

function mayReceive(state: MeetingState, event: MeetingEvent) {
  const self = selectSelf(state);
  const { name, payload } = event;
  if (self.state !== 'admitted') {
    return mayReceiveBeforeAdmission(state, event);
  }
  switch (name) {
    case 'meeting.snapshot':
      return listEquivalentEvents(payload).every((equivalent) => mayReceive(state, equivalent));
    case 'participant.state':
      return ['waiting', 'denied'].includes(payload.state) ? isModerator(self) : payload.state !== 'prejoin';
    case 'chat.message':
      return (
        payload.roomId === self.roomId &&
        (!payload.recipientId || [payload.senderId, payload.recipientId].includes(self.id))
      );
    case 'reaction.set':
      return isInViewerRoom(state, payload.participantId);
    case 'share.active':
      return !payload.share || isInViewerRoom(state, payload.share.presenterId);
    case 'stroke.added':
      return state.share?.items.some(({ id }) => id === payload.itemId) ?? false;
    case 'share.takeOverRequested':
      return isInViewerRoom(state, payload.requesterId);
    default:
      return true;
  }
}

/** Replays one connection's events, and returns those that its admission, role and room did not permit. */
export function listLeakedEvents(events: MeetingEvent[]) {
  let state: MeetingState;
  return events.filter((event, index) => {
    state = applyMeetingEvent(state, event);
    return events[index - 1]?.name === 'connection.close' || !mayReceive(state, event);
  });
}
