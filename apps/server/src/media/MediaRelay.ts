import { AppError, type MediaNegotiation, type RequestPayloads } from '@xinglin/protocol';
import pLimit from 'p-limit';
import type { Services } from '../feature';
import { enqueueJob } from '../jobs/job';
import type { Connection } from '../realtime/Connection';
import { createIceServers } from './iceServers';
import type {
  AttachedMediaSession,
  MediaPlan,
  MediaSessionController,
  MediaSessionListener,
  MediaSessionRecord,
  ResumeOptions,
} from './MediaServer';
import { EMPTY_MEDIA_PLAN, planMedia } from './plan';
import { findMediaSession, saveMediaHandles } from './queries';
import { reserveMediaSession } from './service';

function createClosedError(sessionId: string): AppError {
  return new AppError(
    'media_session_closed',
    `Media session ${sessionId} is not the participant's current session`,
  );
}

/** Relays one connection's media negotiation, and keeps its session in step with the meeting's state. */
export class MediaRelay {
  private readonly negotiationQueue = pLimit(1);
  private current: { session: MediaSessionRecord; controller: MediaSessionController } | undefined;
  private videoDemand: RequestPayloads['media.setVideoDemand'] | undefined;
  private plan: MediaPlan = EMPTY_MEDIA_PLAN;
  private isDisconnected = false;

  constructor(
    private readonly services: Services,
    private readonly connection: Connection,
  ) {
    connection.on('stateChange', () => this.reconcileMedia());
    connection.once('disconnect', () => {
      this.isDisconnected = true;
      this.detachSession();
    });
  }

  openSession(offerSdp: string): Promise<MediaNegotiation> {
    return this.negotiationQueue(async () => {
      const { database, mediaServer } = this.services;
      this.detachSession();
      const session = await reserveMediaSession(this.services, this.connection);
      const attached = await mediaServer.openSession(session, offerSdp, this.createListener(session.id));
      if (!(await saveMediaHandles(database, session.id, attached.handles))) {
        attached.controller.detach();
        await mediaServer.closeSession({ ...session, handles: attached.handles });
        throw createClosedError(session.id);
      }
      return this.adoptSession(session, attached);
    });
  }

  resumeSession(sessionId: string, options: ResumeOptions): Promise<MediaNegotiation> {
    return this.negotiationQueue(async () => {
      const { database, mediaServer } = this.services;
      const session = await findMediaSession(database, this.connection.participantId);
      if (session?.id !== sessionId) {
        throw createClosedError(sessionId);
      }
      this.detachSession();
      return this.adoptSession(
        session,
        await mediaServer.resumeSession(session, options, this.createListener(sessionId)),
      );
    });
  }

  async acceptAnswer(sessionId: string, sdp: string): Promise<void> {
    if (this.current?.session.id !== sessionId) {
      throw createClosedError(sessionId);
    }
    await this.current.controller.acceptAnswer(sdp);
  }

  async requestKeyframes(): Promise<void> {
    await this.current?.controller.requestKeyframes();
  }

  setVideoDemand(videoDemand: RequestPayloads['media.setVideoDemand']): void {
    this.videoDemand = videoDemand;
    this.reconcileMedia();
  }

  private reconcileMedia(): void {
    if (!this.current) {
      return;
    }
    const { state, closeReason } = this.connection;
    if (closeReason && closeReason !== 'replaced') {
      // The job that closes the session would do so too, but its worker may be busy or on another host.
      this.services.mediaServer
        .closeSession(this.current.session)
        .catch((error: unknown) => this.services.logger.warn({ error }, 'Closing a media session failed'));
      this.detachSession();
      return;
    }
    this.plan = planMedia({
      state,
      sessionRoomId: this.current.session.roomId,
      videoDemand: this.videoDemand?.cameras ?? null,
      isScreenPaused: this.videoDemand?.isScreenPaused,
      dataDirectory: this.services.config.dataDirectory,
    });
    this.current.controller.applyPlan(this.plan);
  }

  private adoptSession(session: MediaSessionRecord, attached: AttachedMediaSession): MediaNegotiation {
    const { controller, handles, answerSdp, subscriberOffer } = attached;
    this.current = { session: { ...session, handles }, controller };
    if (this.isDisconnected) {
      this.detachSession();
    }
    this.reconcileMedia();
    const iceServers = createIceServers(this.services.config.turn, session.participantId);
    return { sessionId: session.id, answerSdp, subscriberOffer, iceServers };
  }

  private detachSession(): void {
    this.current?.controller.detach();
    this.current = undefined;
    this.plan = EMPTY_MEDIA_PLAN;
  }

  private canHear(participantId: string): boolean {
    return participantId === this.connection.participantId
      ? this.plan.allowedSources.includes('microphone')
      : this.plan.subscriptions.some((subscription) => subscription.participantId === participantId);
  }

  private failRecording(cause: unknown): void {
    const { database, logger } = this.services;
    const { meetingId, state } = this.connection;
    const recordingId = state.recording?.id;
    if (recordingId) {
      logger.error({ error: cause, recordingId }, 'The media server did not write to DATA_DIRECTORY');
      enqueueJob(database, 'fail_recording', { meetingId, recordingId }).catch((error: unknown) =>
        logger.error({ error, recordingId }, 'Enqueuing fail_recording failed'),
      );
    }
  }

  private createListener(sessionId: string): MediaSessionListener {
    const { connection } = this;
    return {
      onOffer: (offer) => connection.sendSignal('media.offer', { sessionId, offer }),
      onInterrupted: () => connection.sendSignal('media.interrupted', { sessionId }),
      onRecordingFailed: (error) => this.failRecording(error),
      onSpeaking: (participantId, speaking) => {
        if (this.canHear(participantId)) {
          connection.sendSignal('media.speaking', { participantId, speaking });
        }
      },
    };
  }
}
