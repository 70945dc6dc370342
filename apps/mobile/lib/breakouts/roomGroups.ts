import type { BreakoutRoom, MeetingState } from '@xinglin/protocol';
import { splitIntoChunks } from '../collections';
import { t } from '../i18n';
import { formatParticipantName } from '../participants/roster';
import { formatRoomName } from './roomName';

// A multiple of the usual counts of names in a line, so that a cell seldom ends in a short line.
const MEMBERS_PER_CELL = 12;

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

/** A part of a group's card. */
export interface RoomCell {
  key: string;
  group: RoomGroup;
  members: RoomMember[];
  isFirst: boolean;
  isLast: boolean;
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

/** Splits each group into the cells of a virtualized list. A group without members has one cell. */
export function splitIntoCells(groups: RoomGroup[]): RoomCell[] {
  return groups.flatMap((group) => {
    const chunks = group.members.length === 0 ? [[]] : splitIntoChunks(group.members, MEMBERS_PER_CELL);
    return chunks.map((members, index) => ({
      key: `${group.room?.id ?? 'main'}:${index}`,
      group,
      members,
      isFirst: index === 0,
      isLast: index === chunks.length - 1,
    }));
  });
}
