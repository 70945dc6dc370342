import type {
  AttachedMediaSession,
  MediaPlan,
  MediaServer,
  MediaSessionRecord,
} from '../../apps/server/src/media/MediaServer';
import { EMPTY_MEDIA_PLAN } from '../../apps/server/src/media/plan';

const EMPTY_SDP = 'v=0\r\n';

/** Forwards no media. It keeps each open session's latest plan, which tests can read. */
export class FakeMediaServer implements MediaServer {
  private readonly sessionsById = new Map<string, MediaSessionRecord & { plan: MediaPlan }>();

  /** `undefined` when the participant has no open session. */
  getPlan(participantId: string): MediaPlan | undefined {
    return [...this.sessionsById.values()].findLast((session) => session.participantId === participantId)
      ?.plan;
  }

  async listAvailableInstanceIds(): Promise<string[]> {
    return ['fake'];
  }

  async openSession(record: MediaSessionRecord): Promise<AttachedMediaSession> {
    const session = { ...record, plan: EMPTY_MEDIA_PLAN };
    this.sessionsById.set(session.id, session);
    return {
      handles: { sessionId: 1, publisherId: 2, subscriberId: 3 },
      answerSdp: EMPTY_SDP,
      subscriberOffer: { sdp: EMPTY_SDP, streams: [] },
      controller: {
        applyPlan(plan) {
          session.plan = plan;
        },
        async acceptAnswer() {},
        async requestKeyframes() {},
        detach() {},
      },
    };
  }

  resumeSession(record: MediaSessionRecord): Promise<AttachedMediaSession> {
    return this.openSession(record);
  }

  async stopRecording(): Promise<void> {}

  async closeSession({ id }: MediaSessionRecord): Promise<void> {
    this.sessionsById.delete(id);
  }

  async closeMeeting(): Promise<void> {}

  disconnect(): void {}
}
