import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { MEDIA_SOURCES, type MediaSource } from '@xinglin/protocol';
import type { MediaPlan, MediaSessionRecord } from '../MediaServer';
import type { PluginRequester } from './room';
import { getRoomName } from './room';

export function getSourceMid(source: MediaSource): string {
  return String(MEDIA_SOURCES.indexOf(source));
}

/** The handle on which a participant sends. */
export class JanusPublisher {
  // `undefined` means unknown, as after a resume.
  private appliedSources: string | undefined;
  private appliedTrackDirectory: string | null | undefined;

  constructor(
    private readonly sendRequest: PluginRequester,
    private readonly session: MediaSessionRecord,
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
    // Janus opens files only when `record` changes to true. It appends `-audio-0.mjr` or `-video-N.mjr`.
    await this.sendRequest({ request: 'configure', record: false });
    if (trackDirectory) {
      const filename = path.join(trackDirectory, `${this.session.participantId}_${randomUUID()}`);
      await this.sendRequest({ request: 'configure', record: true, filename });
    }
    this.appliedTrackDirectory = trackDirectory;
  }
}
