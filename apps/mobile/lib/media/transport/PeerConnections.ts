import { MEDIA_SOURCES, type IceServer, type MediaSource, type SubscriberOffer } from '@xinglin/protocol';
import type { WebRtcAdapter } from '../adapters';
import type { LocalStreams } from '../capture/LocalCapture';
import type { RemoteStreams } from './MediaTransport';
import { configureOpus } from './opusSdp';
import { SEND_ENCODINGS } from './simulcast';

const CONFIGURATION: RTCConfiguration = { bundlePolicy: 'max-bundle' };

/** The publishing and the subscribing peer connection of one media session. */
export class PeerConnections {
  readonly publisher: RTCPeerConnection;
  readonly subscriber: RTCPeerConnection;
  screenMid: string | undefined;
  private readonly senders: Map<MediaSource, RTCRtpSender>;
  private readonly sentStreams = new Map<MediaSource, MediaStream | null>();
  private videoStreams = new Map<string, MediaStream>();

  constructor(
    private readonly webRtc: WebRtcAdapter,
    onFailure: () => void,
  ) {
    this.publisher = webRtc.createPeerConnection(CONFIGURATION);
    this.subscriber = webRtc.createPeerConnection(CONFIGURATION);
    this.senders = new Map(MEDIA_SOURCES.map((source) => [source, this.addSender(source)]));
    for (const connection of [this.publisher, this.subscriber]) {
      connection.addEventListener('connectionstatechange', () => {
        if (connection.connectionState === 'failed') {
          onFailure();
        }
      });
    }
  }

  get isConnected(): boolean {
    return [this.publisher, this.subscriber].every(({ connectionState }) => connectionState === 'connected');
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

  async answerOffer(offer: SubscriberOffer): Promise<{ sdp: string; remoteStreams: RemoteStreams }> {
    await this.subscriber.setRemoteDescription({ type: 'offer', sdp: configureOpus(offer.sdp) });
    const answer = await this.subscriber.createAnswer();
    const sdp = configureOpus(answer.sdp ?? '');
    await this.subscriber.setLocalDescription({ type: 'answer', sdp });
    return { sdp, remoteStreams: this.mapRemoteStreams(offer) };
  }

  async sendStreams(streams: LocalStreams): Promise<void> {
    const replacements = [...this.senders].map(async ([source, sender]) => {
      if (streams[source] !== (this.sentStreams.get(source) ?? null)) {
        this.sentStreams.set(source, streams[source]);
        await sender.replaceTrack(streams[source]?.getTracks()[0] ?? null);
      }
    });
    await Promise.all(replacements);
  }

  close(): void {
    this.videoStreams.forEach((stream) => this.webRtc.releaseStream(stream));
    this.publisher.close();
    this.subscriber.close();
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
