import { buildMeetingState, buildParticipant } from '../../../../../test/support/builders';
import { ValueStore } from '../../ValueStore';
import { trackSpeakers } from './trackSpeakers';

function buildState(speakerFields = {}) {
  const participants = [buildParticipant({ id: 'a' }), buildParticipant({ id: 'b', ...speakerFields })];
  return buildMeetingState({ participants });
}

/** Participant `b` has started speaking. */
function startTracking() {
  const state = new ValueStore(buildState());
  const socket = { status: new ValueStore('connected'), onSignal: jest.fn() };
  const speakingIds = new ValueStore([]);
  const channel = {
    socket,
    getState: () => state.getValue(),
    onStateChange: (listener) => state.subscribe(listener),
  };
  trackSpeakers(channel, speakingIds);
  const [, reportSpeech] = socket.onSignal.mock.lastCall;
  reportSpeech({ participantId: 'b', speaking: true });
  return { state, socket, speakingIds, reportSpeech };
}

it('lists a speaker once', () => {
  const { speakingIds, reportSpeech } = startTracking();

  reportSpeech({ participantId: 'b', speaking: true });

  expect(speakingIds.getValue()).toEqual(['b']);
});

it('removes a speaker who has stopped', () => {
  const { speakingIds, reportSpeech } = startTracking();

  reportSpeech({ participantId: 'b', speaking: false });

  expect(speakingIds.getValue()).toEqual([]);
});

it.each([
  ['a mute', { audioMuted: true }],
  ['a room move', { roomId: 'room-1' }],
  ['a disconnect', { connected: false }],
])('does not restore a speaker who returns after %s', (_, speakerFields) => {
  const { state, speakingIds } = startTracking();

  state.setValue(buildState(speakerFields));
  state.setValue(buildState());

  expect(speakingIds.getValue()).toEqual([]);
});

it("clears the speakers when the viewer's socket is interrupted", () => {
  const { socket, speakingIds } = startTracking();

  socket.status.setValue('reconnecting');

  expect(speakingIds.getValue()).toEqual([]);
});
