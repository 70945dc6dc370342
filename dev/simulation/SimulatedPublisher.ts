import { MEDIA_SOURCES, type MediaNegotiation } from '@xinglin/protocol';
import { parse, write } from 'sdp-transform';
import { RTCPeerConnection, RtpHeader, type PeerConfig, type RTCRtpSender } from 'werift';
import type { HeadlessParticipant } from './HeadlessParticipant';

const MAX_PAYLOAD_BYTES = 1100;
// The VP8 payload descriptor of RFC 7741, section 4.2.
const VP8_HAS_EXTENSION = 0x80;
const VP8_START_OF_PARTITION = 0x10;
const VP8_HAS_PICTURE_ID = 0x80;
const VP8_LONG_PICTURE_ID = 0x8000;

export function createPeerConnection(config: Partial<PeerConfig> = {}): RTCPeerConnection {
  return new RTCPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle', ...config });
}

/** Call this before gathering: werift falls back to a public STUN server even when `iceServers` is empty. */
export function disableStun(connection: RTCPeerConnection): void {
  connection.iceTransports.forEach((transport) => (transport.connection.stunServer = undefined));
}

export function packetizeFrame(frame: Buffer, frameIndex: number): Buffer[] {
  return Array.from({ length: Math.ceil(frame.length / MAX_PAYLOAD_BYTES) }, (_, index) => {
    const flags = VP8_HAS_EXTENSION | (index === 0 ? VP8_START_OF_PARTITION : 0);
    const descriptor = Buffer.of(flags, VP8_HAS_PICTURE_ID, 0, 0);
    descriptor.writeUInt16BE(VP8_LONG_PICTURE_ID + (frameIndex % VP8_LONG_PICTURE_ID), 2);
    const offset = index * MAX_PAYLOAD_BYTES;
    return Buffer.concat([descriptor, frame.subarray(offset, offset + MAX_PAYLOAD_BYTES)]);
  });
}

/** werift cannot offer simulcast, so the offer is given one consecutive SSRC for each layer. */
function declareLayers(sdp: string, firstSsrc: number, layerCount: number): string {
  const description = parse(sdp);
  const camera = description.media[MEDIA_SOURCES.indexOf('camera')];
  if (camera && layerCount > 1) {
    const ssrcs = Array.from({ length: layerCount }, (_, index) => firstSsrc + index);
    camera.ssrcs = ssrcs.map((id) => ({ id, attribute: 'cname', value: 'camera' }));
    camera.ssrcGroups = [{ semantics: 'SIM', ssrcs: ssrcs.join(' ') }];
  }
  return write(description);
}

/** Sends already encoded Opus and VP8 to Janus as one participant's microphone and camera. */
export class SimulatedPublisher {
  private readonly connection = createPeerConnection();
  private readonly microphone = this.addSender('audio');
  private readonly camera = this.addSender('video');
  private readonly sequenceNumbersBySsrc = new Map<number, number>();
  private frameIndex = 0;

  constructor(private readonly participant: HeadlessParticipant) {
    // The screen's m-line, which stays unused.
    this.addSender('video');
  }

  async openSession(layerCount: number): Promise<MediaNegotiation> {
    disableStun(this.connection);
    const offer = await this.connection.createOffer();
    await this.connection.setLocalDescription(offer);
    const offerSdp = declareLayers(offer.sdp, this.camera.ssrc, layerCount);
    const negotiation = await this.participant.sendRequest('media.open', { offerSdp });
    await this.connection.setRemoteDescription({ type: 'answer', sdp: negotiation.answerSdp ?? '' });
    return negotiation;
  }

  onKeyframeRequest(listener: () => void): void {
    this.camera.onPictureLossIndication.subscribe(listener);
  }

  sendAudioPacket(packet: Buffer, timeMs: number): void {
    this.sendPayloads(this.microphone, 0, [packet], timeMs);
  }

  /** `layerFrames` is one picture encoded for each layer, lowest first. */
  sendVideoFrame(layerFrames: Buffer[], timeMs: number): void {
    this.frameIndex += 1;
    layerFrames.forEach((frame, layerIndex) =>
      this.sendPayloads(this.camera, layerIndex, packetizeFrame(frame, this.frameIndex), timeMs),
    );
  }

  close(): Promise<void> {
    return this.connection.close();
  }

  private addSender(kind: 'audio' | 'video'): RTCRtpSender {
    return this.connection.addTransceiver(kind, { direction: 'sendonly' }).sender;
  }

  private sendPayloads(sender: RTCRtpSender, layerIndex: number, payloads: Buffer[], timeMs: number): void {
    const { codec, dtlsTransport } = sender;
    if (!codec || dtlsTransport.state !== 'connected') {
      return;
    }
    const ssrc = sender.ssrc + layerIndex;
    const timestamp = Math.round((timeMs * codec.clockRate) / 1000) % 2 ** 32;
    for (const [index, payload] of payloads.entries()) {
      const sequenceNumber = ((this.sequenceNumbersBySsrc.get(ssrc) ?? 0) + 1) % 2 ** 16;
      this.sequenceNumbersBySsrc.set(ssrc, sequenceNumber);
      const marker = sender === this.camera && index === payloads.length - 1;
      const header = new RtpHeader({
        ssrc,
        payloadType: codec.payloadType,
        sequenceNumber,
        timestamp,
        marker,
      });
      void dtlsTransport.sendRtp(payload, header);
    }
  }
}
