import { createCanvas, type Canvas, type Image, type SKRSContext2D } from '@napi-rs/canvas';
import {
  clampNumber,
  fitViewport,
  getLabelledStrokes,
  toViewPoint,
  type PageTransform,
  type Stroke,
} from '@xinglin/protocol';
import { drawLabel } from './drawLabel';
import { SHARE_AREA } from './frameLayout';
import type { ScenePage } from './roomStates';

const STROKE_WIDTH = 6;
// Keeps a dark stroke visible on a dark scan.
const HALO_STYLE = { strokeStyle: 'white', lineWidth: STROKE_WIDTH + 3 };
const AUTHOR_LABEL_STYLE = { fontSize: 16, maxWidth: 280 };
const AUTHOR_LABEL_OFFSET = 8;

function drawImage(context: SKRSContext2D, image: Image, transform: PageTransform): void {
  const { centerX, centerY, width, height, rotation } = transform;
  context.save();
  context.translate(centerX, centerY);
  context.rotate((rotation * Math.PI) / 180);
  // `medium` uses mipmaps, without which the small text of a reduced page breaks up.
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, -width / 2, -height / 2, width, height);
  context.restore();
}

function drawStroke(context: SKRSContext2D, { points, color }: Stroke, transform: PageTransform): void {
  context.beginPath();
  // Repeating the first point turns a single point into a dot.
  [...points.slice(0, 1), ...points].forEach((point) => context.lineTo(...toViewPoint(transform, point)));
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const style of [HALO_STYLE, { strokeStyle: color, lineWidth: STROKE_WIDTH }]) {
    Object.assign(context, style).stroke();
  }
}

function drawAuthorLabel(
  context: SKRSContext2D,
  { points, color, authorName }: Stroke,
  transform: PageTransform,
): void {
  const { width, height } = SHARE_AREA;
  const anchor = points
    .map((point) => toViewPoint(transform, point))
    .findLast(([x, y]) => x >= 0 && x <= width && y >= 0 && y <= height);
  if (anchor) {
    const label = drawLabel(authorName, { ...AUTHOR_LABEL_STYLE, fillColor: color });
    context.drawImage(
      label,
      clampNumber(anchor[0] + AUTHOR_LABEL_OFFSET, 0, width - label.width),
      clampNumber(anchor[1] + AUTHOR_LABEL_OFFSET, 0, height - label.height),
    );
  }
}

/** Draws the page as a viewer with a view the size of `SHARE_AREA` saw it. */
export function drawPage(
  { viewport, strokes }: Pick<ScenePage, 'viewport' | 'strokes'>,
  image: Image,
): Canvas {
  const canvas = createCanvas(SHARE_AREA.width, SHARE_AREA.height);
  const context = canvas.getContext('2d');
  const transform = fitViewport(viewport, image, SHARE_AREA);
  drawImage(context, image, transform);
  strokes.forEach((stroke) => drawStroke(context, stroke, transform));
  getLabelledStrokes(strokes).forEach((stroke) => drawAuthorLabel(context, stroke, transform));
  return canvas;
}
