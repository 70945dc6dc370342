import { RtpHeader, RtpPacket, type Extension } from 'werift';

export const ORIENTATION_EXTENSION_ID = 13;

const FORMATS = {
  audio: { ticksPerMs: 48, header: { t: 'a', c: 'opus' } },
  video: {
    ticksPerMs: 90,
    header: { t: 'v', c: 'vp8', x: { [ORIENTATION_EXTENSION_ID]: 'urn:3gpp:video-orientation' } },
  },
};

export interface ReceivedFrame {
  /** From the track's first packet. */
  arrivalMs: number;
  /** The time on the sender's clock, by default `arrivalMs`. */
  trackMs?: number;
  /** One for each RTP packet. */
  payloads: Buffer[];
  extensions?: Extension[];
}

function serializeRecord(tag: Buffer, body: Buffer): Buffer[] {
  const length = Buffer.alloc(2);
  length.writeUInt16BE(body.length);
  return [tag, length, body];
}

/** A track file as Janus writes it. `startMs` is the wall-clock time of the first packet. */
export function serializeMjr(kind: keyof typeof FORMATS, startMs: number, frames: ReceivedFrame[]): Buffer {
  const { ticksPerMs, header } = FORMATS[kind];
  const headerJson = JSON.stringify({ ...header, s: startMs * 1000, u: startMs * 1000 });
  let sequenceNumber = 0;
  const packetRecords = frames.flatMap(({ arrivalMs, trackMs = arrivalMs, payloads, extensions = [] }) => {
    const timestamp = Math.round(trackMs * ticksPerMs) % 2 ** 32;
    const tag = Buffer.from('MEET0000');
    tag.writeUInt32BE(Math.round(arrivalMs), 4);
    return payloads.flatMap((payload, index) => {
      sequenceNumber = (sequenceNumber + 1) % 2 ** 16;
      const marker = kind === 'video' && index === payloads.length - 1;
      const rtpHeader = new RtpHeader({
        ssrc: 1,
        sequenceNumber,
        timestamp,
        marker,
        extension: extensions.length > 0,
        extensions,
      });
      return serializeRecord(tag, new RtpPacket(rtpHeader, payload).serialize());
    });
  });
  return Buffer.concat([
    ...serializeRecord(Buffer.from('MJR00002'), Buffer.from(headerJson)),
    ...packetRecords,
  ]);
}
