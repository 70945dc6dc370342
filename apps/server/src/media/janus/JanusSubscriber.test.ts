import { expect, it, vi } from 'vitest';
import { buildMeetingState, buildParticipant } from '../../../../../test/support/builders';
import { planMedia } from '../plan';
import { JanusSubscriber } from './JanusSubscriber';

const CAMERA_STREAM = { mid: '1', feed_id: 'feed-b', feed_mid: '1', feed_display: 'b' };

function planCamera(demandFields) {
  const participants = [buildParticipant({ id: 'a' }), buildParticipant({ id: 'b' })];
  const { subscriptions } = planMedia({
    state: buildMeetingState({ participants }),
    sessionRoomId: null,
    videoDemand: [{ participantId: 'b', spatialLayer: 0, ...demandFields }],
    dataDirectory: '/data',
  });
  return { ...subscriptions.find(({ source }) => source === 'camera'), feedId: 'feed-b' };
}

it.each([
  [1, true],
  [2, false],
])('requests temporal layer %i when isFrameRateHalved is %s', async (temporal, isFrameRateHalved) => {
  const sendRequest = vi.fn(async () => ({ data: { streams: [CAMERA_STREAM] }, jsep: { sdp: 'v=0' } }));
  const subscriber = new JanusSubscriber(sendRequest, { meetingId: 'meeting-1', roomId: null });
  await subscriber.joinRoom([]);
  await subscriber.acceptAnswer('v=0');

  await subscriber.applySubscriptions([planCamera({ isFrameRateHalved })]);

  expect(sendRequest.mock.lastCall).toMatchObject([
    { request: 'configure', streams: [{ mid: '1', temporal }] },
  ]);
});
