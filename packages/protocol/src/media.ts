import { array, number, object, string, type InferType } from 'yup';
import { flagField, idField } from './fields';
import { emptyPayloadSchema } from './messages';

const MAX_PUBLISHER_SDP_LENGTH = 32_000;
const MAX_SUBSCRIBER_SDP_LENGTH = 200_000;
export const MAX_VIDEO_SUBSCRIPTION_COUNT = 12;

export type MediaErrorCode = 'media_unavailable' | 'media_session_closed';

/** The m-lines of a publisher's offer, in order. The mid of each is its index. */
export const MEDIA_SOURCES = ['microphone', 'camera', 'screen'] as const;
export type MediaSource = (typeof MEDIA_SOURCES)[number];

const REPORTED_LINK_STATUSES = ['good', 'weak', 'cameraPaused'] as const;
export type ReportedLinkStatus = (typeof REPORTED_LINK_STATUSES)[number];
/** `silent` means that the participant's heartbeats have stopped, although their socket is still open. */
export type LinkStatus = ReportedLinkStatus | 'silent';
/** A status that is not repeated within this time returns to `good`. */
export const LINK_STATUS_LIFETIME_MS = 12_000;

const subscriberSdpField = string().strict().max(MAX_SUBSCRIBER_SDP_LENGTH);
const publisherSdpField = string().strict().max(MAX_PUBLISHER_SDP_LENGTH);

const videoDemandSchema = object({
  participantId: idField,
  spatialLayer: number().strict().required().integer().min(0).max(2),
  isFrameRateHalved: flagField.optional(),
  minPlayoutDelayMs: number().strict().integer().min(0).max(1000),
});
/** A camera that the client shows, and the simulcast layer it asks for; 0 is the lowest. */
export type VideoDemand = InferType<typeof videoDemandSchema>;

export const mediaRequestSchemas = {
  'media.open': object({ offerSdp: publisherSdpField.required() }),
  /** Takes over a session from an earlier socket. `offerSdp` restarts ICE on both connections. */
  'media.resume': object({
    sessionId: idField,
    offerSdp: publisherSdpField,
    screenMid: string().strict().max(8),
    lastAnswerSdp: subscriberSdpField,
  }),
  'media.answer': object({
    sessionId: idField,
    sdp: subscriberSdpField.required(),
  }),
  'media.setVideoDemand': object({
    cameras: array(videoDemandSchema.required()).required().max(MAX_VIDEO_SUBSCRIPTION_COUNT),
    isScreenPaused: flagField.optional(),
  }),
  /** For the video that the participant sends and receives. */
  'media.requestKeyframes': emptyPayloadSchema,
  'connection.heartbeat': object({ linkStatus: string().required().oneOf(REPORTED_LINK_STATUSES) }),
};

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export interface SubscribedStream {
  mid: string;
  participantId: string;
  source: MediaSource;
}

export interface SubscriberOffer {
  sdp: string;
  streams: SubscribedStream[];
}

export interface MediaNegotiation {
  sessionId: string;
  /** The answer to `offerSdp`, if the request had one. */
  answerSdp: string | null;
  subscriberOffer: SubscriberOffer;
  iceServers: IceServer[];
}

export interface MediaRequestResults {
  'media.open': MediaNegotiation;
  'media.resume': MediaNegotiation;
  'media.answer': null;
  'media.setVideoDemand': null;
  'media.requestKeyframes': null;
  'connection.heartbeat': null;
}

export interface MediaSignals {
  'media.offer': { sessionId: string; offer: SubscriberOffer };
  /** The server lost control of the session. The client resumes it or opens another. */
  'media.interrupted': { sessionId: string };
  'media.speaking': { participantId: string; speaking: boolean };
  'connection.linkStatus': { participantId: string; linkStatus: LinkStatus };
}
