export const VIDEO_ROOM_PLUGIN = 'janus.plugin.videoroom';

export const JANUS_ERROR_CODES = {
  roomExists: 427,
  noSuchFeed: 428,
  noSuchSession: 458,
  noSuchHandle: 459,
} as const;

export interface Jsep {
  type: 'offer' | 'answer';
  sdp: string;
  rid_order?: 'lmh';
}

export interface JanusFeed {
  id: string;
  /** Holds the participant's ID. */
  display?: string;
  dummy?: boolean;
  /** In `listparticipants`, whether the feed's transport is up. */
  publisher?: boolean;
}

export interface JanusSubscriberStream {
  mid: string;
  feed_id?: string;
  feed_mid?: string;
  feed_display?: string;
}

/** The fields of the VideoRoom plugin's responses and events that this server reads. */
export interface VideoRoomData {
  videoroom: string;
  error_code?: number;
  error?: string;
  id?: string;
  publishers?: JanusFeed[];
  participants?: JanusFeed[];
  streams?: JanusSubscriberStream[];
  list?: { room: string }[];
  unpublished?: string;
  leaving?: string;
  kicked?: string;
}

export interface JanusMessage {
  janus: string;
  transaction?: string;
  session_id?: number;
  sender?: number;
  data?: { id: number };
  error?: { code: number; reason: string };
  plugindata?: { data: VideoRoomData };
  jsep?: Jsep;
  mid?: string;
  receiving?: boolean;
}

export interface JanusRequest {
  janus: 'create' | 'attach' | 'claim' | 'destroy' | 'keepalive' | 'message';
  session_id?: number;
  handle_id?: number;
  plugin?: string;
  body?: object;
  jsep?: Jsep;
}

export class JanusError extends Error {
  constructor(
    readonly code: number,
    reason: string,
  ) {
    super(`Janus error ${code}: ${reason}`);
  }
}

/** Returns a rejection handler that rethrows every error but the one with `code`. */
export function ignoreJanusError(code: number): (error: unknown) => undefined {
  return (error) => {
    if (!(error instanceof JanusError && error.code === code)) {
      throw error;
    }
  };
}
