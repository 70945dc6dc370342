import {
  isModerator,
  isPinningAllowed,
  selectRoomParticipants,
  selectSelf,
  type MeetingState,
} from '@xinglin/protocol';
import type { LocalLayout } from '@/store/layoutSlice';

/** The device's part of the tile order. */
export interface DeviceLayout extends LocalLayout {
  defaultOrder: string[];
}

/** Concatenates the lists, keeping the first occurrence of each participant in the viewer's room. */
export function mergeOrders(state: MeetingState, ...orders: string[][]): string[] {
  const roomParticipantIds = new Set(selectJoinOrder(state));
  return [...new Set(orders.flat())].filter((id) => roomParticipantIds.has(id));
}

export function selectJoinOrder(state: MeetingState): string[] {
  return selectRoomParticipants(state).map(({ id }) => id);
}

/** The stored pins apply while pinning is allowed, to those who are still in the meeting. */
export function selectPinnedIds(state: MeetingState, { pinnedIds }: LocalLayout): string[] {
  if (!isPinningAllowed(state.meeting, selectSelf(state))) {
    return [];
  }
  return pinnedIds.filter((pinnedId) => state.participants.some(({ id }) => id === pinnedId));
}

export function selectOwnOrder(state: MeetingState, { ownOrder }: LocalLayout): string[] {
  const isAllowed = state.meeting.allowOwnLayout || isModerator(selectSelf(state));
  return isAllowed && !state.deployedOrder ? ownOrder : [];
}

export function selectCanArrangeTiles(state: MeetingState): boolean {
  return isModerator(selectSelf(state)) || (state.meeting.allowOwnLayout && !state.deployedOrder);
}

/** Starts as join order with the viewer second, on the first page. Speakers then swap onto that page. */
export function selectDefaultOrder(state: MeetingState, { defaultOrder }: DeviceLayout): string[] {
  const otherIds = selectJoinOrder(state).filter((id) => id !== state.selfId);
  return mergeOrders(state, defaultOrder, otherIds.slice(0, 1), [state.selfId], otherIds);
}

/** The leading tiles, whose positions do not depend on who speaks. */
export function selectFixedOrder(state: MeetingState, layout: LocalLayout): string[] {
  const { spotlightIds, deployedOrder } = state;
  // Join order, unlike the default order, gives every viewer of a deployed layout the same remainder.
  const remainder = deployedOrder ? selectJoinOrder(state) : selectOwnOrder(state, layout);
  return mergeOrders(state, spotlightIds, deployedOrder ?? [], selectPinnedIds(state, layout), remainder);
}

/** In order of precedence: spotlight, deployed order, pins, own order, active speaker. */
export function selectTileOrder(state: MeetingState, layout: DeviceLayout): string[] {
  return mergeOrders(state, selectFixedOrder(state, layout), selectDefaultOrder(state, layout));
}

/** The order that is edited and deployed. It leaves out the spotlight, and the pins, which are private. */
export function selectBaseOrder(state: MeetingState, layout: DeviceLayout): string[] {
  return selectTileOrder({ ...state, spotlightIds: [] }, { ...layout, pinnedIds: [] });
}

/** The large tiles of speaker view: the spotlight, or else the pins, or else the active speaker. */
export function selectStageIds(
  state: MeetingState,
  layout: DeviceLayout,
  recentSpeakerIds: string[],
): string[] {
  const featuredIds = [state.spotlightIds, selectPinnedIds(state, layout)]
    .map((ids) => mergeOrders(state, ids))
    .find((ids) => ids.length > 0);
  return featuredIds ?? mergeOrders(state, recentSpeakerIds, selectTileOrder(state, layout)).slice(0, 1);
}

export function moveTile(order: string[], participantId: string, index: number): string[] {
  const otherIds = order.filter((id) => id !== participantId);
  return [...otherIds.slice(0, index), participantId, ...otherIds.slice(index)];
}
