// Gestures call these functions on the UI thread.
'worklet';

import {
  clampNumber,
  constrainTransform,
  fitViewport,
  FULL_PAGE_VIEWPORT,
  getVisibleViewport,
  type PageRotation,
  type Point,
  type Size,
  type Viewport,
} from '@xinglin/protocol';

const MAX_ZOOM = 16;
const MAX_STEPPED_ZOOM = 8;
/** Allows for rounding in a viewport that shows the whole page. */
const MAX_WHOLE_PAGE_ZOOM = 1.01;

export interface PageLayout {
  pageSize: Size;
  viewSize: Size;
}

export function showWholePage({ rotation }: Viewport): Viewport {
  return { ...FULL_PAGE_VIEWPORT, rotation };
}

/** 1 when the whole page is shown. */
export function getZoom(viewport: Viewport, { pageSize, viewSize }: PageLayout): number {
  const wholePage = fitViewport(showWholePage(viewport), pageSize, viewSize);
  return fitViewport(viewport, pageSize, viewSize).width / wholePage.width;
}

export function isViewportZoomed(viewport: Viewport, layout: PageLayout): boolean {
  return getZoom(viewport, layout) > MAX_WHOLE_PAGE_ZOOM;
}

/** Whether the page is drawn larger than it is laid out. A quarter turn can cause that without any zoom. */
export function isPageMagnified(viewport: Viewport, { pageSize, viewSize }: PageLayout): boolean {
  const layoutWidth = fitViewport(FULL_PAGE_VIEWPORT, pageSize, viewSize).width;
  return fitViewport(viewport, pageSize, viewSize).width / layoutWidth > MAX_WHOLE_PAGE_ZOOM;
}

/** Moves the page by a distance in view pixels, up to its edges. */
export function panViewport(viewport: Viewport, { pageSize, viewSize }: PageLayout, [x, y]: Point): Viewport {
  const transform = fitViewport(viewport, pageSize, viewSize);
  const moved = { ...transform, centerX: transform.centerX + x, centerY: transform.centerY + y };
  return getVisibleViewport(constrainTransform(moved, viewSize), viewSize);
}

/** Scales the page by `factor` about a point of the view, within the zoom limits. */
export function zoomViewport(
  viewport: Viewport,
  layout: PageLayout,
  factor: number,
  [x, y]: Point,
): Viewport {
  const zoom = getZoom(viewport, layout);
  const scale = clampNumber(zoom * factor, 1, MAX_ZOOM) / zoom;
  const { width, height, centerX, centerY, rotation } = fitViewport(
    viewport,
    layout.pageSize,
    layout.viewSize,
  );
  const scaled = {
    rotation,
    width: width * scale,
    height: height * scale,
    centerX: x + (centerX - x) * scale,
    centerY: y + (centerY - y) * scale,
  };
  return getVisibleViewport(constrainTransform(scaled, layout.viewSize), layout.viewSize);
}

/** Doubles the zoom, and returns to the whole page after the last step. */
export function stepZoom(viewport: Viewport, layout: PageLayout): Viewport {
  const { width, height } = layout.viewSize;
  return Math.round(getZoom(viewport, layout)) >= MAX_STEPPED_ZOOM
    ? showWholePage(viewport)
    : zoomViewport(viewport, layout, 2, [width / 2, height / 2]);
}

/** Shows the whole page, a quarter turn further clockwise. */
export function rotateViewport({ rotation }: Viewport): Viewport {
  return { ...FULL_PAGE_VIEWPORT, rotation: ((rotation + 90) % 360) as PageRotation };
}
