import type { MediaNegotiation, SubscriberOffer } from '@xinglin/protocol';
import type { MeetingSocket } from '../../connection/MeetingSocket';
import type { WebRtcAdapter } from '../adapters';
import type { RemoteStreams } from './MediaTransport';
import { PeerConnections } from './PeerConnections';
import type { RecoveryInput } from './recoveryPolicy';

/** One media session on the server, and the requests that negotiate its peer connections. */
export class NegotiatedSession {
  readonly connections: PeerConnections;
  /** Set once the server has opened the session. */
  id: string | undefined;
  /** The socket through which the server controls the session, if any. */
  connectionId: string | undefined;
  needsIceRestart = false;
  hasConnected = false;
  hasRequestedOpen = false;
  private readonly initialOffer: Promise<string>;
  private negotiatedAtMs = Date.now();
  private iceRestartCount = 0;
  private needsKeyframes = false;

  constructor(
    webRtc: WebRtcAdapter,
    private readonly socket: MeetingSocket,
    readonly roomId: string | null,
    private readonly onRemoteStreams: (streams: RemoteStreams) => void,
  ) {
    this.connections = new PeerConnections(webRtc, () => this.trackConnectivity());
    this.initialOffer = this.connections.createOffer(false);
    // `open` reports a failure, but is not called for a session that is discarded first.
    this.initialOffer.catch(() => undefined);
  }

  get recoveryInput(): RecoveryInput {
    const { negotiatedAtMs, iceRestartCount } = this;
    return { connectivity: this.connections.connectivity, negotiatedAtMs, iceRestartCount };
  }

  async open(originalAudio: boolean): Promise<void> {
    this.hasRequestedOpen = true;
    const offerSdp = await this.initialOffer;
    const negotiation = await this.socket.sendRequest('media.open', { offerSdp });
    await this.applyNegotiation(negotiation, offerSdp, originalAudio);
  }

  async resume(sessionId: string, originalAudio: boolean): Promise<void> {
    const { connections } = this;
    const restartsIce = this.needsIceRestart || connections.connectivity !== 'connected';
    const offerSdp = restartsIce ? await connections.createOffer(true) : undefined;
    const { screenMid, lastAnswerSdp } = connections;
    const request = { sessionId, offerSdp, screenMid, lastAnswerSdp };
    const negotiation = await this.socket.sendRequest('media.resume', request);
    this.needsIceRestart = false;
    await this.applyNegotiation(negotiation, offerSdp, originalAudio);
    if (restartsIce) {
      this.iceRestartCount += 1;
      this.needsKeyframes = true;
    }
  }

  async answerOffer(sessionId: string, offer: SubscriberOffer): Promise<void> {
    const sdp = await this.connections.createAnswer(offer);
    await Promise.all([
      this.socket.sendRequest('media.answer', { sessionId, sdp }),
      this.connections.applyAnswer(offer, sdp).then(this.onRemoteStreams),
    ]);
  }

  /** When an interruption ends, requests keyframes and tells the socket that the link is back. */
  trackConnectivity(): void {
    if (this.connections.connectivity !== 'connected') {
      this.needsKeyframes = this.hasConnected;
      return;
    }
    this.hasConnected = true;
    this.iceRestartCount = 0;
    if (this.needsKeyframes) {
      this.needsKeyframes = false;
      // Resuming the session on a new socket requests them too.
      this.socket.sendRequest('media.requestKeyframes', {}).catch(() => undefined);
      this.socket.retryImmediately();
    }
  }

  private async applyNegotiation(
    { sessionId, answerSdp, subscriberOffer, iceServers }: MediaNegotiation,
    offerSdp: string | undefined,
    originalAudio: boolean,
  ): Promise<void> {
    this.id = sessionId;
    this.connectionId = this.socket.connectionId;
    this.negotiatedAtMs = Date.now();
    this.connections.setIceServers(iceServers);
    await Promise.all([
      this.answerOffer(sessionId, subscriberOffer),
      offerSdp && answerSdp
        ? this.connections.applyPublisherAnswer(offerSdp, answerSdp, originalAudio)
        : undefined,
    ]);
  }
}
