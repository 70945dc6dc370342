import type { Point } from './pageGeometry';

export const MAX_STROKE_POINT_COUNT = 200;
/** Per share, over all of its pages. */
export const MAX_STROKE_COUNT = 300;

/** Each has a contrast of at least 4.5 with the white text of the author's label. */
const STROKE_COLORS = [
  '#2563EB',
  '#C026D3',
  '#C2410C',
  '#15803D',
  '#7C3AED',
  '#0E7490',
  '#DC2626',
  '#A16207',
];

export interface PageReference {
  itemId: string;
  pageIndex: number;
}

export interface Stroke extends PageReference {
  id: string;
  authorId: string;
  authorName: string;
  color: string;
  /** In page coordinates. A single point is a dot. */
  points: Point[];
}

export function isSamePage(first: PageReference, second: PageReference): boolean {
  return first.itemId === second.itemId && first.pageIndex === second.pageIndex;
}

/** The colour of the author's earlier strokes, or else the colour that the fewest strokes have. */
export function getAuthorColor(strokes: Pick<Stroke, 'authorId' | 'color'>[], authorId: string): string {
  const countStrokes = (color: string): number => strokes.filter((stroke) => stroke.color === color).length;
  return (
    strokes.find((stroke) => stroke.authorId === authorId)?.color ??
    STROKE_COLORS.reduce((best, color) => (countStrokes(color) < countStrokes(best) ? color : best))
  );
}

/** The latest stroke of each author, which carries the label with their name. */
export function getLabelledStrokes(pageStrokes: Stroke[]): Stroke[] {
  return [...new Map(pageStrokes.map((stroke) => [stroke.authorId, stroke])).values()];
}
