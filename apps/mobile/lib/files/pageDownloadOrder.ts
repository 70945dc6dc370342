import {
  getPageUrlPath,
  selectActiveShareItem,
  type FileShareItem,
  type ShareState,
} from '@xinglin/protocol';

function listPreviewPaths({ id, pageIndex, pageCount }: FileShareItem, pageOffsets: number[]): string[] {
  return pageOffsets
    .map((offset) => pageIndex + offset)
    .filter((index) => index >= 0 && index < pageCount)
    .map((index) => getPageUrlPath(id, index, 'preview'));
}

/**
 * The URL paths of the images that a viewer needs, most urgent first. Whatever is one tap of the presenter
 * away comes before the detail image, which takes seconds on a weak link.
 */
export function selectPageDownloadOrder(state: Pick<ShareState, 'share'>): string[] {
  const activeItem = selectActiveShareItem(state);
  const otherTabPaths = (state.share?.items ?? []).flatMap((item) =>
    item.kind === 'file' && item !== activeItem ? listPreviewPaths(item, [0]) : [],
  );
  if (activeItem?.kind !== 'file') {
    return otherTabPaths;
  }
  return [
    ...listPreviewPaths(activeItem, [0, 1, -1]),
    ...otherTabPaths,
    ...listPreviewPaths(activeItem, [2]),
    getPageUrlPath(activeItem.id, activeItem.pageIndex, 'detail'),
    ...listPreviewPaths(activeItem, [3, 4, -2]),
  ];
}
