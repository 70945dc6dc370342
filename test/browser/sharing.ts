import type { AppPage } from './AppPage';

export function getSharedContent(app: AppPage) {
  return app.page.getByRole('region', { name: app.translate('share.sharedContent'), exact: true });
}

export function getShareTab(app: AppPage, title) {
  return getSharedContent(app).getByRole('tab', { name: title, exact: true });
}

/** `number` counts from 1. */
export function getSharedPage(app: AppPage, title, number, total) {
  return app.page.getByRole('img', { name: app.translate('share.pageLabel', { title, number, total }) });
}

export function getSharedScreen(app: AppPage, presenterName) {
  return app.page.getByRole('img', { name: app.translate('share.screenOf', { name: presenterName }) });
}

export function getAuthorLabel(app: AppPage, name) {
  return app.page.getByRole('note', { name: app.translate('share.markedBy', { name }) });
}

export async function startScreenShare(app: AppPage) {
  await app.tapToolbarButton('share.title');
  await app.getButton('share.screen').click();
}

export async function pickFiles(app: AppPage, source: 'document' | 'library' | 'camera', ...files) {
  await app.tapToolbarButton('share.title');
  const chooser = app.page.waitForEvent('filechooser');
  await app.getButton(`files.${source}`).click();
  await (await chooser).setFiles(files);
}

/** Drags through points given as fractions of the locator's bounding box. */
export async function dragAcross(locator, points) {
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  for (const [index, point] of points.entries()) {
    await mouse.move(x + point[0] * width, y + point[1] * height, { steps: points.length > 4 ? 1 : 6 });
    if (index === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
}
