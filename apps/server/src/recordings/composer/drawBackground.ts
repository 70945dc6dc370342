import { createCanvas, type Canvas, type Image, type SKRSContext2D } from '@napi-rs/canvas';
import { getInitials } from '@xinglin/protocol';
import { setTextStyle } from './drawLabel';
import { drawPage } from './drawPage';
import { FRAME_AREA, FRAME_COLORS, getSpeakerArea, SHARE_AREA, type Area } from './frameLayout';
import type { Scene } from './timeline';

// A recording has no language, so its one text is in both.
const EMPTY_ROOM_TEXT = '主会场暂无参会人 · Nobody is in the main room';
const EMPTY_ROOM_FONT_SIZE = 32;

function fillArea(context: SKRSContext2D, { x, y, width, height }: Area, color: string): void {
  context.fillStyle = color;
  context.fillRect(x, y, width, height);
}

function drawCenteredText(context: SKRSContext2D, area: Area, text: string, fontSize: number): void {
  setTextStyle(context, fontSize);
  context.textAlign = 'center';
  context.fillText(text, area.x + area.width / 2, area.y + area.height / 2);
}

function drawAvatar(context: SKRSContext2D, area: Area, displayName: string): void {
  const radius = area.height / 5;
  fillArea(context, area, FRAME_COLORS.tile);
  context.fillStyle = FRAME_COLORS.avatar;
  context.arc(area.x + area.width / 2, area.y + area.height / 2, radius, 0, 2 * Math.PI);
  context.fill();
  drawCenteredText(context, area, getInitials(displayName), Math.round(radius * 0.7));
}

/** Draws the parts of a scene that do not move. Its videos are laid over the result. */
export function drawBackground(scene: Scene, pageImage: Image | undefined): Canvas {
  const canvas = createCanvas(FRAME_AREA.width, FRAME_AREA.height);
  const context = canvas.getContext('2d');
  fillArea(context, FRAME_AREA, FRAME_COLORS.background);
  if (scene.page && pageImage) {
    context.drawImage(drawPage(scene.page, pageImage), SHARE_AREA.x, SHARE_AREA.y);
  }
  if (scene.speaker) {
    drawAvatar(context, getSpeakerArea(scene), scene.speaker.displayName);
  } else if (!scene.isSharing) {
    drawCenteredText(context, FRAME_AREA, EMPTY_ROOM_TEXT, EMPTY_ROOM_FONT_SIZE);
  }
  return canvas;
}
