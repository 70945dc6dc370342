import type { BreakoutRoom, MeetingState } from '@xinglin/protocol';
import { t } from '../i18n';
import { formatParticipantName } from '../participants/roster';
import { formatRoomName } from './roomName';

export interface RoomMember {
  id: string;
  name: string;
  /** Assigned to a room that has opened, but still in the main room. */
  isAbsent: boolean;
}

export interface RoomGroup {
  /** `null` for those who have no breakout room. */
  room: BreakoutRoom | null;
  title: string;
  members: RoomMember[];
}

/** Lists each admitted participant once: under the breakout room they are in, or else the one assigned. */
export function selectRoomGroups({ breakout, participants, selfId }: MeetingState): RoomGroup[] {
  if (!breakout) {
    return [];
  }
  const isDraft = breakout.status === 'draft';
  const admitted = participants.filter(({ state }) => state === 'admitted');
  return [...breakout.rooms, null].map((room) => ({
    room,
    title: room ? formatRoomName(room) : t(isDraft ? 'breakouts.unassigned' : 'breakouts.mainRoom'),
    members: admitted
      .filter(({ roomId, breakoutRoomId }) => (roomId ?? breakoutRoomId) === (room?.id ?? null))
      .map((participant) => ({
        id: participant.id,
        name: formatParticipantName(participant, selfId),
        isAbsent: !isDraft && room !== null && participant.roomId === null,
      })),
  }));
}
