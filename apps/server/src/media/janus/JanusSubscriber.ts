import { isDeepStrictEqual } from 'node:util';
import { AppError, MEDIA_SOURCES, type SubscribedStream, type SubscriberOffer } from '@xinglin/protocol';
import { parse } from 'sdp-transform';
import type { MediaSessionRecord, ResumeOptions, Subscription } from '../MediaServer';
import type { PluginResponse } from './JanusClient';
import { getSourceMid } from './JanusPublisher';
import { ignoreJanusError, JANUS_ERROR_CODES, type JanusFeed } from './messages';
import { getRoomName, type PluginRequester } from './room';

// The first m-line holds the dummy publisher's video and is never removed. After an answer without video,
// Janus would stop using RTX, by which the app tells its own packet loss from a sender's.
const DUMMY_MID = '0';
const DUMMY_FEED_VIDEO_MID = '1';
// VP8 simulcast has three temporal layers, and the highest holds every second frame.
const TEMPORAL_LAYERS = { halfRate: 1, fullRate: 2 };
const PLAYOUT_DELAY_UNIT_MS = 10;
// WebRTC's default.
const MAX_PLAYOUT_DELAY_MS = 10_000;

export interface FeedSubscription extends Subscription {
  feedId: string;
}

interface NegotiatedStream extends SubscribedStream {
  feedId: string;
}

/** Fields of Janus's `configure` request. */
interface StreamSettings {
  send: boolean;
  substream: number | undefined;
  temporal: number;
  min_delay: number;
  max_delay: number;
}

function toStreamSettings(subscription: Subscription | undefined): StreamSettings {
  return {
    send: subscription !== undefined,
    substream: subscription?.spatialLayer,
    temporal: subscription?.isFrameRateHalved ? TEMPORAL_LAYERS.halfRate : TEMPORAL_LAYERS.fullRate,
    min_delay: Math.round((subscription?.minPlayoutDelayMs ?? 0) / PLAYOUT_DELAY_UNIT_MS),
    max_delay: MAX_PLAYOUT_DELAY_MS / PLAYOUT_DELAY_UNIT_MS,
  };
}

function isSameStream(stream: NegotiatedStream, subscription: FeedSubscription): boolean {
  return stream.feedId === subscription.feedId && stream.source === subscription.source;
}

function getOfferSdp(response: PluginResponse): string {
  if (!response.jsep) {
    throw new AppError('media_session_closed', 'Janus made no offer for the subscriber');
  }
  return response.jsep.sdp;
}

function readStreamsFromResponse({ data }: PluginResponse): NegotiatedStream[] {
  return (data.streams ?? []).flatMap(
    ({ mid, feed_id: feedId, feed_mid: feedMid, feed_display: participantId }) => {
      const source = MEDIA_SOURCES[Number(feedMid)];
      return feedId && participantId && source ? [{ mid, feedId, participantId, source }] : [];
    },
  );
}

/** With `use_msid`, an m-line names its feed. Only the client knows which video m-line is a screen. */
function readStreamsFromSdp(
  sdp: string,
  feeds: JanusFeed[],
  screenMid: string | undefined,
): NegotiatedStream[] {
  return parse(sdp)
    .media.filter(({ direction }) => direction !== 'inactive')
    .map((media) => {
      const mid = String(media.mid);
      const feedId = media.msid?.split(' ')[0] ?? '';
      const participantId = feeds.find(({ id }) => id === feedId)?.display ?? '';
      const videoSource = mid === screenMid ? 'screen' : 'camera';
      return { mid, feedId, participantId, source: media.type === 'audio' ? 'microphone' : videoSource };
    });
}

/** The handle on which a participant receives. Janus makes the offers, one at a time. */
export class JanusSubscriber {
  private streams: NegotiatedStream[] = [];
  /** What was last requested for each video m-line since it was answered. */
  private readonly settingsByMid = new Map<string, StreamSettings>();
  private isAwaitingAnswer = true;

  constructor(
    private readonly sendRequest: PluginRequester,
    private readonly session: MediaSessionRecord,
  ) {}

