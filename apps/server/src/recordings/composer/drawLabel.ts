import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { FONT_FAMILY, registerFonts } from '../../fonts';
import { FRAME_COLORS } from './frameLayout';

const LINE_HEIGHT_RATIO = 1.5;
const CORNER_RADIUS = 8;

export interface LabelStyle {
  fontSize: number;
  maxWidth: number;
  fillColor: string;
}

export function setTextStyle(context: SKRSContext2D, fontSize: number): void {
  registerFonts();
  context.font = `${fontSize}px "${FONT_FAMILY}", sans-serif`;
  context.fillStyle = FRAME_COLORS.text;
  context.textBaseline = 'middle';
}

function wrapText(text: string, measureWidth: (text: string) => number, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const { segment } of new Intl.Segmenter('zh', { granularity: 'word' }).segment(text)) {
    if (line && measureWidth(line + segment) > maxWidth) {
      lines.push(line);
      line = '';
    }
    line = (line + segment).trimStart();
  }
  return [...lines, line];
}

/** Draws `text` on a rounded rectangle of its own size. A long text wraps, and is never shortened. */
export function drawLabel(text: string, { fontSize, maxWidth, fillColor }: LabelStyle): Canvas {
  const padding = fontSize / 2;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const maxTextWidth = maxWidth - 2 * padding;
  const measuringContext = createCanvas(1, 1).getContext('2d');
  setTextStyle(measuringContext, fontSize);
  const measureWidth = (line: string): number => measuringContext.measureText(line).width;
  const lines = wrapText(text, measureWidth, maxTextWidth);
  const textWidth = Math.min(maxTextWidth, Math.max(...lines.map(measureWidth)));

  const canvas = createCanvas(
    Math.ceil(textWidth + 2 * padding),
    Math.ceil(lines.length * lineHeight + padding / 2),
  );
  const context = canvas.getContext('2d');
  context.fillStyle = fillColor;
  context.roundRect(0, 0, canvas.width, canvas.height, CORNER_RADIUS);
  context.fill();
  setTextStyle(context, fontSize);
  lines.forEach((line, index) =>
    context.fillText(line, padding, padding / 4 + (index + 0.5) * lineHeight, maxTextWidth),
  );
  return canvas;
}
