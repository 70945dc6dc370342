import { selectScreenPresenterId, selectSelf } from '@xinglin/protocol';
import type { MeetingChannel } from '../../meeting/MeetingChannel';
import { ValueStore, type ReadableStore, type Unsubscribe } from '../../ValueStore';
import type { WebRtcAdapter } from '../adapters';
import { EMPTY_LOCAL_STREAMS, type LocalStreams } from '../capture/LocalCapture';
import { isLinkWeak } from './linkCondition';
import { LinkSampler, type LinkSample } from './LinkSampler';
import {
  GOOD_MEDIA_HEALTH,
  type LinkQuality,
  type MediaTransport,
  type RemoteStreams,
  type VisibleTile,
} from './MediaTransport';
import { UNAVAILABLE_NOTICE_DELAY_MS } from './recoveryPolicy';
import { SessionSupervisor } from './SessionSupervisor';
import { trackSpeakers } from './trackSpeakers';
import { adaptUplink, INITIAL_UPLINK_STATE, shouldSendUpperLayers } from './uplinkPolicy';
import { hasPausedVideo } from './videoAllocation';
import { VideoDemandReporter } from './VideoDemandReporter';

const SAMPLE_INTERVAL_MS = 1000;
const RECENT_SAMPLE_COUNT = 6;

/** Carries media through Janus, and adapts what it sends and receives to the link. */
export class WebRtcTransport implements MediaTransport {
  readonly remoteStreams: ReadableStore<RemoteStreams>;
  readonly speakingIds = new ValueStore<string[]>([]);
  readonly health = new ValueStore(GOOD_MEDIA_HEALTH);
  private readonly supervisor: SessionSupervisor;
  private readonly demandReporter: VideoDemandReporter;
  private readonly subscriptions: Unsubscribe[];
  private sampler = new LinkSampler();
  private recentSamples: LinkSample[] = [];
  private uplink = INITIAL_UPLINK_STATE;
  private sendsUpperLayers = true;
  private localStreams = EMPTY_LOCAL_STREAMS;
  private unconnectedSinceMs: number | null = null;
  private wasAdmitted = false;

  constructor(
    webRtc: WebRtcAdapter,
    private readonly channel: MeetingChannel,
  ) {
    this.supervisor = new SessionSupervisor(webRtc, channel);
    this.demandReporter = new VideoDemandReporter(channel);
    this.remoteStreams = this.supervisor.remoteStreams;
    const timer = setInterval(() => this.monitorLink(), SAMPLE_INTERVAL_MS);
    this.subscriptions = [
      ...trackSpeakers(channel, this.speakingIds),
      channel.socket.onConnect(() => this.demandReporter.refreshReport()),
      channel.onStateChange(() => this.demandReporter.refreshReport()),
      channel.onStateChange(() => this.sendStreams(this.localStreams)),
      () => clearInterval(timer),
    ];
  }

  sendStreams(streams: LocalStreams): void {
    this.localStreams = streams;
    const state = this.channel.getState();
    this.supervisor.sendStreams({
      microphone: streams.microphone,
      camera: this.uplink.isCameraPaused ? null : streams.camera,
      // Janus discards a screen whose tab is inactive, so sending it would only fill the uplink's queue.
      screen: selectScreenPresenterId(state) === state.selfId ? streams.screen : null,
    });
  }

  setOriginalAudio(originalAudio: boolean): void {
    this.supervisor.setOriginalAudio(originalAudio);
  }

  registerTile(tile: VisibleTile): Unsubscribe {
    return this.demandReporter.registerTile(tile);
  }

  /** What was measured on the previous network no longer applies. */
  restartIce(): void {
    this.sampler = new LinkSampler();
    this.recentSamples = [];
    this.uplink = INITIAL_UPLINK_STATE;
    this.sendStreams(this.localStreams);
    this.demandReporter.resetBudget();
    this.supervisor.restartIce();
  }

  close(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.supervisor.close();
  }

  private monitorLink(): void {
    this.supervisor.checkConnectivity();
    const isConnected = this.supervisor.connections?.connectivity === 'connected';
    const isFailing = !isConnected && this.channel.socket.isConnected;
    this.unconnectedSinceMs = isFailing ? (this.unconnectedSinceMs ?? Date.now()) : null;
    this.publishHealth();
    // The session can close while it is sampled. The next sample then applies to its successor.
    this.sampleLink().catch(() => undefined);
  }

  private async sampleLink(): Promise<void> {
    const reading = await this.supervisor.connections?.readStats();
    const sample = reading && this.sampler.addReading(reading);
    if (sample && this.wasAdmitted) {
      const { microphone, camera } = this.localStreams;
      this.recentSamples = [...this.recentSamples, sample].slice(-RECENT_SAMPLE_COUNT);
      this.uplink = adaptUplink(this.uplink, sample, microphone !== null && camera !== null);
      this.demandReporter.addSample(sample);
      this.sendStreams(this.localStreams);
      this.publishHealth();
      this.sendsUpperLayers = shouldSendUpperLayers(this.sendsUpperLayers, this.recentSamples);
      await this.supervisor.connections?.setUpperLayersActive(this.sendsUpperLayers);
    }
    this.wasAdmitted = selectSelf(this.channel.getState()).state === 'admitted';
  }

  private getQuality(isVideoPaused: boolean): LinkQuality {
    const nowMs = Date.now();
    if (nowMs - (this.unconnectedSinceMs ?? nowMs) >= UNAVAILABLE_NOTICE_DELAY_MS) {
      return 'unavailable';
    }
    if (isVideoPaused) {
      return 'poor';
    }
    return isLinkWeak(this.recentSamples) ? 'weak' : 'good';
  }

  private publishHealth(): void {
    const { allocation } = this.demandReporter;
    const health = {
      quality: this.getQuality(hasPausedVideo(allocation) || this.uplink.isCameraPaused),
      pausedCameraIds: allocation.pausedCameraIds,
      isScreenPaused: allocation.isScreenPaused,
      isOwnCameraPaused: this.uplink.isCameraPaused,
    };
    if (JSON.stringify(health) !== JSON.stringify(this.health.getValue())) {
      this.health.setValue(health);
    }
  }
}
