// The directive lets the app call these functions on its UI thread during a gesture. Elsewhere it has no effect.
'worklet';

export interface Size {
  width: number;
  height: number;
}

/** In page coordinates, [0, 0] is the top-left corner of the unrotated page and [1, 1] the bottom-right. */
export type Point = [x: number, y: number];

/** Degrees clockwise. */
export type PageRotation = 0 | 90 | 180 | 270;

/** A rectangle in page coordinates, and the rotation with which it is shown. */
export interface Viewport extends Size {
  x: number;
  y: number;
  rotation: PageRotation;
}

/** In view pixels: the page is drawn `width` by `height`, centred on the centre point, then rotated about it. */
export interface PageTransform extends Size {
  centerX: number;
  centerY: number;
  rotation: PageRotation;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function rotatePoint([x, y]: Point, degrees: number): Point {
  const cosine = Math.round(Math.cos((degrees * Math.PI) / 180));
  const sine = Math.round(Math.sin((degrees * Math.PI) / 180));
  return [x * cosine - y * sine, x * sine + y * cosine];
}

export function rotateSize({ width, height }: Size, rotation: PageRotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function toViewPoint(transform: PageTransform, [x, y]: Point): Point {
  const offset = rotatePoint([(x - 0.5) * transform.width, (y - 0.5) * transform.height], transform.rotation);
  return [transform.centerX + offset[0], transform.centerY + offset[1]];
}

/** A view point outside the page maps to the nearest point of the page. */
export function toPagePoint(transform: PageTransform, [x, y]: Point): Point {
  const offset = rotatePoint([x - transform.centerX, y - transform.centerY], -transform.rotation);
  return [
    clampNumber(offset[0] / transform.width + 0.5, 0, 1),
    clampNumber(offset[1] / transform.height + 0.5, 0, 1),
  ];
}

function constrainCenter(center: number, pageLength: number, viewLength: number): number {
  const maxOffset = Math.max(0, pageLength - viewLength) / 2;
  return clampNumber(center, viewLength / 2 - maxOffset, viewLength / 2 + maxOffset);
}

/** On each axis, centres a page that is smaller than the view, and leaves no margin beside a larger one. */
export function constrainTransform(transform: PageTransform, viewSize: Size): PageTransform {
  const { width, height } = rotateSize(transform, transform.rotation);
  return {
    ...transform,
    centerX: constrainCenter(transform.centerX, width, viewSize.width),
    centerY: constrainCenter(transform.centerY, height, viewSize.height),
  };
}

/** Shows the whole viewport as large as possible. A view of another shape also shows what lies beside it. */
export function fitViewport(viewport: Viewport, pageSize: Size, viewSize: Size): PageTransform {
  const { rotation } = viewport;
  const region = rotateSize(
    { width: viewport.width * pageSize.width, height: viewport.height * pageSize.height },
    rotation,
  );
  const scale = Math.min(viewSize.width / region.width, viewSize.height / region.height);
  const page = { width: pageSize.width * scale, height: pageSize.height * scale, rotation };
  const [offsetX, offsetY] = toViewPoint({ ...page, centerX: 0, centerY: 0 }, [
    viewport.x + viewport.width / 2,
    viewport.y + viewport.height / 2,
  ]);
  return constrainTransform(
    { ...page, centerX: viewSize.width / 2 - offsetX, centerY: viewSize.height / 2 - offsetY },
    viewSize,
  );
}

/** The part of the page that a view shows; the inverse of `fitViewport`. */
export function getVisibleViewport(transform: PageTransform, viewSize: Size): Viewport {
  const [startX, startY] = toPagePoint(transform, [0, 0]);
  const [endX, endY] = toPagePoint(transform, [viewSize.width, viewSize.height]);
  return {
    x: Math.min(startX, endX),
    y: Math.min(startY, endY),
    width: Math.abs(endX - startX),
    height: Math.abs(endY - startY),
    rotation: transform.rotation,
  };
}
