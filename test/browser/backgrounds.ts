import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import type { AppPage } from './AppPage';

export function getBackgroundOption(app: AppPage, key, values?) {
  return app.page.getByRole('radio', { name: app.translate(key, values), exact: true });
}

export async function uploadBackground(app: AppPage, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.getButton('backgrounds.add').click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

export function createRedImage() {
  return sharp({ create: { width: 2000, height: 1500, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
}

/** The colour channel that dominates the video's top-left corner, where the portrait has only its pale wall. */
export function readCornerColor(video: Locator) {
  return video.evaluate((element: HTMLVideoElement) => {
    const context = new OffscreenCanvas(20, 20).getContext('2d');
    context.drawImage(element, 0, 0, 20, 20);
    const [red, green] = context.getImageData(1, 1, 1, 1).data;
    if (Math.abs(red - green) < 60) {
      return 'neutral';
    }
    return red > green ? 'red' : 'green';
  });
}
