import { describe, expect, it } from 'vitest';
import { buildOfferSdp } from '../../../../test/support/sdp';
import { sanitizePublisherOffer } from './sdp';

describe('sanitizePublisherOffer', () => {
  it('removes ICE candidates', () => {
    const sdp = buildOfferSdp(undefined, ['a=candidate:1 1 udp 1 192.0.2.1 9 typ host']);

    expect(sanitizePublisherOffer(sdp)).toBe(buildOfferSdp());
  });

  it.each([[['audio', 'video']], [['audio', 'video', 'video', 'audio']], [['audio', 'audio', 'video']]])(
    'refuses the m-lines %j',
    (types) => {
      expect(() => sanitizePublisherOffer(buildOfferSdp(types))).toThrow('exactly the sendonly m-lines');
    },
  );

  it('refuses a line that hides another behind a carriage return', () => {
    const sdp = buildOfferSdp(undefined, ['a=x\rm=audio 9 UDP/TLS/RTP/SAVPF 111']);

    expect(() => sanitizePublisherOffer(sdp)).toThrow('printable ASCII');
  });
});
