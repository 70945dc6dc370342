import { selectSelf } from '@xinglin/protocol';
import pLimit from 'p-limit';
import { getRetryDelayMs } from '../../connection/retryPolicy';
import { isTransientError } from '../../errorMessages';
import type { MeetingChannel } from '../../meeting/MeetingChannel';
import { ValueStore, type Unsubscribe } from '../../ValueStore';
import type { WebRtcAdapter } from '../adapters';
import { EMPTY_LOCAL_STREAMS, type LocalStreams } from '../capture/LocalCapture';
import { EMPTY_REMOTE_STREAMS } from './MediaTransport';
import { NegotiatedSession } from './NegotiatedSession';
import type { PeerConnections } from './PeerConnections';
import { selectRecoveryAction } from './recoveryPolicy';

/** Keeps one working media session for the participant's room. */
export class SessionSupervisor {
  readonly remoteStreams = new ValueStore(EMPTY_REMOTE_STREAMS);
  private readonly subscriptions: Unsubscribe[];
  private negotiationQueue = pLimit(1);
  private session: NegotiatedSession | undefined;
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
    // The first offer is prepared while the socket connects.
    this.session = this.createSession();
    this.subscriptions = [
      socket.status.subscribe(() => this.followSocketStatus()),
      channel.onStateChange(() => this.followRoomMove()),
      socket.onSignal('media.interrupted', ({ sessionId }) =>
        this.enqueueSessionStep(sessionId, (session) => {
          session.connectionId = undefined;
          this.recoverSession();
        }),
      ),
      socket.onSignal('media.offer', ({ sessionId, offer }) =>
        this.enqueueSessionStep(sessionId, (session) => session.answerOffer(sessionId, offer)),
      ),
    ];
  }

  get connections(): PeerConnections | undefined {
    return this.session?.connections;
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
      this.enqueueStep(() => this.connections?.applyOriginalAudio(originalAudio));
    }
  }

  restartIce(): void {
    if (this.session) {
      this.session.needsIceRestart = true;
      this.recoverSession();
    }
  }

  checkConnectivity(): void {
    this.session?.trackConnectivity();
    if (!this.session || !this.channel.socket.isConnected || this.negotiationQueue.activeCount > 0) {
      return;
    }
    const action = selectRecoveryAction(this.session.recoveryInput, Date.now());
    if (action === 'restartIce') {
      this.restartIce();
    } else if (action === 'reopen') {
      this.discardSession();
      this.recoverSession();
    }
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.discardSession();
  }

  private followSocketStatus(): void {
    // Someone who is shown "Disconnected" must not still be heard.
    if (this.channel.socket.status.getValue() === 'disconnected') {
      this.discardSession();
    }
    this.recoverSession();
  }

  private followRoomMove(): void {
    if (this.session && this.session.roomId !== selectSelf(this.channel.getState()).roomId) {
      this.discardSession();
      this.recoverSession();
    }
  }

  private enqueueStep(step: () => Promise<void> | void): void {
    const queue = this.negotiationQueue;
    queue(step).catch((error: unknown) => {
      if (queue === this.negotiationQueue) {
        this.handleFailure(error);
      }
    });
  }

  private enqueueSessionStep(
    sessionId: string,
    step: (session: NegotiatedSession) => Promise<void> | void,
  ): void {
    this.enqueueStep(() => (this.session?.id === sessionId ? step(this.session) : undefined));
  }

  private handleFailure(error: unknown): void {
    // Losing the server says nothing about the peer connections, which may still be carrying the call.
    if (this.session && isTransientError(error)) {
      this.session.connectionId = undefined;
    } else {
      this.discardSession();
    }
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.recoverSession(), getRetryDelayMs(this.failureCount));
    this.failureCount += 1;
  }

  /** Idempotent: it negotiates only if the session is missing, or needs a new socket or an ICE restart. */
  private recoverSession(): void {
    this.enqueueStep(async () => {
      const { session } = this;
      const { socket } = this.channel;
      const isCurrent = session?.connectionId === socket.connectionId && !session?.needsIceRestart;
      if (this.isClosed || !socket.isConnected || isCurrent) {
        return;
      }
      // Janus cannot restart ICE on a peer connection that never connected.
      await (session?.id && session.hasConnected
        ? session.resume(session.id, this.originalAudio)
        : this.openSession());
      this.failureCount = 0;
    });
  }

  private createSession(): NegotiatedSession {
    const { roomId } = selectSelf(this.channel.getState());
    return new NegotiatedSession(this.webRtc, this.channel.socket, roomId, (streams) =>
      this.remoteStreams.setValue(streams),
    );
  }

  private openSession(): Promise<void> {
    if (!this.session || this.session.hasRequestedOpen) {
      this.session?.connections.close();
      this.session = this.createSession();
    }
    this.sendStreams(this.localStreams);
    return this.session.open(this.originalAudio);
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
