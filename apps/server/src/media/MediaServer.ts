import type { MediaNegotiation, MediaSource, RequestPayloads, SubscriberOffer } from '@xinglin/protocol';

export interface MediaSessionRecord {
  id: string;
  participantId: string;
  meetingId: string;
  roomId: string | null;
  instanceId: string;
  /** `null` until the media server has opened the session. */
  handles: MediaHandles | null;
}

export interface MediaHandles {
  sessionId: number;
  publisherId: number;
  subscriberId: number;
}

export interface Subscription {
  participantId: string;
  source: MediaSource;
  spatialLayer: number;
  isFrameRateHalved?: boolean;
  minPlayoutDelayMs?: number;
}

/** What the media server should be doing for one participant. */
export interface MediaPlan {
  allowedSources: MediaSource[];
  subscriptions: Subscription[];
  /** The directory to which the participant's tracks are recorded. */
  trackDirectory: string | null;
}

export interface MediaSessionListener {
  onOffer(offer: SubscriberOffer): void;
  onSpeaking(participantId: string, speaking: boolean): void;
  /** The media server did not create the participant's tracks in the plan's `trackDirectory`. */
  onRecordingFailed(error: unknown): void;
  /** The controller has stopped working. The session itself may still be resumable. */
  onInterrupted(): void;
}

export interface MediaSessionController {
  /** Idempotent. The controller converges on the latest plan. */
  applyPlan(plan: MediaPlan): void;
  acceptAnswer(sdp: string): Promise<void>;
  requestKeyframes(): Promise<void>;
  /** Gives up control and leaves the media flowing. */
  detach(): void;
}

export interface AttachedMediaSession extends Pick<MediaNegotiation, 'answerSdp' | 'subscriberOffer'> {
  controller: MediaSessionController;
  handles: MediaHandles;
}

export type ResumeOptions = Omit<RequestPayloads['media.resume'], 'sessionId'>;

export interface MediaServer {
  listAvailableInstanceIds(): Promise<string[]>;
  /** A new session sends and receives nothing until a plan allows it. */
  openSession(
    session: MediaSessionRecord,
    offerSdp: string,
    listener: MediaSessionListener,
  ): Promise<AttachedMediaSession>;
  resumeSession(
    session: MediaSessionRecord,
    options: ResumeOptions,
    listener: MediaSessionListener,
  ): Promise<AttachedMediaSession>;
  /** For a session that no process controls. */
  stopRecording(session: MediaSessionRecord): Promise<void>;
  closeSession(session: MediaSessionRecord): Promise<void>;
  closeMeeting(meetingId: string): Promise<void>;
  disconnect(): void;
}
