import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type {
  AttachedMediaSession,
  MediaHandles,
  MediaPlan,
  MediaSessionController,
  MediaSessionListener,
  MediaSessionRecord,
  ResumeOptions,
} from '../MediaServer';
import type { JanusClient } from './JanusClient';
import { JanusPublisher } from './JanusPublisher';
import { JanusSubscriber, type FeedSubscription } from './JanusSubscriber';
import type { JanusFeed, JanusMessage, VideoRoomData } from './messages';
import { ensureRoom, listFeeds, type PluginRequester } from './room';

const KEEPALIVE_INTERVAL_MS = 10_000;

/** Controls one participant's Janus session: a publisher handle and a subscriber handle. */
export class JanusSession implements MediaSessionController {
  private readonly queue = pLimit(1);
  private readonly sendRoomRequest: PluginRequester;
  private readonly publisher: JanusPublisher;
  private readonly subscriber: JanusSubscriber;
  /** The feeds of the room whose transports are up, oldest first. */
  private readonly participantIdsByFeedId = new Map<string, string>();
  private readonly keepaliveTimer: NodeJS.Timeout;
  private readonly stopObserving: () => void;
  private plan: MediaPlan | undefined;
  private isDetached = false;

  constructor(
    client: JanusClient,
    private readonly session: MediaSessionRecord,
    private readonly handles: MediaHandles,
    private readonly listener: MediaSessionListener,
    private readonly logger: Logger,
  ) {
    const { sessionId, publisherId, subscriberId } = handles;
    this.sendRoomRequest = (body, jsep) => client.sendPluginRequest(sessionId, publisherId, body, jsep);
    this.publisher = new JanusPublisher(this.sendRoomRequest, session, listener);
    this.subscriber = new JanusSubscriber(
      (body, jsep) => client.sendPluginRequest(sessionId, subscriberId, body, jsep),
      session,
    );
    this.stopObserving = client.observeSession(sessionId, {
      onMessage: (message) => this.handleMessage(message),
      onConnectionLost: () => this.interrupt(),
    });
    this.keepaliveTimer = setInterval(() => {
      client
        .sendRequest({ janus: 'keepalive', session_id: sessionId }, { resolvesOnAck: true })
        .catch((error: unknown) => this.interrupt(error));
    }, KEEPALIVE_INTERVAL_MS);
  }

  async open(offerSdp: string): Promise<AttachedMediaSession> {
    await ensureRoom(this.sendRoomRequest, this.session);
    const answerSdp = await this.publisher.joinRoom(offerSdp);
    const subscriberOffer = await this.subscriber.joinRoom(await this.loadFeeds());
    return { controller: this, handles: this.handles, answerSdp, subscriberOffer };
  }

  async resume(options: ResumeOptions): Promise<AttachedMediaSession> {
    const subscriberOffer = await this.subscriber.resumeNegotiation(await this.loadFeeds(), options);
    const answerSdp = options.offerSdp ? await this.publisher.negotiateOffer(options.offerSdp) : null;
    return { controller: this, handles: this.handles, answerSdp, subscriberOffer };
  }

  applyPlan(plan: MediaPlan): void {
    this.plan = plan;
    this.scheduleSynchronization();
  }

  async acceptAnswer(sdp: string): Promise<void> {
    await this.subscriber.acceptAnswer(sdp);
    this.scheduleSynchronization();
  }

  async requestKeyframes(): Promise<void> {
    this.subscriber.resetSettings();
    this.scheduleSynchronization();
    await this.publisher.requestKeyframe();
  }

  detach(): void {
    this.isDetached = true;
    clearInterval(this.keepaliveTimer);
    this.stopObserving();
    this.publisher.detach();
  }

  private interrupt(error?: unknown): void {
    if (!this.isDetached) {
      this.logger[error ? 'warn' : 'debug'](
        { error, mediaSessionId: this.session.id },
        'Media session interrupted',
      );
      this.detach();
      this.listener.onInterrupted();
    }
  }

  private scheduleSynchronization(): void {
    // A run that is still queued will read the latest plan.
    if (this.queue.pendingCount === 0) {
      this.queue(() => this.synchronizePlan()).catch((error: unknown) => this.interrupt(error));
    }
  }

  private async synchronizePlan(): Promise<void> {
    if (!this.plan || this.isDetached) {
      return;
    }
    await this.publisher.applyPlan(this.plan);
    const offer = await this.subscriber.applySubscriptions(this.resolveFeeds(this.plan));
    if (offer) {
      this.listener.onOffer(offer);
    }
  }

  private resolveFeeds({ subscriptions }: MediaPlan): FeedSubscription[] {
    const newestFeedIds = new Map(
      [...this.participantIdsByFeedId].map(([feedId, participantId]) => [participantId, feedId]),
    );
    return subscriptions.flatMap((subscription) => {
      const feedId = newestFeedIds.get(subscription.participantId);
      return feedId ? [{ ...subscription, feedId }] : [];
    });
  }

  private async loadFeeds(): Promise<JanusFeed[]> {
    const feeds = await listFeeds(this.sendRoomRequest, this.session);
    this.addFeeds(feeds.filter(({ publisher }) => publisher));
    return feeds;
  }

  private addFeeds(feeds: JanusFeed[]): void {
    feeds.forEach(({ id, display }) => this.participantIdsByFeedId.set(id, display ?? ''));
  }

  private handleMessage(message: JanusMessage): void {
    if (['hangup', 'detached', 'timeout'].includes(message.janus)) {
      this.interrupt();
    } else if (message.janus === 'media' && message.receiving === false && this.plan?.trackDirectory) {
      // When the top simulcast layer stops, the recorder needs a keyframe to move to a lower one.
      this.publisher.requestKeyframe().catch((error: unknown) => this.interrupt(error));
    } else if (message.plugindata && message.sender === this.handles.publisherId) {
      this.handleRoomEvent(message.plugindata.data);
    }
  }

  private handleRoomEvent(event: VideoRoomData): void {
    const departedFeedId = event.unpublished ?? event.leaving ?? event.kicked;
    if (event.videoroom === 'talking' || event.videoroom === 'stopped-talking') {
      const participantId =
        event.id === this.session.id
          ? this.session.participantId
          : this.participantIdsByFeedId.get(event.id ?? '');
      if (participantId) {
        this.listener.onSpeaking(participantId, event.videoroom === 'talking');
      }
    } else if (event.publishers) {
      this.addFeeds(event.publishers);
      this.scheduleSynchronization();
    } else if (departedFeedId) {
      this.participantIdsByFeedId.delete(departedFeedId);
      this.scheduleSynchronization();
    }
  }
}
