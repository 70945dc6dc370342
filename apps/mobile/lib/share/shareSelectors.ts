import { getAuthorColor, selectParticipant, type MeetingState, type ShareItem } from '@xinglin/protocol';
import type { IconName } from '@/components/ui';
import { t } from '../i18n';

export function selectIsPresenter({ share, selfId }: MeetingState): boolean {
  return share?.presenterId === selfId;
}

/** The items that the viewer presents. */
export function selectOwnItems(state: MeetingState): ShareItem[] {
  return state.share && selectIsPresenter(state) ? state.share.items : [];
}

export function selectPresenterName(state: MeetingState): string {
  return selectParticipant(state, state.share?.presenterId ?? '')?.displayName ?? '';
}

export function selectIsPresenterConnected(state: MeetingState): boolean {
  return selectParticipant(state, state.share?.presenterId ?? '')?.connected ?? false;
}

export function selectOwnColor({ strokes, selfId }: MeetingState): string {
  return getAuthorColor(strokes, selfId);
}

export function getItemIcon(item: ShareItem): IconName {
  if (item.kind === 'screen') {
    return 'smartphone';
  }
  return item.fileKind === 'pdf' ? 'file-text' : 'image';
}

/** Items without a name are numbered when `items` has several. */
export function getItemTitle(item: ShareItem, items: ShareItem[]): string {
  if (item.kind === 'screen') {
    return t('share.screen');
  }
  if (item.fileKind === 'pdf') {
    return item.fileName ?? t('files.document');
  }
  if (item.fileName) {
    return item.fileName.replace(/(.)\.(jpe?g|png|webp|hei[cf])$/i, '$1');
  }
  const title = t('files.photoTitle', { count: item.pageCount });
  const unnamedItems = items.filter((other) => other.kind === 'file' && !other.fileName);
  const number = unnamedItems.findIndex(({ id }) => id === item.id) + 1;
  return unnamedItems.length > 1 ? `${title} ${number}` : title;
}
