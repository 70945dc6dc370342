import { createReadStream } from 'node:fs';

// An .mjr file is a sequence of records: an 8-byte tag, a 16-bit body length and the body. The first body is a
// JSON header. Each later one is an RTP packet, whose tag is `MEET` and the milliseconds since the first packet.
const RECORD_PREFIX_LENGTH = 10;
const HEADER_TAG = 'MJR00002';
const PACKET_TAG = 'MEET';
const ORIENTATION_EXTENSION_URI = 'urn:3gpp:video-orientation';

interface MjrHeader {
  /** The wall-clock time of the first packet, in microseconds. */
  u: number;
  /** RTP header extension URIs by ID. */
  x?: Record<string, string>;
}

export interface MjrPacket {
  /** Wall-clock time. */
  arrivalMs: number;
  orientationExtensionId: number | undefined;
  bytes: Buffer;
}

/** Ignores an incomplete last record, which a killed Janus or a full disk leaves. */
async function* readRecords(filePath: string): AsyncGenerator<Buffer> {
  let buffer = Buffer.alloc(0);
  for await (const chunk of createReadStream(filePath) as AsyncIterable<Buffer>) {
    buffer = Buffer.concat([buffer, chunk]);
    while (buffer.length >= RECORD_PREFIX_LENGTH) {
      const recordLength = RECORD_PREFIX_LENGTH + buffer.readUInt16BE(8);
      if (buffer.length < recordLength) {
        break;
      }
      yield buffer.subarray(0, recordLength);
      buffer = buffer.subarray(recordLength);
    }
  }
}

function hasTag(record: Buffer, tag: string): boolean {
  return record.toString('latin1', 0, tag.length) === tag;
}

function parseHeader(body: Buffer): { startMs: number; orientationExtensionId: number | undefined } {
  const { u, x = {} } = JSON.parse(body.toString()) as MjrHeader;
  const id = Object.keys(x).find((key) => x[key] === ORIENTATION_EXTENSION_URI);
  return { startMs: Math.round(u / 1000), orientationExtensionId: id ? Number(id) : undefined };
}

export async function* readMjrPackets(filePath: string): AsyncGenerator<MjrPacket> {
  let header: ReturnType<typeof parseHeader> | undefined;
  for await (const record of readRecords(filePath)) {
    const bytes = record.subarray(RECORD_PREFIX_LENGTH);
    if (!header && hasTag(record, HEADER_TAG)) {
      header = parseHeader(bytes);
    } else if (header && hasTag(record, PACKET_TAG)) {
      const arrivalMs = header.startMs + record.readUInt32BE(PACKET_TAG.length);
      yield { arrivalMs, orientationExtensionId: header.orientationExtensionId, bytes };
    } else {
      // A failed write has misaligned the remaining records, or a power failure has zeroed them.
      return;
    }
  }
}
