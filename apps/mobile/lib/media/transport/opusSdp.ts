import { parse, write } from 'sdp-transform';

const SPEECH_PARAMETERS = 'minptime=10;useinbandfec=1;usedtx=1';
const ORIGINAL_AUDIO_PARAMETERS = 'minptime=10;useinbandfec=1;usedtx=0;maxaveragebitrate=128000';

/** Enables Opus retransmission and sets the codec's parameters. The encoder follows those of the answer. */
export function configureOpus(sdp: string, originalAudio: boolean = false): string {
  const description = parse(sdp);
  for (const media of description.media) {
    const payload = media.rtp.find(({ codec }) => codec.toLowerCase() === 'opus')?.payload;
    if (payload === undefined) {
      continue;
    }
    const config = originalAudio ? ORIGINAL_AUDIO_PARAMETERS : SPEECH_PARAMETERS;
    media.fmtp = [...media.fmtp.filter((format) => format.payload !== payload), { payload, config }];
    media.rtcpFb = [...(media.rtcpFb ?? []).filter(({ type }) => type !== 'nack'), { payload, type: 'nack' }];
  }
  return write(description);
}
