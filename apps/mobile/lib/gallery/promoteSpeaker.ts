import type { MeetingState } from '@xinglin/protocol';
import { selectDefaultOrder, selectFixedOrder, selectTileOrder, type DeviceLayout } from './tileOrder';

export interface VisibleRange {
  firstVisibleIndex: number;
  pageSize: number;
}

interface Speakers {
  speakerIds: string[];
  recentSpeakerIds: string[];
}

/**
 * Swaps one speaker who is off screen with the tile on the first page that has been silent longest, so
 * that no other tile moves. Returns the new default order, or `null` if there is no swap to make.
 */
export function promoteSpeaker(
  state: MeetingState,
  layout: DeviceLayout,
  { speakerIds, recentSpeakerIds }: Speakers,
  { firstVisibleIndex, pageSize }: VisibleRange,
): string[] | null {
  const order = selectTileOrder(state, layout);
  const fixedCount = selectFixedOrder(state, layout).length;
  const visibleIds = order.slice(firstVisibleIndex, firstVisibleIndex + pageSize);
  const promotedId = order.slice(pageSize).find((id) => speakerIds.includes(id) && !visibleIds.includes(id));
  const replaceableIds = order
    .slice(fixedCount, pageSize)
    .filter((id) => id !== state.selfId && !speakerIds.includes(id));
  const replacedId = [...new Set([...recentSpeakerIds, ...replaceableIds])].findLast((id) =>
    replaceableIds.includes(id),
  );
  if (!promotedId || !replacedId) {
    return null;
  }
  const swaps = { [promotedId]: replacedId, [replacedId]: promotedId };
  return selectDefaultOrder(state, layout).map((id) => swaps[id] ?? id);
}
