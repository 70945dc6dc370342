import type { Size } from '@xinglin/protocol';

export const TILE_GAP = 6;
const PHONE_PAGE_SIZE = 4;
const TABLET_PAGE_SIZE = 9;
// Slightly upright, because a wide tile cuts off the head in the video from an upright phone.
const TARGET_ASPECT_RATIO = 0.9;
const MAX_COVER_ASPECT_RATIO = 1.7;

export interface TileCell {
  participantId: string;
  frame: Size & { left: number; top: number };
}

export function getPageSize(isTablet: boolean): number {
  return isTablet ? TABLET_PAGE_SIZE : PHONE_PAGE_SIZE;
}

/**
 * Covering a wide tile would leave only the middle third of the video from an upright phone. Contained, that
 * video is complete, and a 16:9 one still has nearly the tile's height.
 */
export function getVideoFit({ width, height }: Size): 'cover' | 'contain' {
  return width / height > MAX_COVER_ASPECT_RATIO ? 'contain' : 'cover';
}

/** How far the most distorted tile is from `TARGET_ASPECT_RATIO`. */
function getDistortion(tileCount: number, rowCount: number, { width, height }: Size): number {
  const columnCounts = [Math.floor(tileCount / rowCount), Math.ceil(tileCount / rowCount)];
  const aspectRatios = columnCounts.map((columnCount) => width / columnCount / (height / rowCount));
  return Math.max(...aspectRatios.map((ratio) => Math.abs(Math.log(ratio / TARGET_ASPECT_RATIO))));
}

/** The row count that crops the video least. In an upright area, two tiles are always stacked. */
function getRowCount(tileCount: number, area: Size): number {
  let rowCount = area.height >= area.width ? Math.min(tileCount, 2) : 1;
  while (
    rowCount < tileCount &&
    getDistortion(tileCount, rowCount + 1, area) < getDistortion(tileCount, rowCount, area)
  ) {
    rowCount += 1;
  }
  return rowCount;
}

/** Fills the area with no empty cell. When rows differ, the upper ones hold fewer and wider tiles. */
export function layOutTiles(participantIds: string[], area: Size): TileCell[] {
  const rowCount = getRowCount(participantIds.length, area);
  const height = (area.height - TILE_GAP * (rowCount - 1)) / rowCount;
  const remainingIds = [...participantIds];
  return Array.from({ length: rowCount }).flatMap((_row, rowIndex) => {
    const columnCount = Math.floor((participantIds.length + rowIndex) / rowCount);
    const width = (area.width - TILE_GAP * (columnCount - 1)) / columnCount;
    return remainingIds.splice(0, columnCount).map((participantId, columnIndex) => ({
      participantId,
      frame: { left: columnIndex * (width + TILE_GAP), top: rowIndex * (height + TILE_GAP), width, height },
    }));
  });
}

export function findNearestCellIndex(cells: TileCell[], x: number, y: number): number {
  const distances = cells.map(({ frame: { left, top, width, height } }) =>
    Math.hypot(Math.max(left - x, 0, x - left - width), Math.max(top - y, 0, y - top - height)),
  );
  return distances.indexOf(Math.min(...distances));
}
