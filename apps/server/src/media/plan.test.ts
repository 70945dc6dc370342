import { describe, expect, it } from 'vitest';
import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';
import { planMedia } from './plan';

function planFor(
  participants,
  { sessionRoomId = null, videoDemand = [], isScreenPaused = false, ...stateFields } = {},
) {
  const state = buildMeetingState({
    selfId: 'a',
    participants: participants.map(buildParticipant),
    ...stateFields,
  });
  return planMedia({ state, sessionRoomId, videoDemand, isScreenPaused, dataDirectory: '/data' });
}

function listSubscriptions(plan) {
  return plan.subscriptions.map(({ participantId, source }) => `${participantId}:${source}`);
}

describe('planMedia', () => {
  it.each(['prejoin', 'waiting'])('lets a participant in the state %s send nothing', (state) => {
    expect(planFor([{ id: 'a', state }]).allowedSources).toEqual([]);
  });

  it('blocks the microphone of a muted participant', () => {
    expect(planFor([{ id: 'a', audioMuted: true }]).allowedSources).toEqual(['camera']);
  });

  it('leaves out a shared screen that the viewer has paused', () => {
    const share = { presenterId: 'b', activeItemId: 'item', items: [{ id: 'item', kind: 'screen' }] };

    const plan = planFor([{ id: 'a' }, { id: 'b' }], { share, isScreenPaused: true });

    expect(listSubscriptions(plan)).toEqual(['b:microphone']);
  });

  describe("while the screen's tab is inactive", () => {
    const participants = [{ id: 'a' }, { id: 'b' }];
    const items = [
      { id: 'screen', kind: 'screen' },
      { id: 'file', kind: 'file' },
    ];

    it('keeps a viewer subscribed to the screen', () => {
      const share = { presenterId: 'b', activeItemId: 'file', items };

      expect(listSubscriptions(planFor(participants, { share }))).toContain('b:screen');
    });

    it("blocks the presenter's screen", () => {
      const share = { presenterId: 'a', activeItemId: 'file', items };

      expect(planFor(participants, { share }).allowedSources).toEqual(['microphone', 'camera']);
    });
  });

  it('subscribes to the cameras in the demand and no others', () => {
    const videoDemand = [{ participantId: 'c', spatialLayer: 1 }];

    const plan = planFor([{ id: 'a' }, { id: 'b' }, { id: 'c' }], { videoDemand });

    expect(listSubscriptions(plan)).toEqual(['b:microphone', 'c:microphone', 'c:camera']);
  });

  it.each([{ roomId: 'room-1' }, { state: 'waiting' }])(
    'ignores a demand for a participant with %j',
    (fields) => {
      const videoDemand = [{ participantId: 'b', spatialLayer: 1 }];

      expect(planFor([{ id: 'a' }, { id: 'b', ...fields }], { videoDemand }).subscriptions).toEqual([]);
    },
  );

  it('stops a session that belongs to the room the participant left', () => {
    expect(planFor([{ id: 'a', roomId: 'room-1' }], { sessionRoomId: null }).allowedSources).toEqual([]);
  });

  it('does not record in a breakout room', () => {
    const recording = { id: 'recording-1', status: 'recording' };

    expect(
      planFor([{ id: 'a', roomId: 'room-1' }], { sessionRoomId: 'room-1', recording }).trackDirectory,
    ).toBeNull();
  });
});
