/** A minimal publisher offer with one sendonly m-line for each of `types`. */
export function buildOfferSdp(types = ['audio', 'video', 'video'], extraLines: string[] = []) {
  const mediaLines = types.flatMap((type, index) => [
    `m=${type} 9 UDP/TLS/RTP/SAVPF 96`,
    `a=mid:${index}`,
    'a=sendonly',
  ]);
  return ['v=0', 'o=- 1 1 IN IP4 127.0.0.1', 's=-', 't=0 0', ...mediaLines, ...extraLines, ''].join('\r\n');
}
