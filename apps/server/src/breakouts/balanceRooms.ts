interface RoomGroup<Member> {
  roomId: string;
  members: Member[];
}

/** Groups the participants so that room sizes differ by at most one, reassigning as few as possible. */
export function balanceRooms<Member extends { breakoutRoomId: string | null }>(
  participants: Member[],
  roomIds: string[],
): RoomGroup<Member>[] {
  const getCapacity = (index: number): number => Math.ceil((participants.length - index) / roomIds.length);
  const groups = roomIds
    .map((roomId) => ({ roomId, members: participants.filter((member) => member.breakoutRoomId === roomId) }))
    .sort((first, second) => second.members.length - first.members.length)
    .map(({ roomId, members }, index) => ({ roomId, members: members.slice(0, getCapacity(index)) }));
  const retained = new Set(groups.flatMap(({ members }) => members));
  const unassigned = participants.filter((participant) => !retained.has(participant));
  for (const [index, { members }] of groups.entries()) {
    members.push(...unassigned.splice(0, getCapacity(index) - members.length));
  }
  return groups;
}
