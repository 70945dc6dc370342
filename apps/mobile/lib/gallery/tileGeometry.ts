import type { Frame, Size } from '../geometry';

export const TILE_GAP = 6;
const PHONE_PAGE_SIZE = 4;
const TABLET_PAGE_SIZE = 9;
// Slightly upright, because a wide tile cuts off the head in the video from an upright phone.
const TARGET_ASPECT_RATIO = 0.9;

export interface TileCell {
  participantId: string;
  frame: Frame;
}

export function getPageSize(isTablet: boolean): number {
  return isTablet ? TABLET_PAGE_SIZE : PHONE_PAGE_SIZE;
}

/** How far the most distorted tile is from `TARGET_ASPECT_RATIO`. */
function getDistortion(tileCount: number, rowCount: number, { width, height }: Size): number {
  const columnCounts = [Math.floor(tileCount / rowCount), Math.ceil(tileCount / rowCount)];
  const aspectRatios = columnCounts.map((columnCount) => width / columnCount / (height / rowCount));
  return Math.max(...aspectRatios.map((ratio) => Math.abs(Math.log(ratio / TARGET_ASPECT_RATIO))));
}

/** The row count that crops the video least. A tablet's full page is always three by three. */
function getRowCount(tileCount: number, area: Size): number {
  if (tileCount === TABLET_PAGE_SIZE) {
    return Math.sqrt(TABLET_PAGE_SIZE);
  }
  const distortions = Array.from({ length: tileCount }, (_, index) =>
    getDistortion(tileCount, index + 1, area),
  );
  return distortions.indexOf(Math.min(...distortions)) + 1;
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
