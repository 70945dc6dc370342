import type { PageRotation } from '@xinglin/protocol';

const ROTATIONS: PageRotation[] = [0, 90, 180, 270];
const FIXED_HEADER_LENGTH = 12;
const ONE_BYTE_EXTENSION_PROFILE = 0xbede;

export interface RtpPacket {
  timestamp: number;
  sequenceNumber: number;
  /** The one-byte header extension elements of RFC 8285. */
  extensions: Buffer;
  payload: Buffer;
}

/** RFC 3550, section 5.1. Returns `undefined` when `bytes` is shorter than its header. */
export function parseRtpPacket(bytes: Buffer): RtpPacket | undefined {
  const flags = bytes[0] ?? 0;
  const hasExtensions = (flags & 0x10) !== 0;
  const csrcEnd = FIXED_HEADER_LENGTH + 4 * (flags & 0x0f);
  const extensionStart = csrcEnd + (hasExtensions ? 4 : 0);
  if (bytes.length < extensionStart) {
    return undefined;
  }
  const payloadStart = extensionStart + (hasExtensions ? 4 * bytes.readUInt16BE(csrcEnd + 2) : 0);
  const isOneByteProfile = hasExtensions && bytes.readUInt16BE(csrcEnd) === ONE_BYTE_EXTENSION_PROFILE;
  const paddingLength = flags & 0x20 ? (bytes.at(-1) ?? 0) : 0;
  return {
    timestamp: bytes.readUInt32BE(4),
    sequenceNumber: bytes.readUInt16BE(2),
    extensions: bytes.subarray(extensionStart, isOneByteProfile ? payloadStart : extensionStart),
    payload: bytes.subarray(payloadStart, Math.max(0, bytes.length - paddingLength)),
  };
}

/** The clockwise rotation in degrees that makes the frame upright (3GPP TS 26.114, section 7.4.5). */
export function readRotation(
  { extensions }: RtpPacket,
  extensionId: number | undefined,
): PageRotation | undefined {
  let offset = 0;
  while (offset + 1 < extensions.length) {
    const elementHeader = extensions.readUInt8(offset);
    if (elementHeader >> 4 === extensionId) {
      return ROTATIONS[extensions.readUInt8(offset + 1) & 0x03];
    }
    offset += elementHeader === 0 ? 1 : 2 + (elementHeader & 0x0f);
  }
  return undefined;
}

/** RFC 7741, section 4.2. */
function getVp8DescriptorLength(payload: Buffer): number {
  const [flags = 0, extensionFlags = 0, pictureId = 0] = payload;
  if (!(flags & 0x80)) {
    return 1;
  }
  const pictureIdLength = extensionFlags & 0x80 ? 1 + (pictureId >> 7) : 0;
  return 2 + pictureIdLength + (extensionFlags & 0x40 ? 1 : 0) + (extensionFlags & 0x30 ? 1 : 0);
}

export function isVp8KeyframeStart({ payload }: RtpPacket): boolean {
  const isFrameStart = ((payload[0] ?? 0) & 0x17) === 0x10;
  return isFrameStart && ((payload[getVp8DescriptorLength(payload)] ?? 1) & 0x01) === 0;
}
