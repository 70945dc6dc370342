import { mkdir, writeFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { VIEWPORTS } from '../browser/AppPage';
import { OUTPUT_DIRECTORY } from '../browser/buildPreview';
import { test as base, expect } from '../browser/fixtures';

const LAYOUT_DELAY_MS = 500;
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

// One size for each arrangement of the controls.
const ACCESSIBILITY_SIZE_NAMES = ['phone', 'landscapePhone', 'tablet'];

/** Where each size goes in the overview image. */
const OVERVIEW_FRAMES = {
  phone: { left: 10, top: 10, width: 390 },
  smallPhone: { left: 410, top: 10, width: 360 },
  landscapePhone: { left: 780, top: 10, width: 700 },
  landscapeTablet: { left: 780, top: 345, width: 700 },
  tablet: { left: 1490, top: 10, width: 500 },
};

async function checkAccessibility(page: Page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
  expect.soft(failures, `accessibility of ${name}`).toEqual([]);
}

/**
 * Saves the page at every size under `.output/screenshots/LANGUAGE`, with an overview of all sizes as
 * `.output/screenshots/NAME.LANGUAGE.png`, and checks its labels and contrast. A state that does not
 * outlast a change of size, such as a drag, is entered and exited at each size.
 */
export async function captureScreen({ page }: { page: Page }, name, { enterState, exitState } = {}) {
  const language = test.info().project.name;
  const directory = `${OUTPUT_DIRECTORY}/screenshots`;
  const originalSize = page.viewportSize();
  const layers = [];
  await mkdir(`${directory}/${language}`, { recursive: true });
  for (const [sizeName, { left, top, width }] of Object.entries(OVERVIEW_FRAMES)) {
    await page.setViewportSize(VIEWPORTS[sizeName]);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (enterState) {
      await enterState();
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    }
    const screenshot = await page.screenshot();
    if (ACCESSIBILITY_SIZE_NAMES.includes(sizeName)) {
      await checkAccessibility(page, `${name}.${sizeName}`);
    }
    await exitState?.();
    await writeFile(`${directory}/${language}/${name}.${sizeName}.png`, screenshot);
    layers.push({ left, top, input: await sharp(screenshot).resize(width).toBuffer() });
  }
  await page.setViewportSize(originalSize);
  await sharp({ create: { width: 2000, height: 864, channels: 3, background: '#9CA3AF' } })
    .composite(layers)
    .toFile(`${directory}/${name}.${language}.png`);
}

export const test = base.extend<{ language: 'en' | 'zh' }>({
  language: ['en', { option: true }],
  openApp: ({ openApp, language }, use) => use((options) => openApp({ language, ...options })),
});

export { expect };
