import type { Locator } from '@playwright/test';
import type { Point } from '@xinglin/protocol';
import type { SampleFile } from '../../dev/simulation/shareFiles';
import { readColorGrid } from '../support/colors';
import type { AppPage } from './AppPage';

export function getSharedContent(app: AppPage) {
  return app.page.getByRole('region', { name: app.translate('share.sharedContent'), exact: true });
}

export function getShareTab(app: AppPage, title: string) {
  return getSharedContent(app).getByRole('tab', { name: title, exact: true });
}

/** `number` counts from 1. */
export function getSharedPage(app: AppPage, title: string, number: number, total: number) {
  return app.page.getByRole('img', { name: app.translate('share.pageLabel', { title, number, total }) });
}

export function getSharedScreen(app: AppPage, presenterName: string) {
  return app.page.getByRole('img', { name: app.translate('share.screenOf', { name: presenterName }) });
}

export function getAuthorLabel(app: AppPage, name: string) {
  return app.page.getByRole('note', { name: app.translate('share.markedBy', { name }) });
}

/** Headless Chromium has no screen and no prompt, so the page captures a canvas with changing text. */
function replaceDisplayCapture() {
  navigator.mediaDevices.getDisplayMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 1280 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.font = '28px sans-serif';
    setInterval(() => {
      context.fillStyle = 'white';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.fillStyle = 'black';
      context.fillText(new Date().toISOString(), 40, 60);
      for (let day = 1; day <= 12; day += 1) {
        context.fillText(`Day ${day}: BP ${160 - day}/95, pulse ${90 - day}`, 40, 80 + day * 90);
      }
    }, 100);
    const stream = canvas.captureStream();
    // Without the hint WebRTC scales a canvas down as it does a camera, but never a captured screen.
    stream.getVideoTracks().forEach((track) => (track.contentHint = 'detail'));
    return stream;
  };
}

export async function startScreenShare(app: AppPage) {
  await app.page.evaluate(replaceDisplayCapture);
  await app.tapToolbarButton('share.title');
  await app.getButton('share.screen').click();
}

type FileSource = 'document' | 'library' | 'camera';

export async function openFileChooser(app: AppPage, source: FileSource) {
  await app.tapToolbarButton('share.title');
  const chooser = app.page.waitForEvent('filechooser');
  await app.getButton(`files.${source}`).click();
  return chooser;
}

export async function pickFiles(app: AppPage, source: FileSource, ...files: SampleFile[]) {
  await (await openFileChooser(app, source)).setFiles(files);
}

/** Drags through points given as fractions of the locator's bounding box. */
export async function dragAcross(locator: Locator, points: Point[]) {
  const { mouse } = locator.page();
  const { x, y, width, height } = await getBounds(locator);
  for (const [index, point] of points.entries()) {
    await mouse.move(x + point[0] * width, y + point[1] * height, { steps: points.length > 4 ? 1 : 6 });
    if (index === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
}

function getBounds(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect());
}

/** The named colour that the screen shows at the centre of the shared content. */
export async function readCenterColor(app: AppPage) {
  const { x, y, width, height } = await getBounds(getSharedContent(app));
  const clip = { x: x + width / 2, y: y + height / 2, width: 4, height: 4 };
  const [color] = await readColorGrid(await app.page.screenshot({ clip }), 1);
  return color;
}
