import type { Frame, Size } from '../geometry';

export const TILE_GAP = 6;

export function getPageSize(isTablet: boolean): number {
  return isTablet ? 9 : 4;
}

function getRowCount(tileCount: number, { width, height }: Size): number {
  const longSideCount = Math.ceil(Math.sqrt(tileCount));
  if (height >= width) {
    return longSideCount;
  }
  // Two rows on a phone held sideways would crop every face.
  return width > 2.4 * height && tileCount <= 4 ? 1 : Math.ceil(tileCount / longSideCount);
}

/** Fills the area with no empty cell. When rows differ, the upper ones hold fewer and wider tiles. */
export function layOutTiles(tileCount: number, area: Size): Frame[] {
  const rowCount = getRowCount(tileCount, area);
  const height = (area.height - TILE_GAP * (rowCount - 1)) / rowCount;
  return Array.from({ length: rowCount }).flatMap((_row, rowIndex) => {
    const columnCount = Math.floor((tileCount + rowIndex) / rowCount);
    const width = (area.width - TILE_GAP * (columnCount - 1)) / columnCount;
    return Array.from({ length: columnCount }, (_column, columnIndex) => ({
      left: columnIndex * (width + TILE_GAP),
      top: rowIndex * (height + TILE_GAP),
      width,
      height,
    }));
  });
}
