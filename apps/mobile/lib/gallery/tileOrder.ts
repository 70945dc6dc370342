import { selectRoomParticipants, type MeetingState } from '@xinglin/protocol';

/** Join order, with the viewer's own tile second so that it is always on the first page. */
export function selectTileOrder(state: MeetingState): string[] {
  const otherIds = selectRoomParticipants(state)
    .map(({ id }) => id)
    .filter((id) => id !== state.selfId);
  return [...otherIds.slice(0, 1), state.selfId, ...otherIds.slice(1)];
}
