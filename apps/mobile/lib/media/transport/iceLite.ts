import { parse } from 'sdp-transform';

/** Janus drops a DTLS handshake that arrives before ICE nomination, which costs two round trips. */
export function makeOffererDtlsClient(offerSdp: string): string {
  return offerSdp.replaceAll('a=setup:actpass', 'a=setup:active');
}

/**
 * WebRTC deletes its candidate pairs after 15 s without a response, while Janus keeps listening. Adding Janus's
 * candidates again lets media resume as soon as the link does, without signalling.
 */
export async function resumeConnectivityChecks(connection: RTCPeerConnection): Promise<void> {
  const candidates = parse(connection.remoteDescription?.sdp ?? '').media[0]?.candidates ?? [];
  // A candidate with a known foundation would be ignored as a duplicate.
  const foundationSuffix = Date.now();
  await Promise.all(
    candidates.map(({ foundation, component, transport, priority, ip, port, type, tcptype }) => {
      const fields = `${foundation}+${foundationSuffix} ${component} ${transport} ${priority} ${ip} ${port}`;
      const candidate = `candidate:${fields} typ ${type}${tcptype ? ` tcptype ${tcptype}` : ''}`;
      return connection.addIceCandidate({ candidate, sdpMLineIndex: 0 });
    }),
  );
}
