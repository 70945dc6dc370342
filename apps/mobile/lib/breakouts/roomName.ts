import type { BreakoutRoom, BreakoutState } from '@xinglin/protocol';
import { t } from '../i18n';

export function selectRoom({ breakout }: BreakoutState, roomId: string | null): BreakoutRoom | null {
  return breakout?.rooms.find(({ id }) => id === roomId) ?? null;
}

export function formatRoomName({ name }: BreakoutRoom): string {
  return t('breakouts.roomName', { name });
}

/** The localized name of a room. A `roomId` of `null` is the main room. */
export function selectRoomName(state: BreakoutState, roomId: string | null): string {
  const room = selectRoom(state, roomId);
  return room ? formatRoomName(room) : t('breakouts.mainRoom');
}
