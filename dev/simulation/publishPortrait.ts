import { MEDIA_SOURCES } from '@xinglin/protocol';
import sharp from 'sharp';
import { MediaStreamTrack, RTCPeerConnection, RtpHeader, RtpPacket } from 'werift';
import type { HeadlessParticipant } from './HeadlessParticipant';
import { drawPortrait } from './portrait';

const FRAME_INTERVAL_MS = 200;
const VIDEO_CLOCK_RATE = 90_000;
const MAX_PAYLOAD_BYTES = 1100;
const WEBP_HEADER_BYTES = 20;
const VP8_START_OF_PARTITION = 0x10;

/** A lossy WebP image without alpha is one VP8 keyframe behind a fixed-size header. */
async function encodeKeyframe(name: string): Promise<Buffer> {
  const webp = await sharp(Buffer.from(drawPortrait(name)))
    .removeAlpha()
    .webp({ quality: 85 })
    .toBuffer();
  return webp.subarray(WEBP_HEADER_BYTES);
}

function repeatKeyframe(track: MediaStreamTrack, keyframe: Buffer): NodeJS.Timeout {
  let sequenceNumber = 0;
  let timestamp = 0;
  return setInterval(() => {
    timestamp = (timestamp + (VIDEO_CLOCK_RATE * FRAME_INTERVAL_MS) / 1000) % 2 ** 32;
    for (let offset = 0; offset < keyframe.length; offset += MAX_PAYLOAD_BYTES) {
      const end = offset + MAX_PAYLOAD_BYTES;
      const descriptor = Buffer.of(offset === 0 ? VP8_START_OF_PARTITION : 0);
      sequenceNumber = (sequenceNumber + 1) % 2 ** 16;
      const header = new RtpHeader({ sequenceNumber, timestamp, marker: end >= keyframe.length });
      track.writeRtp(new RtpPacket(header, Buffer.concat([descriptor, keyframe.subarray(offset, end)])));
    }
  }, FRAME_INTERVAL_MS);
}

/** Sends the participant's portrait as their camera through Janus. Returns a function that stops it. */
export async function publishPortrait(participant: HeadlessParticipant): Promise<() => Promise<void>> {
  const connection = new RTCPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
  const tracks = {
    microphone: new MediaStreamTrack({ kind: 'audio' }),
    camera: new MediaStreamTrack({ kind: 'video' }),
    screen: new MediaStreamTrack({ kind: 'video' }),
  };
  MEDIA_SOURCES.forEach((source) => connection.addTransceiver(tracks[source], { direction: 'sendonly' }));
  // werift falls back to a public STUN server even when iceServers is empty.
  connection.iceTransports.forEach((transport) => (transport.connection.stunServer = undefined));

  const offer = await connection.createOffer();
  await connection.setLocalDescription(offer);
  const { answerSdp } = await participant.sendRequest('media.open', { offerSdp: offer.sdp });
  await connection.setRemoteDescription({ type: 'answer', sdp: answerSdp ?? '' });

  const timer = repeatKeyframe(tracks.camera, await encodeKeyframe(participant.self.displayName));
  return async () => {
    clearInterval(timer);
    await connection.close();
  };
}
