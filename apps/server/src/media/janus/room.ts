import type { MediaSessionRecord } from '../MediaServer';
import type { PluginResponse } from './JanusClient';
import { ignoreJanusError, JANUS_ERROR_CODES, type JanusFeed, type Jsep } from './messages';

/** Sends a VideoRoom request on one handle. */
export type PluginRequester = (body: object, jsep?: Jsep) => Promise<PluginResponse>;

const ROOM_SETTINGS = {
  // Participants on Pre-join and in the waiting room are publishers too.
  publishers: 300,
  videocodec: 'vp8',
  audiocodec: 'opus',
  opus_fec: true,
  opus_dtx: true,
  // Gives a subscriber something to negotiate before it may receive anything.
  dummy_publisher: true,
  audiolevel_event: true,
  audio_active_packets: 25,
  audio_level_average: 50,
};

export function getRoomName({ meetingId, roomId }: MediaSessionRecord): string {
  return `${meetingId}_${roomId ?? 'main'}`;
}

export function isRoomOfMeeting(roomName: string, meetingId: string): boolean {
  return roomName.startsWith(meetingId);
}

export async function ensureRoom(sendRequest: PluginRequester, session: MediaSessionRecord): Promise<void> {
  const room = getRoomName(session);
  await sendRequest({ request: 'create', room, ...ROOM_SETTINGS }).catch(
    ignoreJanusError(JANUS_ERROR_CODES.roomExists),
  );
}

export async function listFeeds(
  sendRequest: PluginRequester,
  session: MediaSessionRecord,
): Promise<JanusFeed[]> {
  const { data } = await sendRequest({ request: 'listparticipants', room: getRoomName(session) });
  return data.participants ?? [];
}
