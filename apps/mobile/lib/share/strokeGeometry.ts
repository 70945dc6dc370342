// Strokes are redrawn on the UI thread while the page moves.
'worklet';

import {
  MAX_STROKE_POINT_COUNT,
  toViewPoint,
  type PageTransform,
  type Point,
  type Size,
} from '@xinglin/protocol';

const COORDINATE_PRECISION = 10_000;

/** SVG path data in view pixels. Each line repeats its first point, so that a single point shows as a dot. */
export function buildPathData(lines: Point[][], transform: PageTransform): string {
  const subpaths = lines.map((points) => {
    const pairs = points.map((point) =>
      toViewPoint(transform, point)
        .map((value) => value.toFixed(1))
        .join(' '),
    );
    return pairs.length > 0 ? `M${pairs[0]}L${pairs.join(' ')}` : '';
  });
  return subpaths.join('') || 'M0 0';
}

/** The lowest point of the stroke that is in view, if any. */
export function findLabelAnchor(
  points: Point[],
  transform: PageTransform,
  viewSize: Size,
): Point | undefined {
  return points
    .map((point) => toViewPoint(transform, point))
    .filter(([x, y]) => x >= 0 && y >= 0 && x <= viewSize.width && y <= viewSize.height)
    .sort((first, second) => second[1] - first[1])[0];
}

/** Thins the points evenly to the protocol's limit, keeping both ends, and rounds them for transmission. */
export function compactPoints(points: Point[]): Point[] {
  const stride = Math.max(1, Math.ceil((points.length - 1) / (MAX_STROKE_POINT_COUNT - 1)));
  const roundCoordinate = (value: number): number =>
    Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION;
  return points
    .filter((_point, index) => index % stride === 0 || index === points.length - 1)
    .map(([x, y]) => [roundCoordinate(x), roundCoordinate(y)]);
}
