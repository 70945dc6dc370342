import type { MediaNegotiation, SignalPayloads } from '@xinglin/protocol';
import { parse, write } from 'sdp-transform';
import type { HeadlessParticipant } from './HeadlessParticipant';
import { createPeerConnection, disableStun } from './SimulatedPublisher';

/** Accepts every m-line of `offerSdp` on the transport that `firstAnswerSdp` describes. */
function buildAnswer(offerSdp: string, firstAnswerSdp: string): string {
  const offer = parse(offerSdp);
  const firstAnswer = parse(firstAnswerSdp);
  const { iceUfrag, icePwd, fingerprint, setup } = firstAnswer.media[0] ?? {};
  const media = offer.media.map(({ ssrcs, ssrcGroups, msid, direction, ...line }) => ({
    ...line,
    iceUfrag,
    icePwd,
    fingerprint,
    setup,
    direction: direction === 'inactive' ? direction : ('recvonly' as const),
  }));
  return write({ ...firstAnswer, groups: offer.groups, media });
}

/**
 * Makes Janus send the participant's subscriptions to a UDP port in `icePortRange`, where nothing decodes them.
 * Returns a function that closes the connection.
 */
export async function answerSubscriptions(
  participant: HeadlessParticipant,
  { sessionId, subscriberOffer }: MediaNegotiation,
  icePortRange: [number, number],
): Promise<() => Promise<void>> {
  const connection = createPeerConnection({ icePortRange });
  await connection.setRemoteDescription({ type: 'offer', sdp: subscriberOffer.sdp });
  disableStun(connection);
  const answer = await connection.createAnswer();
  await connection.setLocalDescription(answer);
  participant.socket.on('media.offer', ({ offer }: SignalPayloads['media.offer']) => {
    participant.socket.emit('media.answer', { sessionId, sdp: buildAnswer(offer.sdp, answer.sdp) });
  });
  await participant.sendRequest('media.answer', { sessionId, sdp: answer.sdp });
  return () => connection.close();
}
