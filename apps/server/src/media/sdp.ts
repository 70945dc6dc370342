import { AppError, MEDIA_SOURCES } from '@xinglin/protocol';
import { parse, write, type SessionDescription } from 'sdp-transform';

const PRINTABLE_LINES = /^(?:[a-z]=[\x20-\x7E]*\r?\n)+$/;

function parseSdp(sdp: string): SessionDescription {
  // Excluding control characters ensures that Janus splits the same lines as this parser.
  if (!sdp.startsWith('v=0') || !PRINTABLE_LINES.test(sdp)) {
    throw new AppError('invalid_request', 'sdp must start with v=0 and consist of printable ASCII lines');
  }
  return parse(sdp);
}

/** Janus is an ICE-lite peer and learns the client's address from its checks, so it needs no candidates. */
function writeWithoutCandidates(description: SessionDescription): string {
  return write({
    ...description,
    media: description.media.map((media) => ({
      ...media,
      candidates: [],
      endOfCandidates: undefined,
      invalid: [],
    })),
  });
}

/** Janus starts any new m-line as active, so an extra one would bypass the sending permissions. */
export function sanitizePublisherOffer(sdp: string): string {
  const description = parseSdp(sdp);
  const actualLines = description.media.map(({ type, mid }) => `${String(mid)}:${type}`).join();
  const expectedLines = MEDIA_SOURCES.map(
    (source, index) => `${index}:${source === 'microphone' ? 'audio' : 'video'}`,
  ).join();
  if (actualLines !== expectedLines || description.media.some(({ direction }) => direction !== 'sendonly')) {
    throw new AppError('invalid_request', `offerSdp must have exactly the sendonly m-lines ${expectedLines}`);
  }
  return writeWithoutCandidates(description);
}

export function sanitizeSubscriberAnswer(sdp: string): string {
  return writeWithoutCandidates(parseSdp(sdp));
}
