import { randomUUID } from 'node:crypto';
import { access } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MEDIA_SOURCES, type MediaSource } from '@xinglin/protocol';
import type { MediaPlan, MediaSessionListener, MediaSessionRecord } from '../MediaServer';
import { getRoomName, listFeeds, type PluginRequester } from './room';

// An encoder sends a keyframe only every few minutes. In a recorded track, the interval bounds both the damage
// from a lost packet and the cost of a seek. A screen's keyframes are large, so they are rarer.
const RECORDING_KEYFRAME_INTERVALS: { source: MediaSource; intervalMs: number }[] = [
  { source: 'camera', intervalMs: 10_000 },
  { source: 'screen', intervalMs: 30_000 },
];
const TRACK_CHECK_INTERVAL_MS = 2000;

export function getSourceMid(source: MediaSource): string {
  return String(MEDIA_SOURCES.indexOf(source));
}

/** The handle on which a participant sends. */
export class JanusPublisher {
  // `undefined` means unknown, as after a resume.
  private appliedSources: string | undefined;
  private appliedTrackDirectory: string | null | undefined;
  private recordingTasks: AbortController | undefined;
  private isDetached = false;

  constructor(
    private readonly sendRequest: PluginRequester,
    private readonly session: MediaSessionRecord,
    private readonly listener: MediaSessionListener,
  ) {}

  /** Returns the answer. No packet can arrive before the client has it, so sending is disabled in time. */
  async joinRoom(offerSdp: string): Promise<string | null> {
    const { id, participantId } = this.session;
    const room = getRoomName(this.session);
    await this.sendRequest({ request: 'join', ptype: 'publisher', room, id, display: participantId });
    const answerSdp = await this.negotiateOffer(offerSdp);
    await this.allowSources([]);
    return answerSdp;
  }

  async negotiateOffer(sdp: string): Promise<string | null> {
    const { jsep } = await this.sendRequest(
      { request: 'configure' },
      { type: 'offer', sdp, rid_order: 'lmh' },
    );
    return jsep?.sdp ?? null;
  }

  async applyPlan({ allowedSources, trackDirectory }: MediaPlan): Promise<void> {
    await this.allowSources(allowedSources);
    await this.recordTracks(trackDirectory);
  }

  async requestKeyframe(): Promise<void> {
    await this.sendRequest({ request: 'configure', keyframe: true });
  }

  detach(): void {
    this.isDetached = true;
    this.recordingTasks?.abort();
  }

  private startRecordingTasks(filename: string): void {
    this.recordingTasks = new AbortController();
    const { signal } = this.recordingTasks;
    // A task rejects when it is aborted, or when the handle no longer responds, which the session reports.
    void Promise.allSettled([
      this.verifyTrackFile(`${filename}-audio-0.mjr`, signal),
      ...RECORDING_KEYFRAME_INTERVALS.map(({ source, intervalMs }) =>
        this.requestPeriodicKeyframes(source, intervalMs, signal),
      ),
    ]);
  }

  private async requestPeriodicKeyframes(
    source: MediaSource,
    intervalMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    while (!signal.aborted) {
      await sleep(intervalMs, undefined, { signal, ref: false });
      await this.sendRequest({
        request: 'configure',
        streams: [{ mid: getSourceMid(source), keyframe: true }],
      });
    }
  }

  private async isTransportUp(): Promise<boolean> {
    const feeds = await listFeeds(this.sendRequest, this.session);
    return feeds.some(({ id, publisher }) => id === this.session.id && publisher);
  }

  /** Janus creates the files just after the transport is up, and reports no error when it cannot. */
  private async verifyTrackFile(filePath: string, signal: AbortSignal): Promise<void> {
    let wasTransportUp = false;
    while (!wasTransportUp) {
      wasTransportUp = await this.isTransportUp();
      await sleep(TRACK_CHECK_INTERVAL_MS, undefined, { signal, ref: false });
    }
    await access(filePath).catch((error: unknown) => this.listener.onRecordingFailed(error));
  }

  private async allowSources(allowedSources: MediaSource[]): Promise<void> {
    if (this.appliedSources === allowedSources.join()) {
      return;
    }
    const streams = MEDIA_SOURCES.map((source) => {
      const send = allowedSources.includes(source);
      return { mid: getSourceMid(source), send, keyframe: send && !this.appliedSources?.includes(source) };
    });
    await this.sendRequest({ request: 'configure', streams });
    this.appliedSources = allowedSources.join();
  }

  private async recordTracks(trackDirectory: string | null): Promise<void> {
    if (this.appliedTrackDirectory === trackDirectory) {
      return;
    }
    this.recordingTasks?.abort();
    // Janus opens files only when `record` changes to true. It appends `-audio-0.mjr` or `-video-N.mjr`.
    await this.sendRequest({ request: 'configure', record: false });
    if (trackDirectory) {
      const filename = path.join(trackDirectory, `${this.session.participantId}_${randomUUID()}`);
      await this.sendRequest({ request: 'configure', record: true, filename });
      if (!this.isDetached) {
        this.startRecordingTasks(filename);
      }
    }
    this.appliedTrackDirectory = trackDirectory;
  }
}
