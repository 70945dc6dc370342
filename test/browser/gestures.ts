import { expect, type Locator, type Page } from '@playwright/test';

const DRAG_STEP_COUNT = 6;

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Holds the element until a menu opens. */
export async function openLongPressMenu(locator: Locator) {
  const page = locator.page();
  await locator.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

/** Scrolls the virtualized list under the pointer, by `stepY` at a time. */
export async function scrollUntilVisible(locator: Locator, stepY) {
  await expect(async () => {
    await locator.page().mouse.wheel(0, stepY);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });
}

/** Drags from one point to another, and leaves the pointer down. */
export async function startDrag(page: Page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await continueDrag(page, to);
}

export async function continueDrag(page: Page, to) {
  await page.mouse.move(to.x, to.y, { steps: DRAG_STEP_COUNT });
}

export async function dragAndDrop(page: Page, from, to) {
  await startDrag(page, from, to);
  await page.mouse.up();
}

/** Starts to drag a member of a breakout room by the handle. */
export async function startMemberDrag(page: Page, name) {
  const chip = page.getByRole('group').getByRole('button', { name });
  await chip.hover();
  const { x, y } = await chip.boundingBox();
  await startDrag(page, { x: x + 20, y: y + 14 }, { x: x + 20, y: y + 30 });
}