  async joinRoom(feeds: JanusFeed[]): Promise<SubscriberOffer> {
    const response = await this.sendRequest({
      request: 'join',
      ptype: 'subscriber',
      room: getRoomName(this.session),
      use_msid: true,
      autoupdate: false,
      streams: [{ feed: feeds.find(({ dummy }) => dummy)?.id, mid: DUMMY_FEED_VIDEO_MID }],
    });
    return this.recordOffer(getOfferSdp(response), readStreamsFromResponse(response));
  }

  async resumeNegotiation(
    feeds: JanusFeed[],
    { offerSdp, screenMid, lastAnswerSdp }: ResumeOptions,
  ): Promise<SubscriberOffer> {
    // Janus makes no offer while it awaits an answer, as it does if its last offer was lost with the socket.
    if (!lastAnswerSdp) {
      throw new AppError('media_session_closed', 'A session cannot be resumed without lastAnswerSdp');
    }
    await this.acceptAnswer(lastAnswerSdp);
    const restart = offerSdp !== undefined;
    const sdp = getOfferSdp(await this.sendRequest({ request: 'configure', update: true, restart }));
    return this.recordOffer(sdp, readStreamsFromSdp(sdp, feeds, screenMid));
  }

  async acceptAnswer(sdp: string): Promise<void> {
    await this.sendRequest({ request: 'start' }, { type: 'answer', sdp });
    this.isAwaitingAnswer = false;
  }

  /** Makes the next `applySubscriptions` configure every video m-line again, which requests keyframes. */
  resetSettings(): void {
    this.settingsByMid.clear();
  }

  /** Takes one step towards `subscriptions`, and returns an offer if the step needs an answer. */
  async applySubscriptions(subscriptions: FeedSubscription[]): Promise<SubscriberOffer | undefined> {
    // On a congested link the answer may arrive only after the video has been reduced.
    await this.applySettings(subscriptions);
    if (this.isAwaitingAnswer) {
      return undefined;
    }
    const unsubscribe = this.streams
      .filter((stream) => !subscriptions.some((subscription) => isSameStream(stream, subscription)))
      .map(({ mid }) => ({ sub_mid: mid }));
    const subscribe = subscriptions
      .filter((subscription) => !this.streams.some((stream) => isSameStream(stream, subscription)))
      .map((added) => ({
        feed: added.feedId,
        mid: getSourceMid(added.source),
        substream: added.spatialLayer,
      }));
    // Doing both in one update reuses an active m-line, which breaks lip sync and shows the previous feed.
    if (unsubscribe.length > 0) {
      unsubscribe.forEach(({ sub_mid: mid }) => this.settingsByMid.delete(mid));
      return this.updateStreams({ unsubscribe });
    }
    return subscribe.length > 0 ? this.updateStreams({ subscribe }) : undefined;
  }

  private async updateStreams(change: object): Promise<SubscriberOffer | undefined> {
    // A feed can leave at any time. The event that reports it causes another attempt.
    const response = await this.sendRequest({ request: 'update', ...change }).catch(
      ignoreJanusError(JANUS_ERROR_CODES.noSuchFeed),
    );
    return response?.jsep && this.recordOffer(response.jsep.sdp, readStreamsFromResponse(response));
  }

  private async applySettings(subscriptions: FeedSubscription[]): Promise<void> {
    const streams = this.streams.flatMap((stream) => {
      const subscription = subscriptions.find((candidate) => isSameStream(stream, candidate));
      const { mid, source } = stream;
      const isUnanswered = this.isAwaitingAnswer && !this.settingsByMid.has(mid);
      const previous = this.settingsByMid.get(mid);
      const settings = toStreamSettings(subscription);
      if (source === 'microphone' || isUnanswered || isDeepStrictEqual(settings, previous)) {
        return [];
      }
      this.settingsByMid.set(mid, settings);
      // `send: true` also requests a keyframe, which only an m-line that starts or resumes needs.
      return [{ mid, ...settings, send: settings.send === previous?.send ? undefined : settings.send }];
    });
    if (streams.length > 0) {
      await this.sendRequest({ request: 'configure', streams });
    }
  }

  private recordOffer(sdp: string, streams: NegotiatedStream[]): SubscriberOffer {
    this.isAwaitingAnswer = true;
    this.streams = streams.filter(({ mid }) => mid !== DUMMY_MID);
    return {
      sdp,
      streams: this.streams.map(({ mid, participantId, source }) => ({ mid, participantId, source })),
    };
  }
}
