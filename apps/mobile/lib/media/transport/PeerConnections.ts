import { MEDIA_SOURCES, type IceServer, type MediaSource, type SubscriberOffer } from '@xinglin/protocol';
import type { WebRtcAdapter } from '../adapters';
import type { LocalStreams } from '../capture/LocalCapture';
import { makeOffererDtlsClient, resumeConnectivityChecks } from './iceLite';
import type { StatsEntry, StatsReading } from './LinkSampler';
import type { RemoteStreams } from './MediaTransport';
import { configureOpus } from './opusSdp';
import type { Connectivity } from './recoveryPolicy';
import { SEND_ENCODINGS } from './simulcast';

const CONFIGURATION: RTCConfiguration = { bundlePolicy: 'max-bundle' };

async function listStats(connection: RTCPeerConnection): Promise<StatsEntry[]> {
  const entries: StatsEntry[] = [];
  (await connection.getStats()).forEach((entry: StatsEntry) => entries.push(entry));
  return entries;
}

/** The publishing and the subscribing peer connection of one media session. */
export class PeerConnections {
  screenMid: string | undefined;
  lastAnswerSdp: string | undefined;
  private readonly connections: Record<'publisher' | 'subscriber', RTCPeerConnection>;
  private readonly senders: Map<MediaSource, RTCRtpSender>;
  private readonly sentTracks = new Map<MediaSource, { track: MediaStreamTrack | null }>();
  private videoStreams = new Map<string, MediaStream>();
  private isClosed = false;

  constructor(
    private readonly webRtc: WebRtcAdapter,
    onStateChange: () => void,
  ) {
    this.connections = {
      publisher: webRtc.createPeerConnection(CONFIGURATION),
      subscriber: webRtc.createPeerConnection(CONFIGURATION),
    };
    this.senders = new Map(MEDIA_SOURCES.map((source) => [source, this.addSender(source)]));
    for (const connection of Object.values(this.connections)) {
      connection.addEventListener('connectionstatechange', () => {
        if (connection.connectionState === 'failed' && !this.isClosed) {
          // If this fails, the ICE restart that follows the socket's return still recovers the session.
          resumeConnectivityChecks(connection).catch(() => undefined);
        }
        onStateChange();
      });
    }
  }

  get connectivity(): Connectivity {
    const states = Object.values(this.connections).map(({ connectionState }) => connectionState);
    if (states.some((state) => ['disconnected', 'failed', 'closed'].includes(state))) {
      return 'interrupted';
    }
    return states.every((state) => state === 'connected') ? 'connected' : 'connecting';
  }

  private get publisher(): RTCPeerConnection {
    this.assertOpen();
    return this.connections.publisher;
  }

  private get subscriber(): RTCPeerConnection {
    this.assertOpen();
    return this.connections.subscriber;
  }

  setIceServers(iceServers: IceServer[]): void {
    this.publisher.setConfiguration({ ...CONFIGURATION, iceServers });
    this.subscriber.setConfiguration({ ...CONFIGURATION, iceServers });
  }

  async createOffer(iceRestart: boolean): Promise<string> {
    const { sdp = '' } = await this.publisher.createOffer({ iceRestart });
    return configureOpus(sdp);
  }

  /** The offer is applied only now, so that gathering uses the ICE servers that came with the answer. */
  async applyPublisherAnswer(offerSdp: string, answerSdp: string, originalAudio: boolean): Promise<void> {
    await this.publisher.setLocalDescription({ type: 'offer', sdp: offerSdp });
    await this.publisher.setRemoteDescription({
      type: 'answer',
      sdp: configureOpus(answerSdp, originalAudio),
    });
  }

  /** Janus forwards Opus whatever its parameters, so the last answer is applied again without asking it. */
  async applyOriginalAudio(originalAudio: boolean): Promise<void> {
    const answerSdp = this.publisher.remoteDescription?.sdp;
    if (answerSdp) {
      await this.applyPublisherAnswer(await this.createOffer(false), answerSdp, originalAudio);
    }
  }

