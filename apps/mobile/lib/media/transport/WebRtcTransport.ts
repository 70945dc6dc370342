import { hasErrorCode, selectSelf, type MediaNegotiation, type SubscriberOffer } from '@xinglin/protocol';
import pLimit from 'p-limit';
import { getRetryDelayMs } from '../../connection/retryPolicy';
import type { MeetingChannel } from '../../meeting/MeetingChannel';
import { ValueStore, type Unsubscribe } from '../../ValueStore';
import type { WebRtcAdapter } from '../adapters';
import { EMPTY_LOCAL_STREAMS, type LocalStreams } from '../capture/LocalCapture';
import { EMPTY_REMOTE_STREAMS, type MediaTransport, type VisibleTile } from './MediaTransport';
import { PeerConnections } from './PeerConnections';
import { trackSpeakers } from './trackSpeakers';
import { VideoDemandReporter } from './VideoDemandReporter';

interface Session {
  connections: PeerConnections;
  roomId: string | null;
  /** Set once the server has opened the session. */
  id?: string;
}

/** Negotiates with Janus through the server, and keeps one working session for the participant's room. */
export class WebRtcTransport implements MediaTransport {
  readonly remoteStreams = new ValueStore(EMPTY_REMOTE_STREAMS);
  readonly speakingIds = new ValueStore<string[]>([]);
  private readonly demandReporter: VideoDemandReporter;
  private readonly subscriptions: Unsubscribe[];
  private negotiationQueue = pLimit(1);
  private session: Session | undefined;
  private localStreams = EMPTY_LOCAL_STREAMS;
  private originalAudio = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isClosed = false;

  constructor(
    private readonly webRtc: WebRtcAdapter,
    private readonly channel: MeetingChannel,
  ) {
    const { socket } = channel;
    this.demandReporter = new VideoDemandReporter(socket);
    this.subscriptions = [
      ...trackSpeakers(channel, this.speakingIds),
      socket.onConnect(() => {
        this.demandReporter.repeatReport();
        this.recoverSession();
      }),
      channel.onStateChange(() => this.followRoomMove()),
      socket.onSignal('media.interrupted', ({ sessionId }) => {
        if (sessionId === this.session?.id) {
          this.recoverSession();
        }
      }),
      socket.onSignal('media.offer', ({ sessionId, offer }) =>
        this.enqueueStep(async () => {
          if (this.session?.id === sessionId) {
            await this.answerOffer(this.session, sessionId, offer);
          }
        }),
      ),
    ];
  }

  sendStreams(streams: LocalStreams): void {
    const { session } = this;
    this.localStreams = streams;
    session?.connections.sendStreams(streams).catch((error: unknown) => {
      if (session === this.session) {
        this.handleFailure(error);
      }
    });
  }

  setOriginalAudio(originalAudio: boolean): void {
    if (originalAudio !== this.originalAudio) {
      this.originalAudio = originalAudio;
      this.enqueueStep(() => this.session?.connections.applyOriginalAudio(originalAudio));
    }
  }

  registerTile(tile: VisibleTile): Unsubscribe {
    return this.demandReporter.registerTile(tile);
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.discardSession();
  }

  private followRoomMove(): void {
    if (this.session && this.session.roomId !== selectSelf(this.channel.getState()).roomId) {
      this.discardSession();
      this.recoverSession();
    }
  }

  private enqueueStep(step: () => Promise<void> | undefined): void {
    const queue = this.negotiationQueue;
    queue(step).catch((error: unknown) => {
      if (queue === this.negotiationQueue) {
        this.handleFailure(error);
      }
    });
  }

  private handleFailure(error: unknown): void {
    // Losing the server says nothing about the peer connections, which may still be carrying the call.
    if (!hasErrorCode(error, 'network_unavailable', 'timeout', 'internal_error')) {
      this.discardSession();
    }
    clearTimeout(this.retryTimer);
    if (!this.isClosed) {
      const delayMs = this.failureCount === 0 ? 0 : getRetryDelayMs(this.failureCount);
      this.retryTimer = setTimeout(() => this.recoverSession(), delayMs);
      this.failureCount += 1;
    }
  }

  private recoverSession(): void {
    this.enqueueStep(async () => {
      if (!this.isClosed && this.channel.socket.isConnected) {
        await (this.session?.id ? this.resumeSession(this.session, this.session.id) : this.openSession());
        clearTimeout(this.retryTimer);
        this.failureCount = 0;
      }
    });
  }

  private async openSession(): Promise<void> {
    this.session?.connections.close();
    const connections = new PeerConnections(this.webRtc, () => this.recoverSession());
    const session: Session = { connections, roomId: selectSelf(this.channel.getState()).roomId };
    this.session = session;
    const offerSdp = await connections.createOffer(false);
    const negotiation = await this.channel.socket.sendRequest('media.open', { offerSdp });
    session.id = negotiation.sessionId;
    this.sendStreams(this.localStreams);
    await this.applyNegotiation(session, negotiation, offerSdp);
  }

  private async resumeSession(session: Session, sessionId: string): Promise<void> {
    const { connections } = session;
    const offerSdp = connections.isConnected ? undefined : await connections.createOffer(true);
    const request = { sessionId, offerSdp, screenMid: connections.screenMid };
    await this.applyNegotiation(
      session,
      await this.channel.socket.sendRequest('media.resume', request),
      offerSdp,
    );
  }

  private async applyNegotiation(
    session: Session,
    negotiation: MediaNegotiation,
    offerSdp?: string,
  ): Promise<void> {
    const { sessionId, answerSdp, subscriberOffer, iceServers } = negotiation;
    session.connections.setIceServers(iceServers);
    await Promise.all([
      offerSdp && answerSdp
        ? session.connections.applyPublisherAnswer(offerSdp, answerSdp, this.originalAudio)
        : undefined,
      this.answerOffer(session, sessionId, subscriberOffer),
    ]);
  }

  private async answerOffer(session: Session, sessionId: string, offer: SubscriberOffer): Promise<void> {
    const { sdp, remoteStreams } = await session.connections.answerOffer(offer);
    if (session === this.session) {
      const acknowledged = this.channel.socket.sendRequest('media.answer', { sessionId, sdp });
      this.remoteStreams.setValue(remoteStreams);
      await acknowledged;
    }
  }

  private discardSession(): void {
    // An operation on a closed peer connection never settles, so its queue cannot be used again.
    this.negotiationQueue.clearQueue();
    this.negotiationQueue = pLimit(1);
    this.session?.connections.close();
    this.session = undefined;
    this.remoteStreams.setValue(EMPTY_REMOTE_STREAMS);
  }
}