  async createAnswer(offer: SubscriberOffer): Promise<string> {
    await this.subscriber.setRemoteDescription({
      type: 'offer',
      sdp: makeOffererDtlsClient(configureOpus(offer.sdp)),
    });
    const { sdp = '' } = await this.subscriber.createAnswer();
    return configureOpus(sdp);
  }

  async applyAnswer(offer: SubscriberOffer, sdp: string): Promise<RemoteStreams> {
    this.lastAnswerSdp = sdp;
    await this.subscriber.setLocalDescription({ type: 'answer', sdp });
    return this.mapRemoteStreams(offer);
  }

  async sendStreams(streams: LocalStreams): Promise<void> {
    const replacements = [...this.senders].map(async ([source, sender]) => {
      const request = { track: streams[source]?.getTracks()[0] ?? null };
      if (request.track === (this.sentTracks.get(source)?.track ?? null)) {
        return;
      }
      this.sentTracks.set(source, request);
      await sender.replaceTrack(request.track);
      // The phone's binding resolves even when the replacement has failed.
      if (this.sentTracks.get(source) === request && sender.track !== request.track) {
        throw new Error(`replaceTrack failed for the ${source} sender`);
      }
    });
    await Promise.all(replacements);
  }

  async setUpperLayersActive(isActive: boolean): Promise<void> {
    this.assertOpen();
    const sender = this.senders.get('camera');
    const parameters = sender?.getParameters();
    const changedEncodings = parameters?.encodings.slice(1).filter(({ active }) => active !== isActive);
    if (parameters && changedEncodings?.length) {
      // The phone's binding loses an encoding's fields if it is copied.
      changedEncodings.forEach((encoding) => (encoding.active = isActive));
      await sender?.setParameters(parameters);
    }
  }

  async readStats(): Promise<StatsReading> {
    const [publisher, subscriber] = await Promise.all([
      listStats(this.publisher),
      listStats(this.subscriber),
    ]);
    return { atMs: Date.now(), publisher, subscriber };
  }

  close(): void {
    this.isClosed = true;
    this.videoStreams.forEach((stream) => this.webRtc.releaseStream(stream));
    Object.values(this.connections).forEach((connection) => connection.close());
  }

  /** On Android, a call on a closed peer connection crashes the app. */
  private assertOpen(): void {
    if (this.isClosed) {
      throw new Error('The peer connections are closed');
    }
  }

  private addSender(source: MediaSource): RTCRtpSender {
    const kind = source === 'microphone' ? 'audio' : 'video';
    return this.publisher.addTransceiver(kind, {
      direction: 'sendonly',
      sendEncodings: SEND_ENCODINGS[source],
    }).sender;
  }

  /** A stream keeps its identity across offers for as long as its m-line carries the same source. */
  private mapRemoteStreams({ streams }: SubscriberOffer): RemoteStreams {
    const previousStreams = this.videoStreams;
    const remoteStreams: RemoteStreams = { cameras: {}, screen: null };
    this.videoStreams = new Map();
    this.screenMid = streams.find(({ source }) => source === 'screen')?.mid;
    for (const { mid, receiver } of this.subscriber.getTransceivers()) {
      const subscribed = streams.find((stream) => stream.mid === mid);
      if (!subscribed || subscribed.source === 'microphone') {
        continue;
      }
      const key = JSON.stringify(subscribed);
      const stream = previousStreams.get(key) ?? this.webRtc.createStream([receiver.track]);
      previousStreams.delete(key);
      this.videoStreams.set(key, stream);
      if (subscribed.source === 'screen') {
        remoteStreams.screen = stream;
      } else {
        remoteStreams.cameras[subscribed.participantId] = stream;
      }
    }
    previousStreams.forEach((stream) => this.webRtc.releaseStream(stream));
    return remoteStreams;
  }
}
